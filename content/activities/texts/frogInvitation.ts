import { text } from '../reading';
import { fact, inference, listening } from '../readingQuestions';

export const frogInvitation = text({
  id: 'text-frog-invitation',
  title: 'Festa na lagoa',
  years: ['pre', 'y1'],
  levels: [1, 2],
  audience: 'listeners',
  codes: 'EI03EF07 EF12LP04 EF15LP01',
  afterwards: 'Depois, inventem um convite: quem convida, para quê, onde e quando?',
  genre: 'Convite',
  pictures: 'love-letter party-popper',
  paragraphs: [
    'Querida borboleta,',
    'Venha dançar na minha festa! Vai ser no barco velho da lagoa.',
    'A festa começa quando a primeira estrela aparecer.',
    'Venha de chapéu e traga pipoca. Não traga bolo, porque o jacaré já fez um.',
    'Um abraço molhado do sapo.',
  ],
  questions: [
    listening(
      'Quem está sendo convidada?',
      'borboleta, abelha, joaninha, tartaruga',
      'O convite começa com o nome de quem vai receber.',
      1,
    ),
    listening('Quem é o dono da festa?', 'sapo, jacaré, pato, peixe', 'Quem convida se despede no fim.', 5),
    fact(
      'Onde vai ser a festa?',
      'barco, casa, árvore, castelo',
      'Todo convite diz o lugar. Escute o que vem depois de: vai ser.',
      2,
    ),
    fact(
      'Que comida a convidada deve levar?',
      'pipoca, bolo, sorvete, pão',
      'O convite fala de duas comidas. Cuidado com a palavra não.',
      4,
    ),
    inference(
      'Quando a festa começa?',
      'de noite:night-with-stars, de manhã:sunrise, ao meio-dia:sun',
      'Pense na hora em que a gente vê estrelas no céu.',
      3,
    ),
  ],
});
