import { book } from '../reading';
import { fact, inference, inOrder, listening } from '../readingQuestions';

export const whaleHiccups = book({
  id: 'book-whale-hiccups',
  title: 'O soluço da baleia',
  years: ['pre', 'y1'],
  levels: [3, 4],
  audience: 'listeners',
  codes: 'EI03EF04 EF01LP26 EF15LP03',
  afterwards: 'Depois, pergunte qual era o problema, quem tentou resolver e o que deu certo.',
  pages: [
    [
      'spouting-whale water-wave',
      'A baleia acordou com soluço. A cada soluço, o mar dava um pulo, e os barcos iam parar nas nuvens.',
    ],
    [
      'turtle spouting-whale',
      '— Beba água — ensinou a tartaruga. A baleia bebeu um montão. O soluço continuou.',
    ],
    [
      'shark spouting-whale',
      'O tubarão mostrou todos os dentes, para dar um susto. — Que sorriso bonito! — disse a baleia. E soluçou.',
    ],
    [
      'octopus spouting-whale',
      'O polvo fez cócegas com os oito braços. A baleia riu tanto que abriu a boca inteirinha.',
    ],
    [
      'spouting-whale eyes',
      'Lá de dentro saiu um bichinho vermelho, andando de lado e batendo as garras. — Até que enfim! Passei a manhã beliscando, e ninguém abria a porta!',
    ],
    [
      'spouting-whale sailboat sun',
      'O soluço acabou, e o mar ficou lisinho. Desde esse dia, a baleia só dorme de boca fechada.',
    ],
  ],
  questions: [
    fact(
      'Quem mandou a baleia beber água?',
      'tartaruga, polvo, tubarão, golfinho',
      'Foi a primeira ideia. Escute quem ensinou.',
      2,
    ),
    inference(
      'Quem estava preso dentro da baleia?',
      'caranguejo, peixe, polvo, joaninha',
      'A história não diz o nome. Pense em quem anda de lado e tem garras.',
    ),
    inference(
      'O que o bichinho chamou de porta?',
      'boca, janela, olho, barco',
      'Pense no que a baleia abriu para ele sair.',
      4,
    ),
    inference(
      'Por que o susto não deu certo?',
      'Ela achou que era um sorriso | Ela estava de olhos fechados | O tubarão não tinha dentes',
      'Escute o que a baleia disse para o tubarão.',
      3,
    ),
    inOrder(
      listening(
        'Quem tentou ajudar? Ponha na ordem da história.',
        'tartaruga, tubarão, polvo',
        'Lembre as três ideias: a água, o susto e as cócegas.',
      ),
    ),
  ],
});
