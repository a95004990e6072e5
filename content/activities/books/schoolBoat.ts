import { book } from '../reading';
import { fact, inference, inOrder, quoting, wordInContext } from '../readingQuestions';

export const schoolBoat = book({
  id: 'book-school-boat',
  title: 'Neblina no rio',
  years: ['y2', 'y3'],
  levels: [1, 2],
  audience: 'listeners',
  codes: 'EF15LP03 EF02LP28 EF35LP06',
  afterwards: 'Depois, pergunte que sons ela escuta no caminho para a escola, e em que ordem.',
  pages: [
    [
      'girl-medium-skin-tone motor-boat',
      'Tainá ia para a escola de barco. Os colegas iam conversando. Ela ia quieta, de olhos fechados, e todos achavam que dormia.',
    ],
    [
      'fog motor-boat',
      'Certa manhã, a neblina cobriu o rio. Era uma nuvem tão baixa e tão branca que ninguém via a margem.',
    ],
    [
      'man-medium-dark-skin-tone fog',
      'Seu Raimundo desligou o motor. — Não sei mais para que lado fica a escola — ele confessou.',
    ],
    [
      'girl-medium-skin-tone ear monkey',
      '— Eu sei — disse Tainá. — Primeiro vêm os macacos. Estão gritando ali. Vá devagar para aquele lado.',
    ],
    ['hammer canoe', '— Agora, o martelo do homem que faz canoas. Depois dele, é só esperar o sino.'],
    [
      'bell school',
      'O sino tocou bem na frente do barco. Tinham chegado! Na volta, ninguém conversou. Foram todos de olhos fechados, aprendendo o caminho.',
    ],
  ],
  questions: [
    wordInContext(
      'O que é neblina?',
      'Uma nuvem baixa | Uma onda grande | Uma planta do rio | Uma rede de pesca',
      'A frase que vem depois explica a palavra.',
      2,
    ),
    inference(
      'O que Tainá fazia de olhos fechados?',
      'Escutava o caminho | Dormia mais um pouco | Fugia dos colegas | Decorava a lição',
      'Pense em como ela achou a escola sem ver nada.',
      4,
    ),
    inOrder(
      fact(
        'Ponha na ordem os sons do caminho.',
        'macaco, martelo, sino',
        'As palavras primeiro, agora e depois mostram a ordem.',
        4,
        5,
      ),
    ),
    quoting(
      'Seu Raimundo desligou o motor. — Não sei mais para que lado fica a escola — ele confessou.',
      wordInContext(
        'Neste trecho, quem é ele?',
        'Seu Raimundo | O motor | O barco | Um colega',
        'Volte à frase de antes e procure quem pode ter falado.',
      ),
    ),
    fact(
      'O que o homem do martelo faz?',
      'canoa, casa, cadeira, sino',
      'Escute o que vem depois de: o homem que faz.',
      5,
    ),
  ],
});
