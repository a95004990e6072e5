import { dictation, fillGaps } from '../questions/spelling';
import { slots, type AreaSlots } from './slots';

const pre = [
  ...slots(
    'firstVowel',
    'EI03EF09',
    [fillGaps('[A]BACATE', 'E I O U S'), fillGaps('[A]BACAXI', 'E I O U S')],
    [
      fillGaps('[I]LHA', 'A E O U M', 'A ilha fica no meio do mar.'),
      fillGaps('[U]NHA', 'A E I O M', 'Eu cortei a unha do pé.'),
    ],
    [fillGaps('[O]LHO', 'A E I U C'), fillGaps('[O]SSO', 'A E I U C')],
  ),
  ...slots(
    'lastVowel',
    'EI03EF09',
    [fillGaps('FAD[A]', 'E I O U V'), fillGaps('VEL[A]', 'E I O U H')],
    [
      fillGaps('TAT[U]', 'A E I O V', 'O tatu cavou um buraco.'),
      fillGaps('SAC[I]', 'A E O U L', 'O saci pula numa perna só.'),
    ],
  ),
  ...slots(
    'firstConsonant',
    'EI03EF09 EF01LP08',
    [fillGaps('[P]ERA', 'B D M S L'), fillGaps('[P]ENA', 'B D M S L')],
    [fillGaps('[V]ACA', 'F M P L R'), fillGaps('[B]OLO', 'P D V S N')],
    [fillGaps('[M]OTO', 'N P L V G'), fillGaps('[L]ATA', 'J P M F G')],
  ),
];

// These words end in A, so that writing as one speaks (PATU) is not yet held against the child.
const y1 = [
  ...slots(
    'missingLetter',
    'EF01LP08',
    [fillGaps('COR[U]JA', 'A E I O V'), fillGaps('CAM[I]SA', 'A E O U L')],
    [fillGaps('[T]OMATE', 'D F P L B'), fillGaps('[P]IPOCA', 'B D T M F')],
    [fillGaps('LU[V]A', 'F B P Z M'), fillGaps('SO[F]Á', 'V T Z L P')],
  ),
  ...slots(
    'regularWords',
    'EF01LP02',
    [dictation('MALA', 'M>N L>T A>O A>E'), dictation('LATA', 'T>D L>J A>O A>E')],
    [dictation('PENA', 'P>B P>D E>I N>M'), dictation('VELA', 'V>F V>U E>I L>T')],
    [dictation('VACA', 'V>F C>G A>O A>E'), dictation('FADA', 'F>V D>T A>I A>E')],
    [dictation('BANANA', 'B>P B>D N>M A>O'), dictation('SALADA', 'S>Z D>T D>B A>O')],
    [dictation('JANELA', 'J>X N>M E>I L>T'), dictation('CANETA', 'C>G N>M E>I T>D')],
  ),
];

// The spare tiles are those of the slot's own sub-skill, so that a miss points to it.
const y2 = [
  ...slots(
    'voicedPairs',
    'EF02LP03',
    [dictation('fada', 'f>v d>t d>b'), dictation('bota', 'b>p t>d t>f')],
    [
      dictation('batida', 'b>p t>d d>t', 'Ouvi uma batida na porta.'),
      dictation('pitada', 'p>b t>d d>t', 'Coloque uma pitada de sal.'),
    ],
  ),
  ...slots(
    'contextSpelling',
    'EF02LP03',
    [dictation('pote', 'e>i p>b t>d'), dictation('moto', 'o>u m>n t>d')],
    [fillGaps('mos[qu]it[o]', 'qu>c qu>q qu>gu o>u'), fillGaps('bas[qu]et[e]', 'qu>c qu>q qu>gu e>i')],
  ),
  ...slots(
    'complexSpelling',
    'EF02LP04',
    [dictation('perna', 'r>l p>b n>m'), dictation('carta', 'r>l c>g t>d')],
    [
      dictation('fruta', 'r>l f>v t>d', 'Comi uma fruta no lanche.'),
      dictation('prima', 'r>l p>b m>n', 'Minha prima veio brincar.'),
    ],
  ),
  ...slots(
    'nasals',
    'EF02LP05',
    [dictation('manga', 'n>m a>ã g>c'), dictation('pomba', 'm>n o>õ b>d')],
    [dictation('sabão', 'ã>a o>m o>u'), dictation('pavão', 'ã>a o>m o>u')],
  ),
];

const y3 = [
  ...slots(
    'digraphSpelling',
    'EF03LP03',
    [dictation('minhoca', 'nh>n nh>lh c>qu c>g'), dictation('medalha', 'lh>l lh>nh d>t m>n')],
    [
      dictation('chocalho', 'ch>x ch>j lh>l lh>nh', 'O bebê balança o chocalho.'),
      dictation('bichinho', 'ch>x ch>j nh>n nh>lh', 'Achei um bichinho no jardim.'),
    ],
  ),
  ...slots(
    'contextSpelling',
    'EF03LP01',
    [
      dictation('guitarra', 'gu>g rr>r gu>qu', 'Meu tio toca guitarra.'),
      dictation('sorriso', 'rr>r s>ss s>z', 'Ela abriu um sorriso.'),
    ],
    [
      dictation('passado', 'ss>s ss>ç o>u', 'Eu viajei no ano passado.'),
      dictation('foguete', 'gu>g gu>qu e>i', 'O foguete chegou na lua.'),
    ],
  ),
  ...slots(
    'nasals',
    'EF03LP01',
    [dictation('laranja', 'n>m a>ã r>rr'), dictation('pimenta', 'n>m e>ê t>d')],
    [
      dictation('campeão', 'm>n ã>a o>m o>u', 'Meu time foi campeão.'),
      dictation('lampião', 'm>n ã>a o>m o>u', 'O lampião clareia a sala.'),
    ],
  ),
  ...slots(
    'accents',
    'EF03LP04',
    [dictation('sofá', 'á>a á>â á>ã o>ó'), dictation('boné', 'é>e é>ê o>ô o>ó')],
    [dictation('bebê', 'ê>e ê>é b>p'), dictation('robô', 'ô>o ô>ó b>p')],
  ),
];

export const spelling: AreaSlots = { pre, y1, y2, y3 };
