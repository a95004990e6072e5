import { inference, quoting, sentence, wordInContext } from '../readingQuestions';
import { song } from './song';

export const swappingGame = song({
  id: 'song-swapping-game',
  title: 'Troca-troca',
  years: ['y2', 'y3'],
  levels: [1, 2],
  audience: 'listeners',
  codes: 'EF02LP12 EF02LP15 EF35LP06',
  afterwards: 'Depois, inventem mais uma troca que caiba na melodia.',
  groove: 'roda',
  lead: 'clarinet',
  beatsPerMinute: 78,
  tune: [
    ['C4 | F4:1.5 F4:0.5 A4 C5 D5 C5:1.5', 'F F'],
    ['A4 | Bb4:1.5 A4:0.5 G4 F4 G4:2', 'Gm C'],
    ['C4 | E4:1.5 E4:0.5 G4 Bb4 C5 G4:1.5', 'C C'],
    ['G4 | C5:1.5 Bb4:0.5 G4 E4 F4:2', 'C F'],
    ['F4 | D5 D5 Bb4 D5 C5 A4:1.5', 'Bb F'],
    ['A4 | Bb4 Bb4 G4 Bb4 A4:2', 'Gm Dm'],
    ['A4 | Bb4 C5 D5 Bb4 A4 F4:1.5', 'Bb F'],
    ['F4 | G4 A4 Bb4 A4 G4:2', 'Gm C'],
  ],
  lyrics: [
    'Tro-quei a mi-nha bo-la',
    'por um pi-ão do Zé.',
    'Can-sei de ver gi-ran-do,',
    'tro-quei por um bo-né.',
    'Fi-cou tão a-per-ta-do!',
    'Tro-quei por um gi-bi.',
    'Li tu-do nu-ma tar-de,',
    'de-pois me_ar-re-pen-di.',
    'Meu pé sen-tiu sau-da-de,',
    'que-ri-a só chu-tar.',
    'Le-vei ao Zé_a re-vis-ta',
    'e fui, fe-liz, jo-gar!',
  ],
  questions: [
    quoting(
      'Troquei a minha bola por um pião do Zé.',
      sentence(
        'Depois desta troca, com o que o Zé ficou?',
        'Com a bola | Com o pião | Com o boné | Com os dois',
        'Numa troca, cada um fica com o que era do outro.',
      ),
    ),
    wordInContext(
      'O que ficou apertado?',
      'boné, sapato, calça, anel',
      'Volte um verso e veja o que tinha acabado de chegar.',
      4,
      5,
    ),
    quoting(
      'Levei ao Zé a revista',
      wordInContext(
        'Que outro nome a revista tem na canção?',
        'Gibi | Pião | Jornal | Livro',
        'Procure na canção uma coisa que serve para ler.',
        6,
        7,
      ),
    ),
    quoting(
      'Li tudo numa tarde',
      sentence(
        'O que este verso conta?',
        'A leitura acabou logo | A leitura levou dias | Faltou ler o final | Era tarde para ler',
        'Repare em duas partes: quanto foi lido e em quanto tempo.',
      ),
    ),
    inference(
      'O que o Zé entregou na última troca?',
      'bola, boné, dado, livro',
      'A canção não diz. Pense no que o pé queria fazer.',
      9,
      10,
      12,
    ),
  ],
});
