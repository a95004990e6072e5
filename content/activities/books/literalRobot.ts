import { book } from '../reading';
import { inference, quoting, wordInContext } from '../readingQuestions';

export const literalRobot = book({
  id: 'book-literal-robot',
  title: 'O robô que entendia tudo errado',
  years: ['y2', 'y3'],
  levels: [1, 2],
  audience: 'listeners',
  codes: 'EF02LP26 EF02LP28 EF35LP05',
  afterwards: 'Depois, lembrem outras expressões da família e desenhem como o robô as entenderia.',
  pages: [
    [
      'boy-medium-skin-tone robot wrench',
      'Davi montou um robô com peças de um ventilador. O robô se chamava Parafuso e fazia exatamente o que ouvia.',
    ],
    [
      'robot pot-of-food eye',
      '— Fique de olho no feijão, para não queimar — pediu a mãe. Parafuso tirou um olho e pôs em cima da panela.',
    ],
    [
      'robot mechanical-arm shopping-bags',
      '— Estas sacolas estão pesadas. Me dá uma mão? — pediu o pai. Parafuso soltou a mão, entregou e foi embora.',
    ],
    [
      'robot soccer-ball',
      '— Você pisou na bola, fez tudo errado! — disse Davi. O robô foi procurar a bola. A família decidiu: no sábado, ele seria desmontado.',
    ],
    [
      'old-woman-medium-skin-tone window',
      'Na sexta, chegou a avó, que andava triste e não ria fazia meses. — Ai, eu preciso esfriar a cabeça — suspirou.',
    ],
    [
      'robot ice old-woman-medium-skin-tone',
      'Parafuso abriu a geladeira e equilibrou um picolé na testa dela. A avó arregalou os olhos. Depois riu até chorar.',
    ],
    [
      'robot red-heart boy-medium-skin-tone',
      'No sábado, ninguém achou a chave de fenda. Ela estava bem guardada na bolsa da avó.',
    ],
  ],
  questions: [
    quoting(
      'Fique de olho no feijão, para não queimar',
      wordInContext(
        'O que a mãe quis dizer?',
        'Vigie o feijão | Coma o feijão | Lave o feijão | Esconda o feijão',
        'O resto da frase ajuda. O que a gente faz para a comida não queimar?',
      ),
    ),
    quoting(
      'Estas sacolas estão pesadas. Me dá uma mão?',
      wordInContext(
        'O que o pai queria?',
        'Uma ajuda | Um abraço | Uma luva | Uma peça',
        'Pense no que precisa quem está carregando peso.',
      ),
    ),
    quoting(
      'Você pisou na bola, fez tudo errado!',
      wordInContext(
        'O que quer dizer pisar na bola?',
        'Falhar | Jogar | Correr | Vencer',
        'A segunda parte da frase explica a primeira.',
      ),
    ),
    inference(
      'Por que a chave de fenda sumiu?',
      'A avó quis salvar o robô | O robô engoliu a chave | Davi perdeu a ferramenta | O pai levou na sacola',
      'Lembre o que ia acontecer no sábado e onde a chave estava.',
      7,
    ),
    inference(
      'O que o robô fez de bom, sem querer?',
      'Alegrou a avó | Salvou o feijão | Levou as sacolas | Fez um gol',
      'Compare como a visita chegou e como ficou depois.',
      5,
      6,
    ),
  ],
});
