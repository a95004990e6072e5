import type { SpellingMistakeKind } from '../../types/question.types';
import type { Grapheme } from './graphemes';

/** Where in the target word a rule holds. */
interface Context {
  before?: RegExp;
  after?: RegExp;
  unstressed?: true;
}

/** Letters carry no accents here, and `|` parts alternatives. */
type Row = [target: string, written: string, context?: Context];

const START = { before: /^$/ };
const END = { after: /^$/ };
const UNSTRESSED = { unstressed: true } as const;
const OPENS_SYLLABLE = { after: /^[aeiou]/ };
const CLOSES_SYLLABLE = { before: /[aeiou]$/, after: /^(?![aeiou])/ };
const BETWEEN_VOWELS = { before: /[aeiou]$/, after: /^[aeiou]/ };
/** After any other letter, or first in the word, X sounds only like CH. */
const X_OF_MANY_SOUNDS = { before: /([aeo]|[ao]u)$/, after: /^[aeiou]/ };
const SOFT = { after: /^[ei]/ };
const HARD = { after: /^(?![ei])/ };

function eitherWay(...pairs: [string, string][]): Row[] {
  return pairs.flatMap(([one, other]): Row[] => [
    [one, other],
    [other, one],
  ]);
}

/** The first row that fits a change names it. */
const ROWS: [SpellingMistakeKind, Row[]][] = [
  [
    'amAo',
    [
      ['am', 'ao', END], // falarão
      ['ao', 'am|an', { after: /^s?$/ }], // aviam
    ],
  ],
  [
    'multipleSpellings',
    [
      ['s|z', 's|z', BETWEEN_VOWELS], // caza, asul
      ['x', 's|z|ss|c|ç|sc|sç|xc', X_OF_MANY_SOUNDS], // ezame, prósimo
      ['s|z', 'x', { before: /^h?e$/ }], // excola
      ['s|z|x', 's|z|x|ss|c|ç', CLOSES_SYLLABLE], // felis, esplicar
      ['s', 'z', { before: /tran$/ }], // trânzito
      ['z', 's', { before: /[lnr]$/ }], // cinsa
      ['s|ss|ç|sç', 's|ss|c|ç|sç'], // pásaro
      ['s|ss|c|sc|xc', 's|ss|c|ç|sc|sç|xc', SOFT], // sebola, nacer
      ['c', 'q|qu|k', HARD], // kasa
      ['q|qu|k', 'c|q|qu|k'], // qeijo, cuando
      ['g', 'j|gu'], // jelo
      ['j|gu', 'g'], // tigolo, gerra
      ['x|ch', 'x|ch|sh'], // xuva
      ['x', 'cs|ks|qs|cc|cç'], // tácsi
      ['r|rr', 'r|rr'], // cachoro
      ['m|n', 'm|n', CLOSES_SYLLABLE], // tenpo
      ['h', '', START], // oje
      ['', 'h', { ...START, ...OPENS_SYLLABLE }], // hontem
      ...eitherWay(['i', 'y'], ['u|v', 'w']),
    ],
  ],
  [
    'speechBased',
    [
      ['e', 'i', UNSTRESSED], // leiti
      ['o', 'u', UNSTRESSED], // gatu
      ['l', 'u|r', CLOSES_SYLLABLE], // papeu, arto
      ['l', '', { ...CLOSES_SYLLABLE, before: /[ou]$/ }], // azu
      ['l', 'r', { before: /[bcfgpt]$/ }], // bicicreta
      ['ei', 'e', { after: /^([rxjg]|ch)/ }], // pexe
      ['ai', 'a', { after: /^x/ }], // caxa
      ['ou', 'o'], // ropa, falô
      ['r', '', { before: /[aeiou]$/, ...END }], // comê
      ['s', '', { before: /.mo$/, ...END }], // vamo
      ['d', '', { before: /[aei]n$/, after: /^o$/ }], // falano
      ['b', '', { before: /am$/, after: /^em$/ }], // tamém
      ['es', '', { ...START, after: /^t(a|ou|ao|av.+|amos|iv.+)$/ }], // tava
      ['a|e|o', '', { before: /[aeiou].*[bcfpt]$/, after: /^r[ao]s?$/, ...UNSTRESSED }], // xícra
      ['a', '', { before: /^p$/, after: /^ra$/ }], // pra
      ['em', 'e|i', { ...END, ...UNSTRESSED }], // homi
      ['am', 'o|u|um|om|on', END], // falaro
      ['ao', 'au|aum|aun|um', END], // naum
      ['ae', 'aim|ain'], // maim
      ['lh', 'li|i'], // palia, muié
      ['lh', 'l', { after: /^[ei]/ }], // muler
      ['li|le', 'lh', OPENS_SYLLABLE], // familha
      ['nh', 'ni'], // minioca
      ['ni', 'nh', OPENS_SYLLABLE], // Antonho
      ['nh', '', { before: /i$/ }], // mia
      ['nho', 'm|n', { before: /i$/, ...END }], // passarim
      ['', 'i', { before: /[aeou]$/, after: /^[sz]$/ }], // nóis
      ['', 'i', { before: /e$/, after: /^([mn](?![aeiouh])|[ao])/ }], // tambeim
      ['', 'u', { before: /o$/, after: /^a/ }], // boua
      ['', 'i|e', { before: /[bcdfgpt]$/, after: /^[cçjmnstv]/ }], // pineu
      ['', 'n|m', { before: /mui$/ }], // muinto
    ],
  ],
  [
    'overcorrection',
    [
      ['i', 'e', UNSTRESSED], // cenema
      ['u', 'o', UNSTRESSED], // fugio
      ['i', 'e', END], // abacaxe
      ['u', 'o', END], // urubo
      ['u|o', 'l', { ...CLOSES_SYLLABLE, ...UNSTRESSED }], // chapel
      ['l', 'o', CLOSES_SYLLABLE], // papeo
      ['r', 'l', { before: /[aeiou]$/, after: /^[^aeiou]/ }], // galfo
      ['i', 'lh', BETWEEN_VOWELS], // melha
      ['', 'i', { before: /[ae]$/, after: /^([rxj]|ch)[aeiou]/ }], // bandeija
      ['', 'u', { before: /o$/, after: /^[^aeiou]+[aeiou]/ }], // professoura
    ],
  ],
  [
    'voicing',
    [
      ...eitherWay(['p', 'b'], ['t', 'd'], ['f', 'v'], ['x|ch', 'j'], ['s|ss|ç', 'z'], ['q|qu', 'g|gu']),
      ['c', 'g|gu', HARD],
      ['g', 'c|k', HARD],
      ['gu', 'c|k'],
      ['c|z', 'c|z', SOFT],
      ['g', 'x|ch', SOFT],
      ['x|ch', 'g', SOFT],
    ],
  ],
  [
    'similarLetters',
    [
      ['b|d|p|q', 'b|d|p|q'],
      ['qu', 'p|pu'],
      ['ch|lh|nh', 'ch|lh|nh|mh'],
      ...eitherWay(['m', 'n|w'], ['n', 'u'], ['ch', 'cl|cn'], ['nh', 'nl'], ['lh', 'ln']),
    ],
  ],
  [
    'segmentation',
    [
      ...eitherWay([' r|-r|r r', 'rr']), // derrepente
      ...eitherWay([' s|-s|s s', 'ss']), // gira sol
      ...eitherWay(['m ', 'n'], ['m m', 'm']), // encima, com migo
    ],
  ],
  [
    'omission',
    [
      ['ch', 'c|h'],
      ['lh', 'l|h'],
      ['nh', 'n|h'],
    ],
  ],
  [
    'addition',
    [
      ['c', 'ch'],
      ['l', 'lh'],
      ['n', 'nh'],
    ],
  ],
];

const RULES = new Map<string, (Context & { kind: SpellingMistakeKind })[]>();
for (const [kind, rows] of ROWS) {
  for (const [targets, writings, context] of rows) {
    const changes = targets
      .split('|')
      .flatMap((target) => writings.split('|').map((text) => `${target}>${text}`));
    for (const change of changes) RULES.set(change, [...(RULES.get(change) ?? []), { kind, ...context }]);
  }
}

export function kindByRule(target: Grapheme, written: string): SpellingMistakeKind | undefined {
  return RULES.get(`${target.plain}>${written}`)?.find(
    ({ before, after, unstressed }) =>
      (before?.test(target.before) ?? true) &&
      (after?.test(target.after) ?? true) &&
      !(unstressed && target.stressed),
  )?.kind;
}
