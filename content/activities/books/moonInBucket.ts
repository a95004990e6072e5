import { book } from '../reading';
import { fact, inference } from '../readingQuestions';

export const moonInBucket = book({
  id: 'book-moon-in-bucket',
  title: 'A lua caiu no balde',
  years: ['pre', 'y1'],
  levels: [1, 2],
  audience: 'listeners',
  codes: 'EI03EF04 EF01LP26 EF15LP18',
  afterwards: 'Depois, encham uma bacia com água e vejam o que aparece nela.',
  pages: [
    [
      'cat bucket full-moon',
      'De noite, o gato Mingau foi beber água. Que susto! A lua estava dentro do balde.',
    ],
    ['cat spoon', '— Coitada, ela caiu! Mingau tentou tirar a lua com uma colher. Só veio água.'],
    ['rat socks', 'O rato tentou pescar a lua com uma meia. A lua tremeu, tremeu e não saiu.'],
    [
      'horse bucket',
      'Aí chegou o cavalo, com muita sede. Enfiou o focinho no balde e não deixou nem uma gota.',
    ],
    ['crying-cat owl', '— Ele engoliu a lua! — chorou Mingau. A coruja riu: — Olhe para cima, gatinho.'],
    [
      'full-moon grinning-cat',
      'Lá estava ela, redonda, no céu. — Voltou! — disse Mingau. — E voltou de banho tomado!',
    ],
  ],
  questions: [
    fact(
      'O que o Mingau usou para tentar salvar a lua?',
      'colher, meia, escada, vassoura',
      'Cada bicho usou uma coisa. Escute a parte do gato.',
      2,
    ),
    inference(
      'Quem bebeu a água toda?',
      'cavalo, gato, rato, coruja',
      'Quem tem sede bebe. Escute quem não deixou nem uma gota.',
      4,
    ),
    inference(
      'O que o rato deixou molhado?',
      'meia, queijo, luva, boné',
      'O que entra na água fica molhado. Escute o que ele usou.',
      3,
    ),
    fact(
      'Quem mandou olhar para cima?',
      'coruja, cavalo, rato, sapo',
      'Escute quem falou quando o Mingau chorou.',
      5,
    ),
    inference(
      'A água mostrava a lua que estava no céu. A água parecia o quê?',
      'espelho, cama, caixa, livro',
      'A lua nunca caiu. Pense em uma coisa que mostra quem está na frente dela.',
    ),
  ],
});
