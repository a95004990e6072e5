import { inference, mainIdea, quoting, wordInContext } from '../readingQuestions';
import { song } from './song';

export const waitingForRain = song({
  id: 'song-waiting-for-rain',
  title: 'O milho de dona Filó',
  years: ['y2', 'y3'],
  levels: [3, 4],
  audience: 'readers',
  codes: 'EF02LP12 EF35LP04 EF35LP23',
  afterwards: 'Depois, conversem sobre alguma coisa pela qual valeu a pena esperar.',
  groove: 'baiao',
  lead: 'flute',
  beatsPerMinute: 56,
  tune: [
    ['E4 G4:0.5 A4:0.5 B4 B4:0.5 A4:0.5 B4:1.5 G4:1.5', 'Em Em'],
    ['A4 C#5:0.5 B4:0.5 A4 G4:0.5 F#4:0.5 E4:3', 'A Em'],
    ['G4 B4:0.5 C#5:0.5 D5 D5:0.5 B4:0.5 C#5:1.5 A4:1.5', 'G A'],
    ['A4 B4:0.5 A4:0.5 F#4 D4:0.5 F#4:0.5 E4:3', 'D Em'],
    ['E5 E5:0.5 D5:0.5 B4 D5:0.5 E5:0.5 D5:1.5 B4:1.5', 'Em G'],
    ['C#5 C#5:0.5 B4:0.5 A4 B4:0.5 C#5:0.5 B4:3', 'A Em'],
    ['D5 B4:0.5 A4:0.5 G4 A4:0.5 B4:0.5 A4:1.5 F#4:1.5', 'G D'],
    ['G4 F#4:0.5 E4:0.5 G4 A4:0.5 G4:0.5 F#4:3', 'Em Bm'],
  ],
  lyrics: [
    'Ter-ra ra-cha-da de se-de,',
    'na-da de ver-de no chão.',
    'Do-na Fi-ló, na ga-ve-ta,',
    'guar-da_um pu-nha-do de grão.',
    'Di-zem: — Co-zi-nhe seu mi-lho!',
    'E-la res-pon-de que não.',
    'Sen-te que_o ven-to re-fres-ca,',
    'ou-ve de lon-ge_um tro-vão.',
    'Cho-ram as nu-vens na ser-ra,',
    'e-la se-mei-a_o quin-tal.',
    'Ju-nho, pa-mo-nha pra to-dos:',
    've-jam que bom mi-lha-ral!',
  ],
  questions: [
    quoting(
      'Terra rachada de sede, nada de verde no chão.',
      inference(
        'O que está acontecendo nesse lugar?',
        'Uma seca | Uma enchente | Uma festa | Uma obra',
        'Quem tem sede precisa de quê? Pense no que falta à terra.',
      ),
    ),
    inference(
      'Por que dona Filó não cozinha o milho?',
      'Ela quer plantar | Ela quer vender | Ela não tem fogão | Ela não gosta',
      'Veja o que ela faz com os grãos depois do trovão.',
      8,
      9,
      10,
    ),
    quoting(
      'Choram as nuvens na serra',
      wordInContext(
        'O que este verso quer dizer?',
        'Está chovendo | Alguém se feriu | O sol apareceu | A noite chegou',
        'Nuvem não tem olhos. O que cai dela e parece lágrima?',
      ),
    ),
    quoting(
      'Junho, pamonha pra todos: vejam que bom milharal!',
      wordInContext(
        'O que é um milharal?',
        'Uma plantação | Uma panela funda | Uma dança | Uma tempestade',
        'Ache uma palavra conhecida dentro dessa. Depois, lembre o que ela fez no quintal.',
      ),
    ),
    mainIdea(
      'Qual é a ideia principal da canção?',
      'Valeu a pena esperar | Trovão dá muito medo | Pamonha é fácil de fazer | O vento da serra é fresco',
      'Compare o punhado do começo com o que há no fim.',
    ),
  ],
});
