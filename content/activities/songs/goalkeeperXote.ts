import { fact, inference, quoting, wordInContext } from '../readingQuestions';
import { song } from './song';

export const goalkeeperXote = song({
  id: 'song-goalkeeper-xote',
  title: 'Xote da goleira',
  years: ['y2', 'y3'],
  levels: [1, 2],
  audience: 'listeners',
  codes: 'EF02LP12 EF02LP15 EF35LP05',
  afterwards: 'Depois, conversem sobre uma vez em que alguém duvidou dela e se enganou.',
  groove: 'xote',
  lead: 'accordion',
  beatsPerMinute: 58,
  tune: [
    ['D4:0.5 F#4:0.5 | G4 G4:0.5 A4:0.5 B4 A4:0.5 G4:0.5 D5 B4:1.5', 'G G'],
    ['B4:0.5 B4:0.5 | C5 C5:0.5 B4:0.5 A4 B4:0.5 G4:0.5 F#4:2', 'Am D'],
    ['D4:0.5 E4:0.5 | F#4 F#4:0.5 G4:0.5 A4 G4:0.5 F#4:0.5 C5 A4:1.5', 'D D'],
    ['D5:0.5 E5:0.5 | D5 C5:0.5 B4:0.5 A4 B4:0.5 A4:0.5 G4:2', 'D G'],
    ['G4:0.5 B4:0.5 | E5 E5:0.5 D5:0.5 C5 D5:0.5 E5:0.5 D5 B4:1.5', 'C G'],
    ['G4:0.5 B4:0.5 | C5 C5:0.5 B4:0.5 A4 B4:0.5 C5:0.5 E5:2', 'Am Em'],
    ['E5:0.5 D5:0.5 | C5 G4:0.5 C5:0.5 E5 D5:0.5 C5:0.5 B4 G4:1.5', 'C G'],
    ['G4:0.5 G4:0.5 | A4 B4:0.5 C5:0.5 E4 F#4:0.5 G4:0.5 A4:2', 'Am D'],
  ],
  lyrics: [
    'No do-min-go, no cam-po da vi-la,',
    'o go-lei-ro do ti-me fal-tou.',
    'A Te-re-sa, que_es-ta-va no ban-co,',
    'pôs as lu-vas e lo-go en-trou.',
    '— É bai-xi-nha! — gri-ta-va_a tor-ci-da.',
    'Mas no úl-ti-mo chu-te, vo-ou:',
    'foi bus-car a re-don-da no can-to,',
    'e quem tan-to fa-lou se ca-lou.',
    'Um a ze-ro, a ta-ça é nos-sa!',
    'Tem san-fo-na, pi-po-ca_e pas-tel.',
    'E a-go-ra_a tor-ci-da só can-ta:',
    '— A Te-re-sa al-can-ça o céu!',
  ],
  questions: [
    fact(
      'Por que Teresa entrou no jogo?',
      'O goleiro não foi | O goleiro se feriu | A torcida pediu | Ela era a mais alta',
      'Escute o que aconteceu logo antes de ela pôr as luvas.',
      2,
      3,
      4,
    ),
    quoting(
      'foi buscar a redonda no canto',
      wordInContext(
        'O que é a redonda?',
        'bola, troféu:trophy, luva, lua',
        'Pense no que uma goleira vai buscar depois de um chute.',
      ),
    ),
    quoting(
      'Mas no último chute, voou',
      wordInContext(
        'Aqui, o que quer dizer voou?',
        'Deu um grande salto | Viajou de avião | Foi embora do campo | Bateu as asas',
        'Imagine a cena. Que movimento de goleira parece um voo?',
      ),
    ),
    inference(
      'No começo, o que a torcida pensava de Teresa?',
      'Que não ia dar conta | Que era a melhor do time | Que ia chegar tarde | Que ia fazer um gol',
      'Escute o que a torcida gritava e pense por quê.',
      5,
    ),
    inference(
      'Quantos gols Teresa levou?',
      'Nenhum | Um | Dois | Três',
      'O time dela ganhou. Escute o placar e pense em qual número é do outro time.',
      9,
    ),
  ],
});
