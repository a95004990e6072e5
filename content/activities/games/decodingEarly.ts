import { game, gamesOf } from './game';
import { trace } from './rounds/letters';
import {
  heardSyllable,
  joinLetters,
  nameOfPicture,
  openingSyllable,
  orderSyllables,
  pictureByFirstLetter,
  pictureForSyllable,
  pictureOfWord,
  twinWord,
  whatIsSaid,
  wordAmong,
  wordByFirstLetter,
  wordByLength,
} from './rounds/reading';

const suiting = gamesOf('decoding');

export const decodingEarly = [
  ...suiting(
    'foundation',
    game(
      'word-or-code',
      'Palavra ou código?',
      'wordOrDrawing',
      wordAmong('numbers', 'MOTO BOLA TREM FOGO'),
      wordAmong('signs', 'DADO LIVRO CHAVE SUCO'),
    ),
    game(
      'vowel-meeting',
      'Encontro de vogais',
      'vowelPairs',
      heardSyllable('AI OI EU AU UI EI'),
      trace('OI EU'),
    ),
    game(
      'first-clue',
      'A primeira pista',
      'wordByInitial',
      wordByFirstLetter(
        'ANEL URSO ILHA, OSSO ANEL UNHA, URSO OLHO ALHO, OLHO ILHA ALHO, ESCADA AGULHA OVELHA, MOTO SUCO FADA, SOL MEL RUA, LUA BOI SAL',
      ),
    ),
    game(
      'sound-slide',
      'Duas letras, uma sílaba',
      'simpleSyllables',
      heardSyllable('MA MI MU LA LI LU'),
      joinLetters('MA LU'),
    ),
  ),
  ...suiting(
    'early',
    game(
      'read-or-look',
      'É de ler ou de olhar?',
      'wordOrDrawing',
      wordAmong('pictures', 'SOL GATO BOLO FLOR PEIXE LUA SAPO UVA'),
    ),
    game(
      'matching-socks',
      'Cada palavra com seu par',
      'wordOrDrawing',
      twinWord(
        'SOL MEL LUA, UVA OVO ASA, PATO BOLA SINO, CASA MESA FADA, GATO RATO GALO, BOLA BOLO MOLA, MALA LAMA MAPA, DEDO DADO MEDO',
      ),
    ),
    game(
      'long-or-short',
      'Nome curto, nome comprido',
      'wordOrDrawing',
      wordByLength(
        'BOI BORBOLETA, FORMIGA BOI, TREM BICICLETA, PIRULITO PÃO, SOL SORVETE, TARTARUGA TATU, PÉ PIPOCA, MAMADEIRA MEL',
      ),
    ),
    game(
      'animal-doors',
      'Quem mora nesta casinha?',
      'wordByInitial',
      pictureByFirstLetter('ABELHA URSO SAPO ELEFANTE ARANHA UNICÓRNIO ESQUILO MACACO'),
    ),
    game(
      'lunchbox',
      'O que tem na lancheira?',
      'wordByInitial',
      wordByFirstLetter(
        'BOLO SUCO PERA, PERA BALA SOPA, BANANA TOMATE PIPOCA, MILHO LEITE ARROZ, TOMATE SALADA BATATA, PIPOCA CEREJA BANANA, SORVETE MORANGO LARANJA, ABACATE PIMENTA SORVETE',
      ),
    ),
    game(
      'speech-bubbles',
      'Balões de fala',
      'vowelPairs',
      whatIsSaid(
        'Bia bateu o pé e gritou: ai! | AI | OU EU',
        'Léo chegou e disse: oi! | OI | AU EU',
        'O cachorrinho latiu: au! | AU | EI OI',
        'Quem quer bolo? Davi respondeu: eu! | EU | AI OI',
        'A água estava gelada. Ana fez: ui! | UI | AU EU',
        'Caio chamou o amigo: ei! | EI | AU OU',
        'O gato pediu leite: miau! | MIAU | OI EU',
        'Que mágica bonita! Todos disseram: uau! | UAU | EI OI',
      ),
    ),
    game(
      'holding-hands',
      'Vogais de mãos dadas',
      'vowelPairs',
      joinLetters('OI AI EU AU EI UI'),
      trace('AI AU'),
    ),
    game(
      'lost-labels',
      'As etiquetas caíram',
      'wordByInitial',
      pictureByFirstLetter('FOGO VELA SOFÁ LIVRO'),
      wordByFirstLetter('MEIA BOTA LUVA, DADO SINO BOLA, JANELA TAPETE PANELA, ROBÔ SOFÁ BONÉ'),
    ),
    game(
      'farm-noises',
      'Barulhos do sítio',
      ['wordByInitial', 'simpleSyllables'],
      whatIsSaid(
        'A vaca faz: mu! | MU | AU PIU',
        'O pintinho faz: piu! | PIU | MU AU',
        'A ovelha faz: bé! | BÉ | MU PIU',
        'A abelha faz: zum! | ZUM | PIU BÉ',
        'A galinha faz: có! | CÓ | MU AU',
        'O grilo faz: cri! | CRI | ZUM BÉ',
        'Batem na porta: toc! | TOC | PIU ZUM',
        'O vento assobia: fiu! | FIU | TOC MU',
      ),
    ),
  ),
  ...suiting(
    'earlyFromLevel2',
    game('bubbles', 'Bolhas de sílabas', 'simpleSyllables', heardSyllable('PA PI PO BA BI BO TA TO')),
    game(
      'first-wagon',
      'O primeiro vagão',
      'simpleSyllables',
      openingSyllable(
        'SAPO SO SU, BOLO BA BI, FADA FI FO, MALA ME MU, LUA LA LI, DADO DE DU, SINO SA SE, RATO RI RO',
      ),
    ),
    game(
      'fishing',
      'Pescaria de figuras',
      'simpleSyllables',
      pictureForSyllable('MACACO BOCA PIPOCA VACA TOMATE LUVA FOGO JANELA'),
    ),
    game(
      'last-clue',
      'A pista está no fim',
      ['wordByInitial', 'simpleWords'],
      nameOfPicture(
        'BOCA BOLO BODE, MOTO MOLA MOLE, COCO COLA COME, FOGO FOCA FOME, LUVA LUXO LUTE, SINO SIGA SIRI, DADO DAMA DALI, MEIA MEDO MEXE',
        'Todas começam igual. Estique o fim do nome e olhe a última letra.',
      ),
    ),
  ),
  ...suiting(
    'earlyFromLevel3',
    game(
      'two-piece-puzzle',
      'Quebra-cabeça de duas peças',
      ['simpleWords', 'simpleSyllables'],
      orderSyllables('BOCA SAPO CAMA DADO LUVA PATO GELO SINO'),
    ),
  ),
  ...suiting(
    'earlyAtLevel4',
    game(
      'i-can-read',
      'Eu já leio!',
      'simpleWords',
      pictureOfWord('UVA LUA GATO MEIA PIPOCA MACACO TOMATE BANANA'),
    ),
  ),
];
