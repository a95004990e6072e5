import { book } from '../reading';
import { fact, inference, inOrder, listening } from '../readingQuestions';

export const slothOnTime = book({
  id: 'book-sloth-on-time',
  title: 'A preguiça vai à festa',
  years: ['pre', 'y1'],
  levels: [4, 4],
  audience: 'listeners',
  codes: 'EI03EF04 EF01LP26 EF15LP16',
  afterwards: 'Depois, pergunte como dá para saber que passou muito tempo na história.',
  pages: [
    [
      'sloth envelope leopard',
      'A onça ia fazer cinco anos e convidou a mata inteira. A preguiça saiu na mesma hora, levando um ovo de presente.',
    ],
    [
      'sloth cloud-with-rain',
      'Deu um passo. Deu outro. Veio o tempo das chuvas, e ela ainda estava descendo da árvore.',
    ],
    [
      'sloth hatching-chick',
      'No meio do caminho, o presente rachou e começou a piar. A preguiça deu milho para ele e continuou.',
    ],
    [
      'sloth crocodile water-wave',
      'Veio o frio, voltou o calor. O jacaré ajudou os dois a cruzar o rio. O presente já tinha crista e cantava de madrugada.',
    ],
    [
      'sloth balloon leopard',
      'Enfim, ela chegou. Não havia nenhum convidado. — Perdi a festa? — Que nada! — disse a onça. — Hoje eu faço seis. Você é a primeira!',
    ],
    [
      'leopard birthday-cake sloth',
      'A onça adorou o presente e nunca mais acordou tarde. E a preguiça resolveu ficar por ali, para não perder a festa dos sete.',
    ],
  ],
  questions: [
    fact(
      'O que a preguiça levava quando saiu de casa?',
      'ovo, bolo, milho, balão',
      'O presente mudou no caminho. Pense no começo.',
      1,
    ),
    fact(
      'Quem ajudou a atravessar o rio?',
      'jacaré, onça, tartaruga, pato',
      'Escute a parte em que a preguiça chega à água.',
      4,
    ),
    inference(
      'O que a onça ganhou, no fim?',
      'galo, ovo, pintinho, relógio',
      'O presente cresceu. Quem tem crista e canta de madrugada?',
    ),
    inference(
      'Quanto tempo durou a viagem?',
      'Um ano | Um dia | Uma semana',
      'A onça ia fazer cinco, e agora faz seis. Quanto demora de um aniversário até o outro?',
    ),
    inOrder(
      listening(
        'Como o presente foi mudando? Ponha na ordem.',
        'ovo, pintinho, galo',
        'Primeiro ele rachou, depois piou, depois cantou.',
      ),
    ),
  ],
});
