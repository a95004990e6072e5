import { text } from '../reading';
import { fact, inference, mainIdea } from '../readingQuestions';

export const goatOnBusNews = text({
  id: 'text-goat-on-bus-news',
  title: 'Bode pega ônibus sozinho',
  years: ['y2', 'y3'],
  levels: [1, 2],
  audience: 'listeners',
  codes: 'EF12LP08 EF03LP18 EF35LP03',
  afterwards: 'A notícia é inventada. Depois, contem um fato do bairro dizendo o quê, quem, onde e quando.',
  genre: 'Notícia',
  pictures: 'newspaper goat bus',
  paragraphs: [
    'Um bode viajou de ônibus na manhã de terça-feira, na cidade de Pedra Lisa.',
    'O animal subiu no ponto da feira, atrás de uma passageira que levava uma sacola de couve.',
    'O motorista só percebeu quando ouviu um berro. “Achei que era alguém pedindo para descer”, contou.',
    'O bode desceu na praça, onde o dono foi buscá-lo. Ninguém se feriu, mas a sacola chegou vazia.',
  ],
  questions: [
    mainIdea(
      'Qual é o fato principal da notícia?',
      'Um animal andou de ônibus | Uma mulher comprou couve | Um motorista ouviu um berro | Um homem foi até a praça',
      'A notícia conta o mais importante logo na primeira frase.',
      1,
    ),
    fact(
      'Onde o bode entrou no ônibus?',
      'Na feira | Na praça | No sítio | Na escola',
      'Ele subiu em um lugar e desceu em outro.',
      2,
    ),
    fact(
      'Quando isso aconteceu?',
      'Terça de manhã | Terça de noite | Sexta de manhã | Sexta de noite',
      'O dia e a hora ficam no começo da notícia.',
      1,
    ),
    inference(
      'Por que a sacola chegou vazia?',
      'O bode comeu a couve | A sacola estava furada | A mulher vendeu tudo | O motorista almoçou',
      'Pense no motivo de o animal ter seguido a passageira.',
      2,
    ),
    mainIdea(
      'Para que serve um texto como este?',
      'Contar o que aconteceu | Ensinar a criar um bode | Vender passagens | Convidar para a feira',
      'Textos assim saem no jornal. Para que a gente lê jornal?',
    ),
  ],
});
