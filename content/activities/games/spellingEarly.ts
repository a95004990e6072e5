import { game, gamesOf } from './game';
import { trace } from './rounds/letters';
import { changeLetter, fillAll, fillIn, fillSyllable, spell, unscramble, VOWELS } from './rounds/spelling';

const suiting = gamesOf('spelling');

const START = 'Estique o comecinho da palavra. Que letra faz esse som?';
const END = 'Fale a palavra e segure o último som. Que vogal ficou na sua boca?';

export const spellingEarly = [
  ...suiting(
    'foundation',
    game(
      'opening-vowel',
      'A vogal que abre',
      'firstVowel',
      fillIn(VOWELS, '[A]NEL [U]RSO [O]VO [I]GREJA [E]LEFANTE [A]VIÃO', START),
      trace('U A'),
    ),
    game(
      'closing-vowel',
      'A vogal que fecha',
      'lastVowel',
      fillIn('A I U', 'MAP[A] PER[U] ABACAX[I] LUV[A] CHAPÉ[U] BO[I] BOT[A] PIPOC[A]', END),
    ),
    game(
      'torn-labels',
      'Etiquetas rasgadas',
      'firstConsonant',
      fillIn('F L M S', '[M]ALA [F]OGO [S]UCO [L]IVRO [M]APA [F]ACA [S]OL [L]UA', START),
    ),
    game(
      'three-letters',
      'Só três letras',
      'regularWords',
      unscramble('UVA OVO LUA BOI MEL SAL'),
      trace('LUA UVA'),
    ),
  ),
  ...suiting(
    'early',
    game(
      'a-or-o',
      'Boca aberta, boca redonda',
      'firstVowel',
      fillIn(
        'A O',
        '[A]BELHA [O]VELHA [A]GULHA [O]RELHA [A]RROZ [O]NDA',
        'No {A}, a boca abre bem. No {O}, ela fica redonda. Como a palavra começa?',
      ),
      trace('O A'),
    ),
    game(
      'i-or-u',
      'Sorriso ou biquinho?',
      ['firstVowel', 'missingLetter'],
      fillIn(
        'I U',
        '[U]VA [I]OIÔ [U]NICÓRNIO L[U]A S[I]NO S[U]CO L[I]XO B[U]LE',
        'No {I}, a boca sorri. No {U}, ela faz biquinho. Fale a palavra e repare.',
      ),
    ),
    game(
      'animal-tails',
      'O bicho perdeu o rabo',
      'lastVowel',
      fillIn('A O', 'GAT[O] VAC[A] SAP[O] FOC[A] RAT[O] COBR[A] LOB[O] GIRAF[A]', END),
    ),
    game(
      'both-ends',
      'Vogal na frente, vogal atrás',
      ['firstVowel', 'lastVowel'],
      fillIn('A E I U', '[E]SCOLA ABELH[A] [A]RANHA [E]STRELA IGREJ[A]'),
      fillAll('vowels', 'UVA ILHA UNHA'),
    ),
    game(
      'closed-lips',
      'Começa de boca fechada',
      'firstConsonant',
      fillIn('B M L', '[B]OLA [M]EIA [B]OCA [M]ACACO', START),
      fillIn('P M S', '[P]ATO [P]ORTA', START),
      trace('B M'),
    ),
    game(
      'tongue-tip',
      'Na ponta da língua',
      'firstConsonant',
      fillIn('T L N', '[T]ESOURA [L]OBO [N]AVIO [T]EIA', START),
      fillIn('D L N', '[D]ADO [N]EVE', START),
      trace('N L'),
    ),
    game(
      'windy-letters',
      'Letras de vento',
      'firstConsonant',
      fillIn('F S J', '[F]ADA [S]APO [J]ACARÉ [S]INO', START),
      fillIn('V Z J', '[V]ELA [Z]EBRA', START),
      trace('S J'),
    ),
    game(
      'tiny-words',
      'O miolo da palavrinha',
      'missingLetter',
      fillIn('A E O', 'S[O]L M[E]L S[A]L FL[O]R TR[E]M B[O]I G[A]TO D[E]DO'),
    ),
    game(
      'hungry-mouse',
      'O rato roeu o começo',
      ['firstConsonant', 'firstVowel'],
      fillIn('A B R U', '[R]ATO [A]LHO [B]ANANA [R]ODA', START),
      fillIn('C G O I', '[C]OCO [G]ALO [O]NÇA [C]AMA', START),
    ),
  ),
  ...suiting(
    'earlyFromLevel2',
    game(
      'vowel-rain',
      'Chuva de vogais',
      ['missingLetter', 'lastVowel'],
      fillAll('vowels', 'BOLA LUVA VELA MAPA BOCA PERU PIPOCA MENINA'),
    ),
    game(
      'magic-wand',
      'Varinha de trocar letras',
      ['firstConsonant', 'missingLetter'],
      changeLetter('GATO RATO, BALA MALA, MOLA BOLA, PATA LATA, TELA VELA, JOGO FOGO, DADO DEDO, FACA FOCA'),
    ),
    game(
      'missing-wagon',
      'Falta um vagão',
      'missingLetter',
      fillSyllable(
        '[SA]PO SO MA, [BO]CA BA LO, [LU]VA LA MU, [MA]PA MI PA, FA[DA] DO LA, BO[TA] TU NA, VE[LA] LI MA, PE[NA] NO TA',
      ),
    ),
    game(
      'letter-soup',
      'Sopa de letrinhas',
      'regularWords',
      unscramble('SOPA BOLO PERA SUCO BALA GELO BULE POTE'),
    ),
  ),
  ...suiting(
    'earlyFromLevel3',
    game(
      'only-vowels-left',
      'Só ficaram as vogais',
      ['missingLetter', 'firstConsonant'],
      fillAll('consonants', 'PATO MOTO LUPA SINO RODA LOBO TOMATE SAPATO'),
    ),
  ),
  ...suiting(
    'earlyAtLevel4',
    game(
      'first-dictation',
      'Meu primeiro ditado',
      'regularWords',
      spell('LUA MAPA LUVA SOPA RODA DADO BALA MENINA'),
    ),
  ),
];
