import { judgeWriting, writeWord, type Criterion, type WritingTask } from '../questions/writing';
import { slots, type AreaSlots, type Pair } from './slots';

type Tasks = [formA: WritingTask, formB: WritingTask];

/** Both forms' tasks are judged by the same criteria. */
const judged = ([inA, inB]: Tasks, ...criteria: Criterion[]) =>
  criteria.map((criterion): Pair => [judgeWriting(inA, criterion), judgeWriting(inB, criterion)]);

const ownName = { name: 'name', says: ['Escreva o seu primeiro nome no papel, sem copiar.'] };

function dictatedSentence(sentence: string, asSpoken: string, bySyllable: string) {
  const task = { name: 'sentence', says: ['Escreva no papel, do seu jeito, a frase:', `${sentence}.`] };
  return {
    words: judgeWriting(task, {
      summary: `Escrever todas as palavras de “${sentence}”`,
      ask: `Dá para ler “${sentence}”? Vale ter palavras juntas e erros pequenos.`,
      passes: asSpoken.replaceAll(' ', ''),
      fails: bySyllable,
    }),
    spaces: judgeWriting(task, {
      summary: `Separar as palavras de “${sentence}”`,
      ask: 'As palavras da frase estão separadas por espaços? Vale esquecer um espaço.',
      passes: asSpoken.replace(' ', ''),
      fails: asSpoken.replaceAll(' ', ''),
    }),
  };
}

const sentenceA = dictatedSentence('O menino toma suco', 'O MININO TOMA SUCU', 'OMIOTASU');
const sentenceB = dictatedSentence('A menina pede doce', 'A MININA PEDI DOSI', 'AMIAPIOC');

const y1 = [
  ...slots(
    'ownName',
    'EF01LP02',
    ...judged(
      [ownName, ownName],
      {
        summary: 'Começar o próprio nome com a letra certa',
        ask: 'O nome começa com a letra certa?',
        passes: 'MRA, para Marina',
        fails: 'AIA, para Marina',
      },
      {
        summary: 'Escrever o primeiro nome inteiro',
        ask: 'O primeiro nome tem todas as letras, na ordem certa?',
        passes: 'MARINA',
        fails: 'MAIRNA ou MARNA',
      },
    ),
  ),
  ...slots(
    'writeWords',
    'EF01LP02',
    [
      writeWord('gelatina', 'A gelatina é de morango.', 'JELATINA', 'GLTA ou GELTNA'),
      writeWord('limonada', 'A limonada está gelada.', 'LIMUNADA', 'IOAA ou LIMNDA'),
    ],
    [
      writeWord('pipoca', 'A pipoca pulou na panela.', 'PIPOKA', 'IOA ou PIPCA'),
      writeWord('tomate', 'Tem tomate na salada.', 'TUMATI', 'OAI ou TOMT'),
    ],
    [
      writeWord('dedo', 'Machuquei o dedo do pé.', 'DEDU', 'EO ou DDO'),
      writeWord('sino', 'O sino da igreja tocou.', 'CINU', 'IO ou SIO'),
    ],
    [
      writeWord('mel', 'A abelha faz mel.', 'MEU', 'ME ou EU'),
      writeWord('sal', 'A sopa está sem sal.', 'SAU', 'SA ou AU'),
    ],
  ),
  ...slots('writeSentence', 'EF01LP02', [sentenceA.words, sentenceB.words]),
  ...slots('writeSentence', 'EF01LP12', [sentenceA.spaces, sentenceB.spaces]),
];

const caption = (pictures: string) => ({
  name: 'caption',
  says: [
    'Imagine uma foto com estas duas figuras. Escreva no papel uma frase contando o que acontece na foto.',
  ],
  pictures,
});
const captions: Tasks = [caption('cachorro bola'), caption('macaco banana')];

const note = (situation: string) => ({ name: 'note', says: ['Escreva um bilhete no papel.', situation] });
const notes: Tasks = [
  note('Convide o seu amigo Beto para brincar. Ele precisa saber quando vai ser e quem mandou o bilhete.'),
  note('Convide a sua amiga Lia para passear. Ela precisa saber quando vai ser e quem mandou o bilhete.'),
];

