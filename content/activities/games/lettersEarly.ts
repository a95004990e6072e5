import { game, gamesOf } from './game';
import {
  alphabetGap,
  countLetters,
  firstLetter,
  letterAmong,
  namedLetter,
  otherCase,
  pictureForLetter,
  spelledAloud,
  trace,
  twinLetter,
  wordWithLetter,
} from './rounds/letters';

const suiting = gamesOf('letters');

export const lettersEarly = [
  ...suiting(
    'foundation',
    game(
      'number-plates',
      'Letra ou número?',
      'letterOrSymbol',
      letterAmong('numbers', 'A M T E R U'),
      trace('T E'),
    ),
    game('five-vowels', 'O time das vogais', 'letterNames', namedLetter('A E I O U'), trace('A I O U')),
    game(
      'first-consonants',
      'Missão B, L, M, P e T',
      'letterNames',
      namedLetter('B L M P T'),
      trace('L M P'),
    ),
    game(
      'vowel-sounds',
      'Radar de vogais',
      'letterSounds',
      firstLetter('A E I O U', 'anel uva ovo igreja elefante'),
      pictureForLetter('AVIÃO URSO OLHO'),
    ),
  ),
  ...suiting(
    'early',
    game(
      'toy-box',
      'Letras na caixa de brinquedos',
      'letterOrSymbol',
      letterAmong('pictures', 'B S A L'),
      letterAmong('signs', 'E M P V'),
    ),
    game(
      'twins',
      'Letras gêmeas',
      ['letterOrSymbol', 'letterNames'],
      twinLetter('A V H, O Q C, E F L, M N W, P R B, U V J, S Z C, T I L'),
    ),
    game('stick-letters', 'Letras de palito', 'letterNames', trace('F H N V'), namedLetter('F H N V')),
    game('round-letters', 'Letras de minhoca', 'letterNames', trace('C S J G'), namedLetter('C S J G')),
    game('belly-letters', 'Letras barrigudas', 'letterNames', trace('B D P R'), namedLetter('D R B P')),
    game(
      'letter-count',
      'Quantas letras tem?',
      'letterOrSymbol',
      countLetters('PÉ SOL BOLA UVA PEIXE GATO PÁ LIVRO'),
    ),
    game(
      'magnifier',
      'Lupa de letras',
      'letterNames',
      wordWithLetter(
        'A PATO OVO MEL, O BOLO UVA LUA, U LUVA BOLA SINO, I RIO SOL MEL, E REDE GATO LUA, S SAPO BOLA DADO, M CAMA FADA BOTA, B LOBO GATO SUCO',
      ),
    ),
    game(
      'humming',
      'Letras que fazem barulho',
      'letterSounds',
      firstLetter('F M V', 'fada macaco vulcão moto formiga vestido'),
      trace('V F'),
    ),
    game(
      'name-clue',
      'O nome da letra dá a pista',
      'letterSounds',
      firstLetter('B D P T Z', 'bebê dedo pera telefone zebra tesoura'),
      trace('Z D'),
    ),
  ),
  ...suiting(
    'earlyFromLevel2',
    game(
      'alphabet-train',
      'Trenzinho do alfabeto',
      'letterNames',
      alphabetGap('AB[C] C[D]E EF[G] H[I]J KL[M] N[O]P QR[S] T[U]V'),
    ),
    game(
      'rare-letters',
      'Letras que aparecem pouco',
      'letterNames',
      namedLetter('K Q W X Y'),
      trace('K X Y'),
    ),
    game(
      'letter-gifts',
      'Um presente para cada letra',
      'letterSounds',
      pictureForLetter('BOLO MEIA SAPATO LIVRO PIPOCA TAMBOR ROBÔ DADO'),
    ),
    game(
      'big-and-small',
      'Letra grande, letra pequena',
      'letterCase',
      otherCase('C s v o, V u x z, S z c x, P b t j, U v o c, M w u i'),
      trace('c v'),
    ),
  ),
  ...suiting(
    'earlyFromLevel3',
    game('parrot', 'O papagaio soletra', 'letterNames', spelledAloud('OI LUA MEL RIO PAI BOI FILA SUCO')),
  ),
  ...suiting(
    'earlyAtLevel4',
    game(
      'costumes',
      'Letras fantasiadas',
      'letterCase',
      otherCase('a E O Q, e C A F, g Q J P, r N T L, h N B K, d B P Q'),
      trace('a e'),
    ),
  ),
];
