import { book } from '../reading';
import { inference, listening } from '../readingQuestions';

export const mysterySeed = book({
  id: 'book-mystery-seed',
  title: 'A semente de Iara',
  years: ['pre', 'y1'],
  levels: [2, 3],
  audience: 'listeners',
  codes: 'EI03EF04 EF01LP26 EF15LP03',
  afterwards: 'Depois, plantem um feijão num copo e contem juntos o que muda a cada dia.',
  pages: [
    [
      'old-man-medium-skin-tone girl-medium-skin-tone',
      'O avô deu uma sementinha preta para Iara. — É semente de quê? — É segredo — disse ele.',
    ],
    [
      'girl-medium-skin-tone seedling',
      'Iara plantou e regou. Ela queria uma árvore bem alta, cheia de mangas. Até deixou a escada pronta.',
    ],
    ['herb ladder', 'Mas a planta não subiu. Foi se deitando pelo chão, até sumir atrás do muro.'],
    [
      'girl-medium-skin-tone droplet',
      '— Que planta preguiçosa! — reclamou Iara. Mesmo assim, dava água para ela todo dia.',
    ],
    [
      'soccer-ball brick',
      'Um dia, sua bola caiu atrás do muro. Iara foi buscar e achou duas! A outra era verde, listrada e muito pesada.',
    ],
    [
      'old-man-medium-skin-tone face-savoring-food girl-medium-skin-tone',
      'O avô partiu a bola verde. Era vermelha e doce, cheia de sementinhas pretas. — Oba! — disse Iara. — Quantos segredos!',
    ],
  ],
  questions: [
    listening(
      'Quem deu a semente para a Iara?',
      'vovô:old-man-medium-skin-tone, vovó, passarinho, menino',
      'Lembre quem disse que era segredo.',
      1,
    ),
    listening(
      'Que fruta a Iara queria na árvore?',
      'manga, melancia, laranja, coco',
      'Pense no que ela queria, e não no que nasceu.',
      2,
    ),
    inference(
      'O que a Iara preparou, mas nem precisou usar?',
      'escada, tesoura, bola, cesta',
      'Ela esperava uma árvore alta, e a planta ficou no chão.',
      2,
    ),
    inference(
      'Que fruta nasceu?',
      'melancia, manga, abacate, morango',
      'Junte as pistas: pesada, verde por fora e vermelha por dentro.',
    ),
    inference(
      'No fim, o que a Iara chama de segredos?',
      'As sementes | As bolas | As folhas',
      'Lembre o que o avô chamou de segredo no começo.',
      1,
    ),
  ],
});
