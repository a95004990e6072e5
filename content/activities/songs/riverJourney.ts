import { fact, inference, mainIdea, quoting, wordInContext } from '../readingQuestions';
import { song } from './song';

export const riverJourney = song({
  id: 'song-river-journey',
  title: 'Da serra até o mar',
  years: ['y2', 'y3'],
  levels: [1, 2],
  audience: 'listeners',
  codes: 'EF02LP12 EF02LP15 EF35LP03',
  afterwards: 'Depois, desenhem o caminho da canção como um mapa, do começo ao fim.',
  groove: 'valsinha',
  lead: 'flute',
  beatsPerMinute: 66,
  tune: [
    ['A4:2 B4 C#5:2 E5 C#5:2 B4 A4:2 E4', 'A A'],
    ['F#4:2 A4 D5:2 C#5 B4:2 A4 B4:3', 'D E'],
    ['C#5:2 D5 E5:2 C#5 D5:2 B4 A4:2 F#4', 'A D'],
    ['E4:2 G#4 B4:2 D5 C#5:2 B4 A4:3', 'E A'],
    ['F#4:2 A4 C#5:2 C#5 B4:2 A4 B4:2 F#4', 'F#m Bm'],
    ['E4:2 G#4 B4:2 B4 A4:2 B4 C#5:3', 'E A'],
    ['D5:2 C#5 B4:2 F#4 C#5:2 B4 A4:2 F#4', 'Bm F#m'],
    ['A4:2 F#4 A4:2 F#4 G#4:2 F#4 E4:3', 'D E'],
  ],
  lyrics: [
    'Eu nas-ci no pé da ser-ra,',
    'fi-no co-mo um cor-dão.',
    'Fui cres-cen-do com a chu-va,',
    'fui cor-ren-do pe-lo chão.',
    'Dei ca-ro-na pra ca-no-a,',
    'vi na-dar o lam-ba-ri.',
    'Na ci-da-de, tan-to li-xo!',
    'Qua-se, qua-se que_eu mor-ri.',
    'As cri-an-ças me lim-pa-ram,',
    'eu vol-tei a res-pi-rar.',
    'Ho-je si-go_o meu ca-mi-nho,',
    'vou con-ten-te pa-ra_o mar.',
  ],
  questions: [
    inference(
      'Quem está contando a própria vida?',
      'Um rio | Um peixe | Um menino | Um barco',
      'Junte as pistas: cresce com a chuva, corre pelo chão e leva canoa.',
    ),
    quoting(
      'vi nadar o lambari',
      wordInContext(
        'O que deve ser um lambari?',
        'peixe, passarinho, árvore, borboleta',
        'Mesmo sem conhecer a palavra, repare no que ele faz.',
      ),
    ),
    fact(
      'O que quase acabou com ele?',
      'O lixo | A seca | A chuva | A canoa',
      'Escute o que ele encontrou na cidade.',
      7,
      8,
    ),
    mainIdea(
      'Qual é o assunto da canção toda?',
      'A viagem de um rio | Um passeio de canoa | Um dia de chuva | As férias no mar',
      'Pense em quem aparece do primeiro ao último verso.',
    ),
    mainIdea(
      'Que recado a canção deixa?',
      'Cuide das águas | Fuja da chuva | Aprenda a nadar | Suba a serra',
      'Lembre o problema e o que as crianças fizeram.',
      7,
      9,
      10,
    ),
  ],
});
