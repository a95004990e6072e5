import { text } from '../reading';
import { fact, inference, mainIdea } from '../readingQuestions';

export const seaTurtleFacts = text({
  id: 'text-sea-turtle-facts',
  title: 'Como nasce a tartaruga',
  years: ['pre', 'y1'],
  levels: [3, 4],
  audience: 'listeners',
  codes: 'EI03EF07 EF12LP17 EF15LP03',
  afterwards: 'Depois, peça que ela ensine a alguém uma coisa que aprendeu.',
  genre: 'Curiosidade',
  pictures: 'turtle water-wave',
  paragraphs: [
    'Você sabia? A tartaruga marinha vive no mar, mas nasce na praia.',
    'A mãe cava um buraco na areia, põe os ovos, cobre tudo e volta para a água.',
    'Ela não choca os ovos, como faz a galinha. É o sol que deixa a areia quentinha.',
    'Os filhotes costumam sair de noite e correm para o mar. Precisam fugir do caranguejo!',
    'Eles seguem a claridade. Por isso, uma luz acesa perto da praia faz os filhotes errarem o caminho.',
  ],
  questions: [
    fact(
      'Onde a tartaruga marinha nasce?',
      'praia, onda do mar:water-wave, árvore, pedra',
      'Ela vive em um lugar e nasce em outro.',
      1,
    ),
    inference(
      'Quem esquenta os ovos?',
      'sol, tartaruga, galinha, fogo',
      'Os ovos ficam na areia. Escute quem deixa a areia quente.',
      3,
    ),
    fact(
      'De quem os filhotes fogem?',
      'caranguejo, galinha, tubarão, cobra',
      'Escute o que vem depois da palavra fugir.',
      4,
    ),
    inference(
      'O que é bom desligar para ajudar os filhotes?',
      'lâmpada, rádio, chuveiro, telefone',
      'Pense no que faz os filhotes errarem o caminho.',
      5,
    ),
    mainIdea(
      'Para que serve este texto?',
      'Ensinar sobre um bicho | Convidar para a praia | Ensinar a cozinhar ovos',
      'Pense no que você ficou sabendo depois de ouvir tudo.',
    ),
  ],
});
