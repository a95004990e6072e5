import { text } from '../reading';
import { fact, inference, quoting, sentence } from '../readingQuestions';

export const libraryNotice = text({
  id: 'text-library-notice',
  title: 'Aviso da biblioteca',
  years: ['y1'],
  levels: [4, 4],
  audience: 'readers',
  codes: 'EF12LP04 EF12LP10 EF15LP03',
  afterwards: 'Depois, procurem avisos na rua ou na escola e descubram para que servem.',
  genre: 'Aviso',
  pictures: 'books loudspeaker',
  paragraphs: [
    'Atenção, turma!',
    'Uma coruja fez ninho na janela da biblioteca. Ela botou três ovos.',
    'Ela dorme de dia. Pode entrar com livro e lápis, mas deixe o tambor na sala.',
    'A roda de leitura era no sofá. Agora vai ser embaixo da árvore.',
    'Obrigada!\nProfessora Rosa',
  ],
  questions: [
    quoting(
      'Uma coruja fez ninho na janela da biblioteca.',
      fact(
        'Onde está o ninho?',
        'janela, árvore, porta, cadeira',
        'Ache a palavra ninho e leia o que vem depois.',
      ),
    ),
    quoting(
      'Pode entrar com livro e lápis, mas deixe o tambor na sala.',
      sentence(
        'O que não pode entrar na biblioteca?',
        'tambor, livro, lápis, mochila',
        'Leia o que vem depois da palavra deixe.',
      ),
    ),
    quoting(
      'A roda de leitura era no sofá. Agora vai ser embaixo da árvore.',
      sentence(
        'Onde a turma vai ler hoje?',
        'árvore, sofá, janela, cama',
        'Uma frase conta como era antes. A outra conta como é agora.',
      ),
    ),
    quoting(
      'Ela botou três ovos.',
      fact(
        'Quantos filhotes podem nascer?',
        'Três | Treze | Dois | Seis',
        'De cada ovo nasce um filhote. Leia quantos são.',
      ),
    ),
    quoting(
      'Ela dorme de dia.',
      inference(
        'O que a professora quer da turma?',
        'Silêncio | Música | Comida | Desenhos',
        'Pense no que a gente faz quando alguém está dormindo.',
      ),
    ),
  ],
});
