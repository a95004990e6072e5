/**
 * One character per sound of a broad Brazilian pronunciation, with no regional detail.
 * Vowels a ɛ e i ɔ o u ã ẽ ĩ õ ũ; glides j w; consonants p b t d k g f v s z ʃ ʒ m n ɲ l ʎ,
 * R (rato), ɾ (pera) and r (porta, which varies by region).
 */
export type Sound = string;

export const isVowel = (sound: Sound) => 'aɛeiɔouãẽĩõũ'.includes(sound);

const VOWELS = 'aeiouáéíóúâêôãõèò';
const SYLLABLE = new RegExp(`^([gq][uü](?=[${VOWELS}])|[^${VOWELS}]*)([${VOWELS}]+)([^${VOWELS}]*)$`);
const FRONT_VOWEL = /^[eiéíêè]/;

const ORAL: Record<string, Sound> = {
  á: 'a',
  â: 'ã',
  é: 'ɛ',
  è: 'ɛ',
  ê: 'e',
  í: 'i',
  ó: 'ɔ',
  ò: 'ɔ',
  ô: 'o',
  ú: 'u',
};
const NASAL: Record<string, Sound> = { a: 'ã', ɛ: 'ẽ', e: 'ẽ', i: 'ĩ', ɔ: 'õ', o: 'õ', u: 'ũ' };
const FIXED_ONSETS: Record<string, string> = {
  ch: 'ʃ',
  lh: 'ʎ',
  nh: 'ɲ',
  ç: 's',
  j: 'ʒ',
  h: '',
  gü: 'gw',
  qü: 'kw',
};
const CODAS: Record<string, string> = { l: 'w', z: 's', c: 'k', m: '', n: '' };

export function partsOf(syllable: string) {
  const [, onset = '', nucleus, coda = ''] = SYLLABLE.exec(syllable) ?? [];
  if (!nucleus) throw new Error(`"${syllable}" is not one syllable.`);
  return { onset, nucleus, coda };
}

function onsetSounds(syllable: string, previous: string | undefined, soundOfX = 'ʃ'): string {
  const { onset, nucleus } = partsOf(syllable);
  const isFront = FRONT_VOWEL.test(nucleus);
  const followsVowel = previous !== undefined && !partsOf(previous).coda;
  const byContext: Record<string, string> = {
    c: isFront ? 's' : 'k',
    g: isFront ? 'ʒ' : 'g',
    qu: isFront ? 'k' : 'kw',
    gu: isFront ? 'g' : 'gw',
    r: followsVowel ? 'ɾ' : 'R',
    s: followsVowel ? 'z' : 's',
    x: soundOfX,
  };
  return FIXED_ONSETS[onset] ?? byContext[onset] ?? onset.replace('c', 'k').replace('r', 'ɾ');
}

function nucleusSounds(syllable: string, next: string | undefined, isStressed: boolean): string {
  const { nucleus, coda } = partsOf(syllable);
  const [, rising = '', letter = '', falling = ''] = /^([iu](?=[^iu]))?(.)(.?)/.exec(nucleus) ?? [];
  const glide = (written: string) => written.replace(/[ie]/, 'j').replace(/[uo]/, 'w');
  const isWeakEnding = next === undefined && !isStressed;
  if (isWeakEnding && letter + coda === 'am') return `${glide(rising)}ãw`;

  let vowel = ORAL[letter] ?? letter;
  const isNasalisedByNext = vowel === 'a' && isStressed && !falling && !coda && /^[mn]/.test(next ?? '');
  if (/^[mn]/.test(coda) || isNasalisedByNext) vowel = NASAL[vowel] ?? vowel;
  else if (isWeakEnding && !falling && /^s?$/.test(coda)) vowel = vowel.replace('e', 'i').replace('o', 'u');
  return glide(rising) + vowel + glide(falling);
}

function codaSounds(syllable: string, next = '', soundOfX = 's'): string {
  const { coda } = partsOf(syllable);
  if (/^(rr|ss|sç|[sx]c[eiéíêè])/.test(coda + next) && coda) return '';
  return [...coda].map((letter) => (letter === 'x' ? soundOfX : (CODAS[letter] ?? letter))).join('');
}

/** The sounds of each syllable, from lower-case syllables with the notation's marks. */
export function soundsOfSyllables(syllables: string[], stress: number, soundOfX?: string): Sound[][] {
  return syllables.map((syllable, index) => [
    ...onsetSounds(syllable, syllables[index - 1], soundOfX),
    ...nucleusSounds(syllable, syllables[index + 1], index === stress),
    ...codaSounds(syllable, syllables[index + 1], soundOfX),
  ]);
}
