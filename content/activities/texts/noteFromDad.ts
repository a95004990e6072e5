import { text } from '../reading';
import { inference, listening, quoting, sentence } from '../readingQuestions';

export const noteFromDad = text({
  id: 'text-note-from-dad',
  title: 'Um bilhete na geladeira',
  years: ['pre', 'y1'],
  levels: [1, 2],
  audience: 'listeners',
  codes: 'EI03EF07 EF15LP01 EF15LP03',
  afterwards: 'Depois, escreva um bilhete ditado por ela e deixem para alguém achar.',
  genre: 'Bilhete',
  pictures: 'memo man-medium-skin-tone',
  paragraphs: [
    'Bom dia, Juju!',
    'Saí cedo de bicicleta. Hoje quem leva você para a escola é o vovô.',
    'Deixei uma surpresa dentro da sua bota. Ela tem capa, páginas e um dragão que mora lá dentro.',
    'De noite, a gente abre junto.',
    'Um beijo do papai.',
  ],
  questions: [
    listening(
      'Quem escreveu o bilhete?',
      'papai:man-medium-skin-tone, vovô, mamãe:woman-medium-skin-tone, Juju:girl-medium-skin-tone',
      'Quem escreve um bilhete põe o nome no fim.',
      5,
    ),
    listening(
      'Quem vai levar a Juju para a escola?',
      'vovô, papai:man-medium-skin-tone, vovó, mamãe:woman-medium-skin-tone',
      'Escute o que vem depois da palavra escola.',
      2,
    ),
    quoting(
      'Deixei uma surpresa dentro da sua bota.',
      sentence(
        'Onde a Juju deve procurar?',
        'bota, bola, caixa, mochila',
        'A palavra dentro avisa que o lugar vem logo depois.',
        3,
      ),
    ),
    inference(
      'Qual é a surpresa?',
      'livro, casaco, robô, bicicleta',
      'Junte as pistas. O que tem capa e páginas?',
      3,
    ),
    quoting(
      'Saí cedo de bicicleta.',
      sentence(
        'Como ele saiu de casa?',
        'bicicleta, moto, ônibus, carro',
        'Vá até o fim da frase. A última palavra conta como ele foi.',
        2,
      ),
    ),
  ],
});
