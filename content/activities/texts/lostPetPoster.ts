import { text } from '../reading';
import { fact, inference, quoting, sentence } from '../readingQuestions';

export const lostPetPoster = text({
  id: 'text-lost-pet-poster',
  title: 'Procura-se o Algodão',
  years: ['pre', 'y1'],
  levels: [1, 2],
  audience: 'listeners',
  codes: 'EI03EF07 EF12LP10 EF15LP03',
  afterwards: 'Depois, descreva um bicho sem dizer o nome, para ela adivinhar. Então troquem de papel.',
  genre: 'Cartaz',
  pictures: 'placard magnifying-glass-tilted-left',
  paragraphs: [
    'Você viu o Algodão? Ele sumiu ontem, perto da escola.',
    'Ele é branco, tem orelhas compridas e anda aos pulos.',
    'Ele usa um laço.',
    'Ele adora maçã. De cenoura, ele não gosta!',
    'Quem achar, fale com a Dora. Ela dá um bolo de presente.',
  ],
  questions: [
    inference(
      'Que bicho é o Algodão?',
      'coelho, ovelha, sapo, gato',
      'Junte todas as pistas: a cor, as orelhas e o jeito de andar.',
      2,
    ),
    fact(
      'Perto de onde ele sumiu?',
      'escola, praia, circo, igreja',
      'Escute o que vem depois da palavra perto.',
      1,
    ),
    quoting(
      'Ele usa um laço.',
      sentence(
        'O que o Algodão está usando?',
        'laço, lápis, sino, chapéu',
        'A última palavra da frase conta o que ele usa.',
        3,
      ),
    ),
    inference(
      'Que comida é melhor para chamar o Algodão?',
      'maçã, cenoura, bolo, milho',
      'Ele só vem se gostar da comida. Escute o que ele adora.',
      4,
    ),
    fact(
      'O que ganha quem achar o bichinho?',
      'bolo, maçã, bola, medalha',
      'O prêmio está no fim do cartaz.',
      5,
    ),
  ],
});
