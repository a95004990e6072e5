import { book } from '../reading';
import { fact, inOrder, listening } from '../readingQuestions';

export const hoarseRooster = book({
  id: 'book-hoarse-rooster',
  title: 'O galo ficou rouco',
  years: ['pre', 'y1'],
  levels: [1, 2],
  audience: 'listeners',
  codes: 'EI03EF04 EF01LP26 EF15LP03',
  afterwards: 'Depois, brinquem de imitar os bichos na ordem em que aparecem.',
  pages: [
    ['rooster crescent-moon', 'Todo dia o galo acordava o sol. Mas ele tomou muito sorvete e ficou sem voz.'],
    ['night-with-stars zzz', 'Sem o canto do galo, o sol não levantou. O sítio ficou no escuro.'],
    ['cow musical-notes', '— Deixa comigo! — disse a vaca. Ela mugiu bem alto. O sol nem se mexeu.'],
    ['dog drum', 'Depois, o cachorro bateu no tambor. O sol se cobriu com uma nuvem e roncou.'],
    [
      'baby-chick deciduous-tree',
      'Então o pintinho subiu na árvore e falou baixinho: — Acorda, sol. Estou com saudade.',
    ],
    [
      'sun-with-face baby-chick rooster',
      'O sol abriu um olho, abriu o outro e sorriu. Ele nunca tinha sido acordado com carinho!',
    ],
  ],
  questions: [
    fact(
      'O que deixou o galo sem voz?',
      'sorvete, chuva, pimenta, pipoca',
      'Escute o que ele tomou antes de ficar assim.',
      1,
    ),
    listening(
      'Quem tentou ajudar primeiro?',
      'vaca, cachorro, pintinho, ovelha',
      'Três bichos tentaram. Lembre quem disse: deixa comigo.',
      3,
    ),
    fact(
      'Com o que o sol se cobriu?',
      'nuvem, casaco, folha, lua',
      'Escute o que o sol fez quando ouviu o tambor.',
      4,
    ),
    listening(
      'Quem conseguiu acordar o sol?',
      'pintinho, galo, cachorro, vaca',
      'Desta vez foi diferente. Pense em quem falou com carinho.',
      5,
    ),
    inOrder(
      listening(
        'Quem chamou o sol? Ponha na ordem da história.',
        'vaca, cachorro, pintinho',
        'Lembre os sons: um mugido, um tambor e uma voz baixinha.',
      ),
    ),
  ],
});
