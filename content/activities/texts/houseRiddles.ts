import { text } from '../reading';
import { inference } from '../readingQuestions';

export const houseRiddles = text({
  id: 'text-house-riddles',
  title: 'O que é, o que é?',
  years: ['pre', 'y1'],
  levels: [2, 3],
  audience: 'listeners',
  codes: 'EI03EF02 EF01LP16 EF12LP19',
  afterwards: 'Depois, inventem juntos uma adivinha sobre alguma coisa da casa.',
  genre: 'Adivinhas',
  pictures: 'thinking-face red-question-mark',
  paragraphs: [
    'Tenho pernas e não ando.\nDou meu colo a quem chegar.\nFico em volta da mesa,\nmas não posso almoçar.',
    'Sou nuvem dentro de casa,\nsó chovo se alguém mandar.\nQuem entra embaixo de mim\ntira a roupa para entrar.',
    'Tenho um cabelo de fogo,\nvou chorando até sumir.\nNo dia do aniversário,\num sopro me faz dormir.',
    'Vou à escola todo dia\ne nunca aprendi a ler.\nVou montada nas suas costas,\ncom cadernos para comer.',
    'Moro dentro do sapato,\ntenho uma irmã igual.\nDepois de abraçar seu pé,\nvou tomar sol no varal.',
  ],
  questions: [
    inference(
      'Quem tem pernas e dá colo?',
      'cadeira, calça, vovó, prato',
      'A resposta precisa combinar com todas as pistas. Escute de novo.',
      1,
    ),
    inference(
      'Quem é a nuvem dentro de casa?',
      'chuveiro, chuva, sofá, janela',
      'Pense em que lugar da casa cai água em cima de você.',
      2,
    ),
    inference(
      'Quem tem cabelo de fogo?',
      'vela, dragão, bolo, sol',
      'Pense no que a gente sopra e vai derretendo.',
      3,
    ),
    inference(
      'Quem vai à escola e não aprende a ler?',
      'mochila, ônibus, lápis, caderno',
      'Uma pista diz onde ela vai montada.',
      4,
    ),
    inference(
      'Quem tem uma irmã igual?',
      'meia, luva, bota, orelha',
      'Muitas coisas vêm em par. Escute onde esta mora.',
      5,
    ),
  ],
});
