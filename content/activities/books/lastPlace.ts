import { book } from '../reading';
import { fact, inference, mainIdea, quoting, wordInContext } from '../readingQuestions';

export const lastPlace = book({
  id: 'book-last-place',
  title: 'A corrida da ladeira',
  years: ['y2', 'y3'],
  levels: [1, 2],
  audience: 'listeners',
  codes: 'EF02LP26 EF02LP28 EF35LP03',
  afterwards: 'Depois, pergunte: no lugar do Zeca, você teria parado? Por quê?',
  pages: [
    [
      'boy-medium-dark-skin-tone bicycle',
      'A bicicleta de Zeca era velha e vivia soltando a corrente. De tanto consertar, ele já fazia isso de olhos fechados.',
    ],
    [
      'boy-light-skin-tone bicycle sparkles',
      'No dia da corrida, Otávio chegou de bicicleta nova. — Vai correr com esse ferro-velho? — ele riu.',
    ],
    [
      'person-biking mountain',
      'Otávio disparou na frente. Mas, no meio da ladeira, a corrente dele caiu. Ele sentou na calçada, sem saber o que fazer.',
    ],
    [
      'boy-medium-dark-skin-tone chequered-flag',
      'Zeca vinha logo atrás. Era só passar e ganhar. Ele olhou para a chegada, olhou para o colega e apertou o freio.',
    ],
    [
      'gear girl-medium-skin-tone trophy',
      'O conserto levou um minuto. Nesse minuto, Marina passou pelos dois e levou o troféu.',
    ],
    [
      'boy-medium-dark-skin-tone handshake boy-light-skin-tone',
      'No outro dia, Otávio bateu na porta de Zeca, de cabeça baixa. — Desculpa. Você me ensina? Os dois passaram a tarde sujos de graxa.',
    ],
  ],
  questions: [
    fact(
      'Quem ganhou a corrida?',
      'Marina | Zeca | Otávio | Ninguém',
      'Ganha quem leva o troféu. Escute o que houve durante o conserto.',
      5,
    ),
    inference(
      'Por que Zeca sabia pôr a corrente no lugar?',
      'A dele caía sempre | O pai dele ensinou | Ele leu em um livro | Otávio explicou',
      'A pista está no começo, quando a história fala da bicicleta dele.',
      1,
    ),
    quoting(
      'Otávio disparou na frente.',
      wordInContext(
        'O que quer dizer disparou?',
        'Saiu muito rápido | Parou de repente | Caiu no chão | Gritou bem alto',
        'Troque a palavra por cada resposta. Qual deixa alguém na frente de uma corrida?',
      ),
    ),
    mainIdea(
      'Qual é a ideia principal da história?',
      'Ajudar vale mais que vencer | Bicicleta nova nunca quebra | Subir ladeira cansa muito | Graxa suja as mãos',
      'Pense no que Zeca decidiu na ladeira e no que isso trouxe no fim.',
    ),
    mainIdea(
      'Que outro título serve para a história toda?',
      'De rival a amigo | O troféu de Zeca | A calçada da ladeira | A loja de bicicletas',
      'Compare os dois meninos no começo e no fim.',
      2,
      6,
    ),
  ],
});
