import { text } from '../reading';
import { fact, inOrder, listening } from '../readingQuestions';

export const raindropRhyme = text({
  id: 'text-raindrop-rhyme',
  title: 'Pinga, pinga, pingo',
  years: ['pre', 'y1'],
  levels: [1, 2],
  audience: 'listeners',
  codes: 'EI03EF02 EF01LP16 EF01LP19',
  afterwards: 'Depois, recitem batendo palmas. Pare antes da última palavra para ela completar.',
  genre: 'Parlenda',
  pictures: 'cloud-with-rain droplet',
  paragraphs: [
    'Pinga, pinga, pingo,\nchove no domingo.',
    'O pingo cai na folha,\na folha cai no chão.',
    'O chão assusta o rato,\nque pula no leão.',
    'O leão dá um espirro,\nlá se vai o meu boné!',
    'Quem achou foi a girafa.\nQuem usou? O jacaré!',
  ],
  questions: [
    fact('Onde o pingo cai?', 'folha, flor, boné, pedra', 'Escute o que vem logo depois de: o pingo cai.', 2),
    listening(
      'Quem leva um susto e pula?',
      'rato, leão, sapo, girafa',
      'Um bicho pula em cima do outro. Escute quem vem primeiro.',
      3,
    ),
    fact(
      'O que sai voando com o espirro?',
      'boné, folha, meia, pena',
      'Escute o que vem depois de: lá se vai.',
      4,
    ),
    listening(
      'Quem usou o que saiu voando?',
      'jacaré, girafa, leão, rato',
      'Achar é uma coisa, usar é outra. Escute até o fim.',
      5,
    ),
    inOrder(
      listening(
        'Ponha os bichos na ordem em que aparecem.',
        'rato, leão, girafa',
        'Lembre quem pulou, quem espirrou e quem achou.',
        3,
        4,
        5,
      ),
    ),
  ],
});
