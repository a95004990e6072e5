import { game, gamesOf } from './game';
import { LETTER_RULES } from './rounds/letters';
import { fillIn, fillSyllable, spell } from './rounds/spelling';

const suiting = gamesOf('spelling');

const throat = (voiced: string, voiceless: string) =>
  `Fale com a mão na garganta. No {${voiced}} ela treme, e no {${voiceless}} não.`;
const WEAK_ENDING =
  'No fim da palavra, o som fraco de {I} se escreve com {E}, e o de {U}, com {O}. O final é forte ou fraco?';
const WITH_H = 'Compare com palavras que você conhece: chuva tem {CH}, palha tem {LH} e banho tem {NH}.';
const ACCENT =
  'O acento vai na sílaba forte. Agudo para som aberto, como em avó. Circunflexo para som fechado, como em avô.';
const TILDE = 'O til mostra que a vogal sai pelo nariz. No fim da palavra, com força, é como em mão e lã.';

export const spellingLater = [
  ...suiting(
    'catchUp',
    game(
      'broken-keyboard',
      'Teclado quebrado',
      'missingLetter',
      fillIn('L M N P T', 'MO[T]O BO[L]A CA[M]A SI[N]O MA[P]A JA[N]ELA TO[M]ATE SA[P]ATO'),
    ),
    game(
      'missing-piece',
      'A peça do meio',
      'missingLetter',
      fillSyllable(
        'CA[NE]TA ME NA, PI[PO]CA BO PA, CO[ME]TA NE MA, TI[JO]LO JA LO, SA[LA]DA LE NA, ME[NI]NO MI NU, CA[VA]LO FA VO, PE[PI]NO BI PU',
      ),
    ),
    game('typist', 'Letra por letra', 'regularWords', spell('DADO RATO LUPA SINO LOBO FOGO SUCO NAVIO')),
  ),
  ...suiting(
    'middle',
    game(
      'p-or-b',
      'Pingue-pongue do P e do B',
      ['voicedPairs', 'missingLetter'],
      fillIn('P B', '[P]ORTA [B]ALEIA SA[P]O LO[B]O CE[B]OLA RA[P]OSA', throat('B', 'P')),
      spell('PIPOCA CABANA'),
    ),
    game(
      'f-or-v',
      'Faca ou vaca?',
      ['voicedPairs', 'missingLetter'],
      fillIn('F V', '[F]OCA [V]ESTIDO CA[V]ALO GIRA[F]A NA[V]IO TELE[F]ONE', throat('V', 'F')),
      spell('FACA JAVALI'),
    ),
    game(
      'long-dictation',
      'Ditado de fôlego',
      'regularWords',
      spell('MACACO SAPATO TOMATE CORUJA COMETA TIJOLO ABACATE PIRULITO'),
    ),
  ),
  ...suiting(
    'later',
    game(
      't-or-d',
      'Cabo de guerra: T e D',
      'voicedPairs',
      fillIn('t d', '[t]ambor [d]ente ro[d]a cane[t]a bal[d]e mar[t]elo', throat('D', 'T')),
      spell('dedo batata'),
    ),
    game(
      'c-or-qu',
      'C ou QU?',
      'contextSpelling',
      fillIn(
        'c qu',
        '[qu]eijo [c]avalo es[qu]ilo [c]oruja ra[qu]ete es[c]udo co[qu]eiro pipo[c]a',
        'Olhe a vogal que vem depois. Antes de {E} ou {I}, esse som se escreve com {QU}.',
      ),
    ),
    game(
      'tricky-endings',
      'O final que engana',
      'contextSpelling',
      fillIn('e i', 'dent[e] tomat[e] peix[e] javal[i]', WEAK_ENDING),
      fillIn('o u', 'sapat[o] cangur[u] livr[o] per[u]', WEAK_ENDING),
    ),
    game(
      'where-is-r',
      'Onde entra o R?',
      'complexSpelling',
      fillSyllable(
        '[pra]to par pa, [por]ta pro po, [bar]co bra ba, co[bra] bar ba, [for]miga fro fo, [gri]lo gir gi',
      ),
      spell('pedra trevo'),
    ),
    game(
      'm-or-n',
      'M antes de P e B',
      'nasals',
      fillIn(
        'm n',
        'ta[m]bor de[n]te bo[m]beiro pa[n]da lâ[m]pada mora[n]go co[m]putador po[n]te',
        'Olhe a letra depois do espaço. Antes de {P} e {B}, use {M}. Antes das outras, {N}.',
      ),
    ),
    game(
      'h-partners',
      'CH, LH ou NH?',
      'digraphSpelling',
      fillIn(
        'ch lh nh',
        '[ch]ave abe[lh]a ara[nh]a mo[ch]ila coe[lh]o gali[nh]a pa[lh]aço di[nh]eiro',
        WITH_H,
      ),
    ),
  ),
  ...suiting(
    'laterFromLevel2',
    game(
      'tilde',
      'A onda do til',
      'nasals',
      fillIn('ã a an', 'maç[ã] mal[a] b[an]deira', TILDE),
      fillIn('ão am au', 'le[ão] avi[ão] sab[ão]', TILDE),
      spell('melão dragão', TILDE),
    ),
    game(
      'l-or-r',
      'Placa ou prato?',
      'complexSpelling',
      fillIn(
        'l r',
        'p[l]aca b[r]uxa f[l]auta bicic[l]eta est[r]ela b[l]usa',
        'No {L}, a língua fica parada no céu da boca. No {R}, ela só dá uma batidinha.',
      ),
      spell('globo planeta'),
    ),
    game(
      'c-or-g',
      'Cola ou gola?',
      'voicedPairs',
      fillIn('c g', '[g]alo [c]amelo formi[g]a ma[c]aco [g]orila es[c]ada', throat('G', 'C')),
      spell('gota cogumelo'),
    ),
    game(
      'double-r',
      'Um R ou dois?',
      'contextSpelling',
      fillIn('r rr', 'ca[rr]o ba[r]ata [r]ato cacho[rr]o co[r]oa se[rr]ote', LETTER_RULES.r),
      spell('barraca girafa', LETTER_RULES.r),
    ),
  ),
  ...suiting(
    'laterFromLevel3',
    game(
      'h-dictation',
      'Ditado das duplas',
      ['digraphSpelling', 'complexSpelling'],
      spell('folha ninho chuva flecha espelho chinelo montanha machado', WITH_H),
    ),
  ),
  ...suiting(
    'laterAtLevel4',
    game(
      'spelling-final',
      'Final do campeonato de ditado',
      ['complexSpelling', 'nasals'],
      spell('estrela fantasma trompete frango corrente esponja lagarto presente'),
    ),
  ),
  ...suiting(
    'thirdYear',
    game(
      'double-s',
      'Um S ou dois?',
      'contextSpelling',
      fillIn('s ss', 'o[ss]o ca[s]a [s]orvete gira[ss]ol te[s]oura dino[ss]auro', LETTER_RULES.s),
      spell('raposa pêssego', LETTER_RULES.s),
    ),
    game(
      'g-or-gu',
      'G ou GU?',
      'contextSpelling',
      fillIn(
        'g gu',
        'fo[gu]ete [g]alinha pre[gu]iça morce[g]o caran[gu]ejo [g]elo mantei[g]a [g]irafa',
        'Antes de {E} ou {I}, o {G} precisa do {U} para soar como em gato.',
      ),
    ),
    game(
      'accents',
      'Agudo ou circunflexo?',
      'accents',
      fillIn('e é ê', 'jacar[é] p[é] t[ê]nis chav[e]', ACCENT),
      fillIn('o ó ô', 'vov[ó] vov[ô] n[ó] ioi[ô]', ACCENT),
    ),
  ),
];
