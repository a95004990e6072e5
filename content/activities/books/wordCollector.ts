import { book } from '../reading';
import { inference, mainIdea, quoting, wordInContext } from '../readingQuestions';

export const wordCollector = book({
  id: 'book-word-collector',
  title: 'A cidade que perdeu uma palavra',
  years: ['y3'],
  levels: [4, 4],
  audience: 'readers',
  codes: 'EF35LP03 EF35LP05 EF35LP26',
  afterwards: 'Depois, pergunte que palavra faria mais falta na casa de vocês, e por quê.',
  pages: [
    [
      'wind-face houses',
      'Numa noite de agosto, um vendaval passou por Vila Serena. Soprou tão forte que levou telhas, roupas do varal e uma palavra. Só que ninguém percebeu qual.',
    ],
    [
      'man-cook-medium-skin-tone woman-medium-dark-skin-tone',
      'De manhã, o padeiro pisou no pé da costureira. Abriu a boca para dizer alguma coisa, mas não saiu nada. Ela foi embora ofendida e não comprou mais pão.',
    ],
    [
      'angry-face window',
      'Foi assim com cada esbarrão e cada vidraça quebrada. As brigas, que antes duravam um minuto, não acabavam mais. Em um mês, ninguém se falava.',
    ],
    [
      'boy-medium-skin-tone framed-picture',
      'Um dia, Caetano rasgou sem querer o desenho da irmã. Com um nó na garganta, subiu na goiabeira para ficar sozinho.',
    ],
    [
      'deciduous-tree sparkles',
      'Lá em cima, presa num galho, havia uma coisinha amassada, de oito letras. Ele a colocou na boca. Era difícil de dizer, meio amarga no começo.',
    ],
    [
      'boy-medium-skin-tone girl-medium-skin-tone',
      'Caetano desceu e disse a palavra para a irmã. No fim, ela era doce. A menina o abraçou e correu para emprestá-la ao padeiro.',
    ],
    [
      'houses baguette-bread red-heart',
      'A palavra passou de boca em boca até o anoitecer. Hoje, em Vila Serena, todos a usam bastante. Dizem que assim o vento não leva.',
    ],
  ],
  questions: [
    inference(
      'Que palavra a cidade perdeu?',
      'Desculpa | Obrigado | Parabéns | Socorro',
      'Pense no que o padeiro precisava dizer.',
      2,
    ),
    quoting(
      'um vendaval passou por Vila Serena. Soprou tão forte que levou telhas',
      wordInContext(
        'O que é um vendaval?',
        'Uma ventania | Um vendedor | Um caminhão | Uma enchente',
        'Não vá só pelo começo da palavra. Veja o que ele fez.',
      ),
    ),
    quoting(
      'Caetano desceu e disse a palavra para a irmã. No fim, ela era doce.',
      wordInContext(
        'Antes era amarga. O que ficou doce?',
        'A palavra | A irmã | A goiaba | A padaria',
        'Lembre o que ele tinha colocado na boca.',
        5,
      ),
    ),
    inference(
      'Por que a menina correu até o padeiro?',
      'Ele precisava fazer as pazes | Ele tinha rasgado o desenho dela | Ela queria um pão doce | Ela fugia do irmão',
      'Lembre qual foi a primeira briga da cidade.',
      2,
    ),
    mainIdea(
      'Qual é a ideia principal da história?',
      'Admitir o erro aproxima as pessoas | O vento de agosto estraga as casas | Subir em árvore acalma a gente',
      'Pense no que faltava durante as brigas e no que acabou com elas.',
    ),
  ],
});
