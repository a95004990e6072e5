import { fact, listening } from '../readingQuestions';
import { song } from './song';

export const whoIsAwake = song({
  id: 'song-who-is-awake',
  title: 'Quem ainda não dormiu?',
  years: ['pre', 'y1'],
  levels: [1, 2],
  audience: 'listeners',
  codes: 'EI03EF02 EI03EF04 EF12LP07 EF15LP03',
  afterwards: 'Depois, cantem de novo, trocando os bichos por pessoas da casa.',
  groove: 'acalanto',
  lead: 'vibraphone',
  beatsPerMinute: 50,
  tune: [
    ['C4 | F4 A4 C5 A4 G4 F4 G4 A4 G4 C4:2', 'F C'],
    ['C4 | E4 G4 Bb4 G4 F4 E4 F4 G4 Bb4 A4:2', 'C F'],
    ['A4 | Bb4 C5 D5 D5 C5 Bb4 A4 Bb4 C5 F4:2', 'Bb F'],
    ['A4 | G4 A4 Bb4 E4 F4 G4 A4 G4 E4 F4:2', 'C F'],
  ],
  lyrics: [
    'A lu-a sa-iu e foi ver quem dor-miu:',
    'o ga-to na cai-xa, o pei-xe no rio.',
    'O ra-to na mei-a, no ga-lho_o pa-vão,',
    'o ur-so na ca-ma, o por-co no chão.',
    'Mas quem não dor-miu? Quem a-in-da não quis?',
    'A do-na co-ru-ja, vo-an-do fe-liz!',
    'E quan-do_a-ma-nhe-ce e_o sol já sur-giu,',
    'os ou-tros a-cor-dam, e e-la dor-miu.',
  ],
  questions: [
    listening(
      'Quem saiu para ver os bichos dormindo?',
      'lua, sol, estrela, nuvem',
      'Escute bem o comecinho da música.',
      1,
    ),
    fact(
      'Onde o gato dormiu?',
      'caixa, cama, meia, sofá',
      'Cada bicho tem um lugar. Escute o que vem logo depois de gato.',
      2,
    ),
    fact('Quem dormiu na meia?', 'rato, gato, pavão, porco', 'Escute o bicho que vem logo antes da meia.', 3),
    fact(
      'Quem ficou com a cama?',
      'urso, porco, gato, coruja',
      'Escute o bicho que vem logo antes da cama.',
      4,
    ),
    listening(
      'Quem só foi dormir de manhã?',
      'coruja, morcego, peixe, urso',
      'Pense em quem passou a noite voando.',
      5,
      6,
    ),
  ],
});
