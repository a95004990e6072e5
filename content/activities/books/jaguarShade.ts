import { book } from '../reading';
import { fact, inference, quoting, wordInContext } from '../readingQuestions';

export const jaguarShade = book({
  id: 'book-jaguar-shade',
  title: 'A dona da sombra',
  years: ['y2', 'y3'],
  levels: [3, 4],
  audience: 'readers',
  codes: 'EF15LP16 EF02LP28 EF35LP04',
  afterwards: 'Depois, leiam de novo como teatro: um faz a onça, o outro faz o jabuti.',
  pages: [
    [
      'leopard deciduous-tree sun',
      'No verão mais quente da mata, a onça se deitou sob a única mangueira e avisou: — Esta sombra é minha. Quem quiser, que pague!',
    ],
    [
      'turtle honey-pot',
      'Os bichos torravam no sol. Então o jabuti ofereceu um pote de mel: — Compro a sombra inteira. Onde ela estiver, eu posso ficar.',
    ],
    [
      'leopard honey-pot',
      'A onça aceitou, achando o jabuti um tolo. Ela tinha uma toca fresquinha bem ao lado, e foi para lá lamber o mel.',
    ],
    [
      'sunset deciduous-tree',
      'À tarde, o sol foi baixando. A sombra foi se esticando, se esticando, até entrar na toca.',
    ],
    [
      'turtle monkey drum',
      'O jabuti entrou atrás, com o macaco, a arara e um tambor. — Fora daqui! — rugiu a dona da casa. — Estamos na minha sombra — respondeu ele.',
    ],
    [
      'leopard turtle deciduous-tree',
      'Depois de três tardes de batucada, a onça, exausta de tanto ficar acordada, desfez o negócio. Desde então, sombra na mata é de quem chegar.',
    ],
  ],
  questions: [
    quoting(
      'Então o jabuti ofereceu um pote de mel: — Compro a sombra inteira.',
      fact(
        'Com o que o jabuti pagou?',
        'Com mel | Com mangas | Com um tambor | Com moedas',
        'Procure o que vem depois da palavra ofereceu.',
      ),
    ),
    inference(
      'O que o jabuti sabia, e a onça não?',
      'Que a sombra muda de lugar | Que o mel estava estragado | Que ia chover à tarde | Que a árvore ia cair',
      'Volte ao que aconteceu quando o sol baixou.',
      4,
    ),
    quoting(
      '— Fora daqui! — rugiu a dona da casa.',
      wordInContext(
        'Quem é a dona da casa?',
        'A onça | A arara | A sombra | A mangueira',
        'O texto troca o nome para não repetir. De quem era a toca?',
      ),
    ),
    quoting(
      'a onça, exausta de tanto ficar acordada, desfez o negócio.',
      wordInContext(
        'O que quer dizer exausta?',
        'Sem forças | Sem fome | Muito alegre | Muito rica',
        'Como você fica quando não consegue dormir?',
      ),
    ),
    inference(
      'Por que o jabuti levou um tambor?',
      'Para a onça desistir | Para alegrar a onça | Para pagar a sombra | Para chamar a chuva',
      'Veja o que a batucada conseguiu no fim.',
      6,
    ),
  ],
});
