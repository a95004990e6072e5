import { book } from '../reading';
import { fact, inference } from '../readingQuestions';

export const nightNoise = book({
  id: 'book-night-noise',
  title: 'Quem fez esse barulho?',
  years: ['pre', 'y1'],
  levels: [1, 2],
  audience: 'listeners',
  codes: 'EI03EF04 EF01LP26 EF15LP03',
  afterwards: 'Depois, de olhos fechados, brinquem de adivinhar os barulhos da casa.',
  pages: [
    [
      'boy-dark-skin-tone bed cloud-with-lightning-and-rain',
      'Chovia muito. Bento já estava na cama quando ouviu um barulho. Seria um monstro?',
    ],
    [
      'boy-dark-skin-tone flashlight',
      'Tremendo, ele pegou a lanterna e pôs um balde na cabeça, para ser o capacete.',
    ],
    ['door broom', 'Olhou atrás da porta. Viu um monstro magro e cabeludo! Ufa, era só a vassoura.'],
    ['couch-and-lamp eyes', 'Olhou embaixo do sofá. Viu uma cobra listrada! Ufa, era só uma meia.'],
    ['package eyes', 'Então a caixa se mexeu. Saiu de lá um rabo. Depois, um focinho. Depois, um latido!'],
    [
      'boy-dark-skin-tone dog bed',
      'Era o Farofa, com medo do trovão. — Vem, eu cuido de você — disse Bento. E o medo dos dois foi dormir.',
    ],
  ],
  questions: [
    fact(
      'O que o Bento usou como capacete?',
      'balde, boné, caixa, chapéu',
      'Escute o que ele pôs na cabeça.',
      2,
    ),
    inference(
      'O que parecia um monstro cabeludo?',
      'vassoura, meia, escova, aranha',
      'No escuro, uma coisa parece outra. Escute o que vem depois do ufa.',
      3,
    ),
    fact(
      'Onde estava a meia?',
      'sofá, porta, caixa, cama',
      'Bento olhou em vários lugares. Lembre onde ele pensou ver uma cobra.',
      4,
    ),
    inference(
      'Que bicho é o Farofa?',
      'cachorro, gato, cobra, rato',
      'Pense no som que saiu da caixa. Que bicho faz esse som?',
      5,
    ),
    inference(
      'Como o Bento ficou quando ouviu o barulho?',
      'com medo:fearful-face, alegre:grinning-face, bravo:angry-face, com sono:sleeping-face',
      'Ele pensou em monstro e tremeu. Quando você treme assim?',
    ),
  ],
});
