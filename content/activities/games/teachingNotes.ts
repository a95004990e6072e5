import type { Subskill } from '@shared/vocabulary';

/** For each sub-skill that games train: its curriculum codes, and the worksheet's advice to the adult. */
export const TEACHING_NOTES = {
  blendSyllables: [
    'EI03EF02 EF01LP06',
    'Fale os pedaços com um segundo de pausa entre eles. Deixe a criança juntar sozinha.',
  ],
  countSyllables: [
    'EI03EF02 EF01LP06 EF03LP05',
    'Fale a palavra inteira, sem separar. Quem separa é a criança, com palmas ou com um feijão para cada pedaço.',
  ],
  matchSyllable: [
    'EI03EF02 EF01LP09 EF01LP13',
    'É um jogo de ouvido: não precisa ler. Aponte cada figura, diga o nome e peça que a criança repita.',
  ],
  rhyme: [
    'EI03EF02 EF12LP07',
    'Diga o nome de cada figura e peça que a criança repita. No fim, inventem outras rimas; vale palavra maluca.',
  ],
  matchSound: [
    'EF01LP07 EF12LP07',
    'O que conta é o som, e não a letra. Estique os sons ao falar (fffaca) e deixe a criança olhar a sua boca.',
  ],
  changeSyllable: [
    'EF02LP02',
    'Se ficar difícil, use uma tampinha para cada sílaba. A criança tira ou troca a tampinha e fala o que ficou.',
  ],
  changeSound: [
    'EF01LP07',
    'Façam tudo falando, sem escrever. Dê tempo: a criança precisa repetir a palavra algumas vezes.',
  ],
  stress: [
    'EF03LP06',
    'Fale cada palavra do jeito normal. Se ficar difícil, fale com a força no lugar errado e pergunte se ficou estranho.',
  ],
  letterOrSymbol: [
    'EI03EF09 EF01LP04',
    'Diga o nome de cada letra que a criança achar. Depois procurem letras e números em uma embalagem.',
  ],
  letterNames: [
    'EI03EF09 EF01LP10',
    'Use o nome das letras como se fala na sua região. Lembre pessoas conhecidas que têm essas letras no nome.',
  ],
  letterSounds: [
    'EF01LP07 EF02LP06',
    'Diga o nome da figura esticando o primeiro som. Não diga o nome da letra antes de a criança tentar.',
  ],
  letterCase: [
    'EF01LP11',
    'Deixe por perto um alfabeto com maiúsculas e minúsculas, para conferir depois de tentar.',
  ],
  cursive: [
    'EF01LP11 EF02LP07',
    'Peça que a criança passe o lápis por cima da letra cursiva, sem tirar do papel, antes de responder.',
  ],
  mirrorLetters: [
    'EF01LP10 EF01LP11',
    'Trocar b, d, p e q é comum no começo. Pergunte sempre: o traço sobe ou desce? A barriga fica de que lado?',
  ],
  digraphs: [
    'EF03LP03',
    'Mostre que duas letras podem fazer um som só. Peça que a criança sublinhe essas duplas.',
  ],
  letterValues: [
    'EF03LP01',
    'Peça que a criança leia em voz alta e sublinhe as letras vizinhas: são elas que decidem o som.',
  ],
  wordOrDrawing: [
    'EI03EF03 EI03EF09',
    'Ainda não precisa ler. Depois de cada resposta, leia a palavra passando o dedo embaixo, da esquerda para a direita.',
  ],
  wordByInitial: [
    'EI03EF03 EF01LP08',
    'Uma letra já serve de pista. Pergunte “como você descobriu?” e depois leia a palavra inteira.',
  ],
  vowelPairs: [
    'EI03EF03 EF12LP01',
    'Estique a primeira vogal e escorregue para a segunda (aaaiii). Depois falem mais depressa.',
  ],
  simpleSyllables: [
    'EF01LP08',
    'Ajude a juntar os sons sem pausa (mmmaaa), em vez de dizer o nome de cada letra.',
  ],
  simpleWords: [
    'EF12LP01',
    'Não leia as palavras pela criança. Se ela chutar pelo começo, tampe a palavra e mostre uma sílaba de cada vez.',
  ],
  complexSyllables: [
    'EF02LP04 EF12LP01',
    'Não leia pela criança. Se ela pular uma letra, repita o que ela leu e peça que confira com o dedo.',
  ],
  contextReading: [
    'EF03LP01',
    'Peça que a criança leia todas as opções em voz alta. Conversem sobre a letra que mudou o som.',
  ],
  pseudowords: [
    'EF12LP01',
    'Avise que as palavras são inventadas: servem para treinar a leitura sem adivinhar. Vale ler devagar.',
  ],
  sentenceAloud: [
    'EF35LP01',
    'Peça duas leituras de cada frase: a primeira para descobrir as palavras, a segunda como quem conversa.',
  ],
  firstVowel: [
    'EI03EF09',
    'Diga a palavra esticando a primeira vogal. Se a criança ainda não escreve, ela pode apontar a letra.',
  ],
  lastVowel: [
    'EI03EF09',
    'Diga a palavra esticando a última vogal, do jeito que se escreve. Letra torta vale.',
  ],
  firstConsonant: [
    'EI03EF09 EF01LP08',
    'Diga a palavra de frente para a criança, para ela ver como a sua boca começa. Letra torta vale.',
  ],
  missingLetter: [
    'EF01LP08',
    'Diga a palavra inteira. Depois de completar, a criança lê com o dedo embaixo, para conferir.',
  ],
  regularWords: [
    'EF01LP02',
    'Dite sem soletrar. Se faltar letra, leia o que a criança escreveu, do jeito que ficou, e deixe que ela conserte.',
  ],
  voicedPairs: [
    'EF02LP03',
    'Peça que a criança fale com a mão na garganta, sem cochichar. Com B, D, V, G, Z e J, a garganta treme.',
  ],
  contextSpelling: [
    'EF02LP03 EF03LP01',
    'Aqui só o ouvido não resolve: existe uma regra. No fim, peça que a criança explique a regra do jeito dela.',
  ],
  complexSpelling: [
    'EF02LP04 EF03LP02',
    'Mostre que uma sílaba pode ter três letras ou mais. Contem os sons da sílaba nos dedos.',
  ],
  digraphSpelling: [
    'EF03LP03',
    'Se faltar o H, leia a palavra do jeito que ficou. A criança costuma perceber sozinha.',
  ],
  nasals: [
    'EF02LP05 EF03LP01',
    'Falem as palavras com um dedo ao lado do nariz. Onde ele treme, vai M, N ou til.',
  ],
  accents: [
    'EF03LP04',
    'Achem primeiro a sílaba forte. Depois comparem o som aberto de “avó” com o som fechado de “avô”.',
  ],
  ownName: [
    'EF01LP02',
    'Escreva o nome da criança em um cartão, com letras de forma. Ela copia no alto da folha e compara com os outros nomes.',
  ],
  writeWords: [
    'EF01LP02 EF01LP17',
    'Deixe a criança tentar antes de ajudar. No verso, ela pode escrever mais duas palavras que escolher.',
  ],
  writeSentence: [
    'EF01LP12 EF02LP08 EF02LP09',
    'Um dedo deitado marca o espaço entre as palavras. No verso, peça uma frase inventada pela criança.',
  ],
  writeNote: [
    'EF02LP13',
    'No verso, a criança escreve um bilhete de verdade: para quem é, o recado e quem mandou. Depois, entrega.',
  ],
  plot: [
    'EF35LP25',
    'No fim, a criança escolhe uma das histórias e escreve no verso, com mais detalhes e um título.',
  ],
  linking: [
    'EF35LP08',
    'Leiam a frase com cada opção, para ouvir a diferença. No verso, peça uma frase nova com uma dessas palavras.',
  ],
  conventions: [
    'EF02LP01 EF03LP07 EF35LP07',
    'Leiam em voz alta, com a voz que os sinais pedem. Depois revisem juntos um texto do caderno.',
  ],
} satisfies Partial<Record<Subskill, [codes: string, guidance: string]>>;
