import { book } from '../reading';
import { fact, inOrder, listening, quoting, sentence } from '../readingQuestions';

export const antAndStrawberry = book({
  id: 'book-ant-and-strawberry',
  title: 'Um morango grande demais',
  years: ['pre', 'y1'],
  levels: [1, 2],
  audience: 'listeners',
  codes: 'EI03EF04 EF01LP26 EF15LP03',
  afterwards: 'Depois, pergunte: o que você gosta de dividir, e com quem?',
  pages: [
    ['ant strawberry', 'A formiga Fifi achou um morango. — É meu, só meu! E foi empurrando para casa.'],
    ['snail strawberry', 'O caracol pediu um pedaço. — Não! — disse Fifi.'],
    ['lady-beetle cricket', 'Depois, a joaninha pediu. Por último, o grilo pediu. — Não e não!'],
    ['ant door strawberry', 'Mas o morango não passou na porta. Fifi empurrou, empurrou, e nada.'],
    [
      'ant rock light-bulb',
      'Fifi sentou na pedra. Pensou, pensou e gritou: — Amigos, quem quer uma mordida?',
    ],
    [
      'snail lady-beetle ant',
      'Cada um mordeu um pouco. O morango ficou pequeno e entrou. E os amigos entraram também!',
    ],
  ],
  questions: [
    quoting(
      'O caracol pediu um pedaço.',
      sentence(
        'Nesta frase, quem quer comer?',
        'caracol, cavalo, formiga, grilo',
        'O começo da frase diz quem fez o pedido.',
      ),
    ),
    fact(
      'Onde o morango ficou preso?',
      'porta, janela, pedra, árvore',
      'Escute o que aconteceu quando a Fifi chegou em casa.',
      4,
    ),
    quoting(
      'Fifi sentou na pedra.',
      sentence(
        'Onde ela foi pensar?',
        'pedra, pera, cadeira, folha',
        'O fim da frase diz o lugar. Escute a palavra inteira.',
        5,
      ),
    ),
    inOrder(
      listening(
        'Quem pediu um pedaço? Ponha na ordem da história.',
        'caracol, joaninha, grilo',
        'As palavras depois e por último mostram a ordem.',
        2,
        3,
      ),
    ),
    listening(
      'O que os amigos usaram para diminuir o morango?',
      'boca, faca, tesoura, martelo',
      'Escute o que cada um fez e imite o gesto.',
      6,
    ),
  ],
});
