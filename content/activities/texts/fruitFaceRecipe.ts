import { text } from '../reading';
import { fact, listening, quoting, sentence } from '../readingQuestions';

export const fruitFaceRecipe = text({
  id: 'text-fruit-face-recipe',
  title: 'Careta de frutas',
  years: ['pre', 'y1'],
  levels: [1, 2],
  audience: 'listeners',
  codes: 'EI03EF07 EF12LP04 EF15LP03',
  afterwards: 'Depois, façam a receita com as frutas que tiverem. Ela diz o que vem em cada passo.',
  genre: 'Receita',
  pictures: 'banana strawberry grapes',
  paragraphs: [
    'Você vai precisar de banana, uva, morango e melancia. Peça para um adulto cortar tudo.',
    'Primeiro, lave as mãos e pegue um prato.',
    'Faça os olhos com a banana.',
    'Faça o nariz com o morango.',
    'Faça a boca com a melancia.',
    'Por último, faça o cabelo com a uva. Agora coma a careta, antes que ela coma você!',
  ],
  questions: [
    fact(
      'O que a receita manda lavar primeiro?',
      'mão, prato, uva, pé',
      'Escute o que vem depois da palavra primeiro.',
      2,
    ),
    quoting(
      'Faça os olhos com a banana.',
      sentence(
        'Que fruta você pega agora?',
        'banana, uva, morango, batata',
        'Vá até o fim da frase. A última palavra é a fruta.',
        3,
      ),
    ),
    quoting(
      'Faça o nariz com o morango.',
      sentence(
        'Que parte da careta fica pronta?',
        'nariz, boca, olho, orelha',
        'A parte do rosto vem logo depois da palavra faça.',
        4,
      ),
    ),
    fact(
      'Que fruta vira o cabelo?',
      'uva, banana, melancia, abacaxi',
      'O cabelo é o último passo. Escute o fim da receita.',
      6,
    ),
    listening(
      'Qual destas frutas não entra na receita?',
      'maçã, melancia, morango, uva',
      'Escute a lista e aponte cada fruta que ouvir. Uma vai sobrar.',
      1,
    ),
  ],
});
