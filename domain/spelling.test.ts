import fc from 'fast-check';

import { classifySpelling } from './spelling';

const kindsOf = (written, target) => classifySpelling(written, target).map(({ kind }) => kind);

/** `written>target`, each with mistakes of that kind alone. Model-labelled. */
const EXAMPLES = {
  multipleSpellings: `caza>casa, asul>azul, ezame>exame, sebola>cebola, pásaro>pássaro, cabesa>cabeça, nacer>nascer,
    felis>feliz, esplicar>explicar, prósimo>próximo, xuva>chuva, peiche>peixe, jelo>gelo, tigolo>tijolo, gerra>guerra,
    qeijo>queijo, cuando>quando, kaza>casa, cachoro>cachorro, rrato>rato, tenpo>tempo, camto>canto, maçan>maçã,
    cãpo>campo, oje>hoje, hontem>ontem, palhaco>palhaço, tácsi>táxi, cassa>casa, eselente>excelente`,
  speechBased: `leiti>leite, gatu>gato, mininu>menino, pexe>peixe, caxa>caixa, ropa>roupa, falô>falou, papeu>papel,
    sou>sol, comê>comer, brinca>brincar, falano>falando, nóis>nós, treis>três, pineu>pneu, bicicreta>bicicleta, paliaço>palhaço,
    muinto>muito, homi>homem, falaru>falaram, tava>estava, xícra>xícara, mãi>mãe, qui>que, famílha>família, azu>azul`,
  omission: `pato>prato, pota>porta, mudo>mundo, boboleta>borboleta, bnc>boneca, calo>cavalo, galina>galinha,
    cuva>chuva, ecola>escola, elefate>elefante, lete>leite, bol>bola`,
  addition: `estatava>estava, boola>bola, parato>prato, manchucar>machucar, bolha>bola, casaa>casa, frorte>forte`,
  inversion: `parto>prato, pober>pobre, secola>escola, largato>lagarto, vrido>vidro, galihna>galinha, calova>cavalo,
    los>sol, preto>perto`,
  voicing: `faca>vaca, pola>bola, tado>dado, cato>gato, chanela>janela, zapo>sapo, gueijo>queijo, xelo>gelo,
    doze>doce, sebra>zebra, cafalo>cavalo, padada>batata, f>v`,
  similarLetters: `dola>bola, bado>dado, nacaco>macaco, bamana>banana, galilha>galinha, timha>tinha, qato>pato,
    caclorro>cachorro, coenho>coelho`,
  segmentation: `derepente>de repente, derrepente>de repente, em bora>embora, ogato>o gato, na quele>naquele,
    ossapos>os sapos, guarda chuva>guarda-chuva, eraumavez>era uma vez, a migo>amigo, com migo>comigo`,
  amAo: `falarão>falaram, aviam>avião, comerao>comeram, pam>pão, entam>então, forão>foram`,
  overcorrection: `cenema>cinema, fugio>fugiu, chapel>chapéu, cail>caiu, abacaxe>abacaxi, pegol>pegou, bandeija>bandeja, professoura>professora,
    pae>pai, boraco>buraco, navil>navio, galfo>garfo`,
  accent: `cafe>café, arvore>árvore, maça>maçã, vovó>vovô, bóla>bola, aviao>avião, voce>você`,
  other: `bula>bola, cavaro>cavalo, xyz>bola, mesa>bola, casa>vaca, elefante>sol, aeiou>cachorro, b>borboleta`,
};

describe.each(Object.entries(EXAMPLES))('%s', (kind, examples) => {
  test.each(examples.split(/,\s+/).map((pair) => pair.split('>')))('%s for %s', (written, target) => {
    expect([...new Set(kindsOf(written, target))]).toEqual([kind]);
  });
});

test('names the graphemes of each mistake, from left to right', () => {
  expect(classifySpelling('caxoru', 'cachorro')).toEqual([
    { kind: 'multipleSpellings', expected: 'CH', written: 'X' },
    { kind: 'multipleSpellings', expected: 'RR', written: 'R' },
    { kind: 'speechBased', expected: 'O', written: 'U' },
  ]);
});

test('a whole syllable left out is one mistake, and each missing space is its own', () => {
  expect(kindsOf('borleta', 'borboleta')).toEqual(['omission']);
  expect(kindsOf('viuogato', 'viu o gato')).toEqual(['segmentation', 'segmentation']);
});

test('letter case, Unicode form, spacing and punctuation are not mistakes', () => {
  expect(classifySpelling('  a  MAÇÃ\u00a0caiu '.normalize('NFD'), 'A maçã caiu!')).toEqual([]);
});

test.each(['', '   ', '🙂', '1234', 'prtsk', 'x'.repeat(100_000)])(
  'an unrelated string is one "other" (%#)',
  (written) => {
    expect(kindsOf(written, 'janela')).toEqual(['other']);
  },
);

test('refuses a target that is no short phrase', () => {
  expect(() => classifySpelling('a', 'bola '.repeat(100))).toThrow(/at most 200/);
});

test('any two different spellings give a mistake, the same in any case and form', () => {
  const word = fc.string({ unit: fc.constantFrom(...'aãbcçdeéghilmnoqrsuxz'), minLength: 1, maxLength: 9 });
  fc.assert(
    fc.property(word, word, (written, target) => {
      const mistakes = classifySpelling(written, target);
      expect(mistakes.length === 0).toBe(written === target);
      expect(classifySpelling(written.toUpperCase().normalize('NFD'), target)).toEqual(mistakes);
    }),
    { seed: 4, numRuns: 500 },
  );
});
