import { wordsAmongSigns } from '../questions/letters';
import {
  pictureToSyllable,
  pictureToWord,
  readAloud,
  vowelPairFromClue,
  wordByInitial,
  wordToPicture,
} from '../questions/reading';
import { slots, type AreaSlots, type Pair } from './slots';

const aloud = (what: Parameters<typeof readAloud>[0], inA: string, inB: string): Pair => [
  readAloud(what, inA),
  readAloud(what, inB),
];

const pre = [
  ...slots(
    'wordOrDrawing',
    'EI03EF03 EI03EF09',
    [wordsAmongSigns('CASA PATO | bola peixe 2574 8396'), wordsAmongSigns('MALA DEDO | gato maçã 4827 9563')],
    [
      wordsAmongSigns('JANELA MACACO | 482759 736294 ?%#+=? #+?=%#'),
      wordsAmongSigns('PANELA CAVALO | 593847 264978 %?+#=% =#%?+='),
    ],
  ),
  ...slots(
    'wordByInitial',
    'EI03EF03 EI03EF09',
    [wordByInitial('UVA', 'OVO ASA ELA MEL SOL'), wordByInitial('OVO', 'UVA ASA ELA SAL RUA')],
    [
      wordByInitial('ABELHA', 'OVELHA ESCOLA IGREJA TOMATE PIPOCA'),
      wordByInitial('ARANHA', 'ORELHA ESCADA IGREJA TIJOLO BONECA'),
    ],
    [wordByInitial('BOLA', 'PATO DADO MALA SINO FITA'), wordByInitial('PATO', 'BOLA RODA LUVA SUCO FILA')],
  ),
  ...slots(
    'vowelPairs',
    'EI03EF03 EF12LP01',
    [
      vowelPairFromClue('Como faz o cachorro quando late?', 'dog', 'AU', 'UA AI IA EI OI'),
      vowelPairFromClue(
        'Que palavra pequena a gente fala no lugar de olá?',
        'waving-hand',
        'OI',
        'IO UI IU IA EU',
      ),
    ],
    aloud('word', 'OI', 'AI'),
    aloud('word', 'EU', 'UI'),
  ),
];

const y1 = [
  ...slots(
    'simpleSyllables',
    'EF01LP08',
    [pictureToSyllable('VACA', 'FA VO FO VE FE'), pictureToSyllable('PATO', 'BA PO BO PE BE')],
    [pictureToSyllable('MOTO', 'NO MA NA MI NI'), pictureToSyllable('LUVA', 'TU LA TA LI TI')],
  ),
  ...slots(
    'simpleWords',
    'EF12LP01',
    [pictureToWord('BOTA', 'BOLA BOCA BOLO BALA GOTA'), pictureToWord('MALA', 'MOLA MULA MOTO MODA COLA')],
    [wordToPicture('FACA', 'FADA FOCA VACA FOGO BOCA'), wordToPicture('BOLO', 'BOLA BOTA BOCA GELO COCO')],
    [
      wordToPicture('CAVALO', 'CAMELO CANETA CASTELO CADEADO CADEIRA'),
      wordToPicture('BATATA', 'BARATA BANANA BALEIA BATOM BOTA'),
    ],
  ),
  ...slots(
    'pseudowords',
    'EF12LP01 EF01LP08',
    aloud('pseudoword', 'MIPA', 'NUFA'),
    aloud('pseudoword', 'VUPO', 'DIFO'),
    aloud('pseudoword', 'TAFUNO', 'DAPIMO'),
  ),
];

const y2 = [
  ...slots(
    'complexSyllables',
    'EF02LP04 EF12LP01',
    [
      pictureToWord('porta', 'ponta prato ponte pata conta'),
      pictureToWord('porco', 'ponto corpo pouco ponta conto'),
    ],
    [
      pictureToWord('cobra', 'cabra corda cabo carta sobra'),
      pictureToWord('pedra', 'padre perda pera perna quadra'),
    ],
    [
      wordToPicture('ovelha', 'orelha abelha ovo olho vela'),
      wordToPicture('orelha', 'ovelha abelha osso olho aranha'),
    ],
    aloud('word', 'planta', 'branco'),
    aloud('word', 'floresta', 'presente'),
  ),
  ...slots(
    'pseudowords',
    'EF12LP01 EF02LP04',
    aloud('pseudoword', 'nurta', 'fispa'),
    aloud('pseudoword', 'plifo', 'druva'),
    aloud('pseudoword', 'branipo', 'clamudo'),
  ),
];

const y3 = [
  ...slots(
    'contextReading',
    'EF03LP01',
    [
      pictureToWord('carro', 'caro corro coro barro carta'),
      pictureToWord('casa', 'caça capa cada taça massa'),
    ],
    [pictureToWord('faca', 'faça face faço vaca taça'), pictureToWord('gelo', 'galo gula gala selo gola')],
    aloud('word', 'cigarra', 'guitarra'),
  ),
  ...slots(
    'pseudowords',
    'EF03LP01 EF03LP03',
    aloud('pseudoword', 'nilhacho', 'dulhacho'),
    aloud('pseudoword', 'guissa', 'quirra'),
    aloud('pseudoword', 'cibusa', 'gimusa'),
  ),
  ...slots(
    'sentenceAloud',
    'EF35LP01',
    aloud(
      'sentence',
      'O esquilo guardou a semente no buraco da árvore.',
      'A girafa comeu as folhas mais altas da mangueira.',
    ),
    aloud(
      'fluentSentence',
      'Quando a chuva passou, as crianças correram para o quintal.',
      'Quando a noite chegou, os pássaros voltaram para o ninho.',
    ),
  ),
];

export const decoding: AreaSlots = { pre, y1, y2, y3 };
