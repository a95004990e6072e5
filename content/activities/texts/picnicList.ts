import { text } from '../reading';
import { fact, quoting, sentence } from '../readingQuestions';

export const picnicList = text({
  id: 'text-picnic-list',
  title: 'Quem leva o quê?',
  years: ['y1'],
  levels: [2, 3],
  audience: 'readers',
  codes: 'EF12LP01 EF12LP04 EF15LP03',
  afterwards: 'Depois, façam a lista de um passeio de vocês, com um item em cada linha.',
  genre: 'Lista',
  pictures: 'basket clipboard',
  paragraphs: [
    'Piquenique da turma',
    'Nina leva o bolo.\nBeto leva a bola.\nMalu leva suco e banana.\nCaio leva o dado, mas não leva a peteca.',
    'Se chover, o piquenique vai ser na escola.',
  ],
  questions: [
    quoting(
      'Nina leva o bolo. Beto leva a bola.',
      sentence(
        'O que o Beto leva?',
        'bola, bolo, bota, boné',
        'Ache o nome dele. Depois, olhe bem a última letra da frase.',
      ),
    ),
    quoting(
      'Malu leva suco e banana.',
      sentence(
        'Que fruta vai para o piquenique?',
        'banana, uva, maçã, abacate',
        'Ela leva duas coisas. Leia a que vem no fim.',
      ),
    ),
    quoting(
      'Caio leva o dado, mas não leva a peteca.',
      sentence(
        'O que fica na casa do Caio?',
        'Peteca | Dado | Pipoca | Boneca',
        'O que ele não leva fica em casa. Procure a palavra não.',
      ),
    ),
    quoting(
      'Beto leva a bola. Malu leva suco e banana.',
      fact(
        'Quem leva uma coisa de beber?',
        'Malu | Beto | Nina | Caio',
        'Ache a bebida. Depois, volte ao começo dessa frase.',
      ),
    ),
    quoting(
      'Se chover, o piquenique vai ser na escola.',
      fact(
        'Para onde a turma vai se chover?',
        'Escola | Casa | Parque | Cinema',
        'O lugar está no fim da frase. Leia devagar.',
      ),
    ),
  ],
});
