import { book } from '../reading';
import { fact, inference, quoting, sentence } from '../readingQuestions';

export const camelSuitcase = book({
  id: 'book-camel-suitcase',
  title: 'A mala do camelo',
  years: ['y1'],
  levels: [2, 3],
  audience: 'readers',
  codes: 'EF12LP01 EF01LP26 EF15LP03',
  afterwards: 'Depois, pergunte por que a mala foi ficando tão pesada.',
  pages: [
    ['luggage camel', 'O camelo vai viajar. Ele leva uma mala.'],
    ['duck luggage', 'O camelo para no lago. O pato pula na mala.'],
    ['monkey luggage', 'O camelo para na mata. O macaco pula na mala.'],
    ['frog luggage', 'O camelo nem vê. Até o sapo pula na mala!'],
    ['camel pensive-face', '— Que mala pesada! E que pena viajar sozinho...'],
    [
      'duck monkey frog',
      'Na praia, ele abre a mala. — Surpresa! O camelo ri: — Eu trouxe tudo de que preciso!',
    ],
  ],
  questions: [
    quoting(
      'O camelo vai viajar. Ele leva uma mala.',
      sentence(
        'O que ele leva?',
        'mala, maçã, bola, meia',
        'Leia a última palavra até o fim, um pedaço de cada vez.',
      ),
    ),
    quoting(
      'O camelo para no lago. O pato pula na mala.',
      sentence(
        'Quem se escondeu?',
        'pato, gato, camelo, rato',
        'São duas frases. Procure quem vem antes da palavra pula.',
      ),
    ),
    quoting(
      'O camelo nem vê. Até o sapo pula na mala!',
      sentence(
        'Quem não percebeu nada?',
        'camelo, sapo, cavalo, macaco',
        'Procure quem vem antes das palavras nem vê.',
      ),
    ),
    fact(
      'Onde a viagem termina?',
      'Na praia | No lago | Na mata | Na escola',
      'Procure o lugar em que ele abre a mala.',
      6,
    ),
    inference(
      'Do que o camelo mais precisava?',
      'De amigos | De roupas | De comida | De água',
      'Lembre por que ele estava triste e o que achou na mala.',
    ),
  ],
});