const y2 = [
  ...slots(
    'writeSentence',
    'EF02LP01',
    ...judged(
      captions,
      {
        summary: 'Legenda: escrever de um jeito que dá para ler',
        ask: 'Dá para ler o que está escrito, sem a criança explicar? Vale ter erros pequenos.',
        passes: 'O gatu subiu na caza',
        fails: 'O gt sbu n ca',
      },
      {
        summary: 'Legenda: formar uma frase sobre as figuras',
        ask: 'A frase conta alguma coisa sobre as figuras, além do nome delas?',
        passes: 'Para gato e casa: O gato subiu na casa',
        fails: 'Para gato e casa: gato casa',
      },
    ),
  ),
  ...slots(
    'writeSentence',
    'EF02LP08',
    ...judged(captions, {
      summary: 'Legenda: separar as palavras',
      ask: 'A frase tem três palavras ou mais, todas separadas por espaços?',
      passes: 'O gato subiu na casa',
      fails: 'Ogato subiu nacasa',
    }),
  ),
  ...slots(
    'writeSentence',
    'EF02LP09',
    ...judged(captions, {
      summary: 'Legenda: terminar a frase com ponto',
      ask: 'A frase termina com um ponto? Vale ponto de exclamação.',
      passes: 'O gato subiu na casa.',
      fails: 'O gato subiu na casa',
    }),
  ),
  ...slots(
    'writeNote',
    'EF02LP13',
    ...judged(
      notes,
      {
        summary: 'Bilhete: dizer para quem é',
        ask: 'Dá para ler para quem é o bilhete?',
        passes: 'Duda, vamos nadar?',
        fails: 'Vamos nadar?',
      },
      {
        summary: 'Bilhete: fazer o convite',
        ask: 'Dá para entender o convite, só lendo o bilhete? Vale ter erros pequenos.',
        passes: 'Vamu nadá comigo?',
        fails: 'Duda nadar',
      },
      {
        summary: 'Bilhete: dizer quando',
        ask: 'O bilhete diz quando vai ser?',
        passes: 'Vamos nadar amanhã?',
        fails: 'Vamos nadar?',
      },
      {
        summary: 'Bilhete: assinar',
        ask: 'O bilhete tem um recado e também o nome de quem escreveu?',
        passes: 'Vamos nadar? Beijo, Marina',
        fails: 'Vamos nadar? Beijo',
      },
    ),
  ),
];

const story = (pictures: string) => ({
  name: 'story',
  says: [
    'Invente uma história com estas três figuras. Escreva no papel umas cinco linhas, com começo, meio e fim.',
    'Ponha nela um problema ou uma surpresa. Use letras maiúsculas e minúsculas.',
  ],
  pictures,
});
const stories: Tasks = [story('menina gato árvore'), story('menino cachorro chave')];

const y3 = [
  ...slots(
    'plot',
    'EF35LP25',
    ...judged(
      stories,
      {
        summary: 'História: apresentar personagem e lugar ou momento',
        ask: 'O começo diz quem é o personagem, e onde ou quando a história acontece?',
        passes: 'Um dia, um pato foi ao lago.',
        fails: 'Pato, lago e sapo.',
      },
      {
        summary: 'História: contar um problema ou surpresa',
        ask: 'Acontece algum problema ou alguma surpresa na história?',
        passes: 'O pato ficou preso na lama.',
        fails: 'O pato é bonito. O lago é azul.',
      },
      {
        summary: 'História: dar um final',
        ask: 'O final conta como tudo terminou?',
        passes: 'O sapo ajudou e o pato saiu da lama.',
        fails: 'O pato ficou preso. Fim.',
      },
    ),
  ),
  ...slots(
    'linking',
    'EF35LP08',
    ...judged(
      stories,
      {
        summary: 'História: ligar os acontecimentos',
        ask: 'A criança usou duas palavras de ligação diferentes, como depois, então, mas ou porque? Não vale “e aí”.',
        passes: 'Nadou, mas cansou. Depois dormiu.',
        fails: 'Nadou e aí cansou e aí dormiu.',
      },
      {
        summary: 'História: evitar repetir o nome',
        ask: 'A criança usou palavras como ele, ela ou dele, para não repetir sempre o nome?',
        passes: 'O pato caiu. Ele gritou.',
        fails: 'O pato caiu. O pato gritou.',
      },
    ),
  ),
  ...slots(
    'conventions',
    'EF35LP07 EF03LP07',
    ...judged(
      stories,
      {
        summary: 'História: separar as palavras',
        ask: 'Dá para ler o texto, com espaço entre as palavras? Vale errar até dois espaços.',
        passes: 'Derepente o pato caiu na lama',
        fails: 'Derepente opato caiu nalama',
      },
      {
        summary: 'História: separar as frases com pontos',
        ask: 'O texto tem duas frases ou mais terminadas com ponto?',
        passes: 'O pato caiu. O sapo ajudou.',
        fails: 'O pato caiu o sapo ajudou',
      },
      {
        summary: 'História: usar maiúscula no começo das frases',
        ask: 'As frases começam com letra maiúscula e seguem com minúsculas? Vale esquecer uma vez.',
        passes: 'O pato caiu. Ele gritou.',
        fails: 'o pato caiu. ele GRITOU.',
      },
    ),
  ),
];

export const writing: AreaSlots = { pre: [], y1, y2, y3 };
