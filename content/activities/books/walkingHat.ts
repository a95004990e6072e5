import { book } from '../reading';
import { fact, inference, listening } from '../readingQuestions';

export const walkingHat = book({
  id: 'book-walking-hat',
  title: 'O chapéu que andava',
  years: ['pre', 'y1'],
  levels: [1, 2],
  audience: 'listeners',
  codes: 'EI03EF04 EF01LP26 EF15LP03',
  afterwards: 'Depois, peça que ela reconte a história olhando só para as figuras.',
  pages: [
    [
      'old-woman-medium-dark-skin-tone wind-face womans-hat',
      'Vovó Zefa regava a horta. Veio o vento e levou o chapéu dela.',
    ],
    ['womans-hat herb', 'O chapéu caiu no capim. Ficou quietinho. De repente, começou a andar!'],
    ['chicken womans-hat ladder', '— Socorro, um chapéu com pés! — gritou a galinha. E subiu na escada.'],
    ['pig bucket', '— É um fantasma! — gritou o porco. E enfiou a cabeça no balde.'],
    [
      'old-woman-medium-dark-skin-tone womans-hat turtle',
      'Vovó levantou o chapéu. Era a tartaruga! — Ah, devolva a minha sombra! — ela pediu.',
    ],
    [
      'turtle leaf-fluttering-in-wind old-woman-medium-dark-skin-tone',
      'Vovó riu e fez um chapeuzinho de folha. Agora as duas passeiam juntas, cada uma com o seu.',
    ],
  ],
  questions: [
    listening(
      'Quem é a dona do chapéu que voou?',
      'vovó:old-woman-medium-dark-skin-tone, galinha, tartaruga, menina',
      'Pense no começo da história, antes de o vento chegar.',
      1,
    ),
    fact(
      'Onde a galinha subiu?',
      'escada, balde, árvore, cadeira',
      'Escute o que ela fez logo depois de gritar.',
      3,
    ),
    listening(
      'Quem pensou que era um fantasma?',
      'porco, galinha, tartaruga, cavalo',
      'Cada bicho gritou uma coisa. Escute quem falou em fantasma.',
      4,
    ),
    inference(
      'Quem fazia o chapéu andar?',
      'tartaruga, fantasma, galinha, porco',
      'Chapéu não tem pés. Pense em quem estava embaixo dele.',
      5,
    ),
    fact(
      'Com o que a vovó fez o chapéu novo?',
      'folha, flor, jornal, pena',
      'A resposta está no fim da história. Escute de novo.',
      6,
    ),
  ],
});
