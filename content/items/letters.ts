import {
  findLetter,
  letterOfFirstSound,
  lettersAmongSigns,
  letterValue,
  matchCursive,
  matchLowerCase,
  nameLetter,
  writtenLastSyllable,
} from '../questions/letters';
import { fillGaps } from '../questions/spelling';
import { slots, type AreaSlots } from './slots';

const pre = [
  ...slots(
    'letterOrSymbol',
    'EI03EF09 EF01LP04',
    [lettersAmongSigns('A M | 4 7 estrela flor'), lettersAmongSigns('E B | 2 9 coração sol')],
    [lettersAmongSigns('R F | 3 8 ? %'), lettersAmongSigns('N P | 5 6 ? #')],
  ),
  ...slots(
    'letterNames',
    'EI03EF09 EF01LP10',
    [findLetter('O', 'Q C U A L'), findLetter('A', 'V H E O S')],
    [findLetter('U', 'V O I N P'), findLetter('I', 'L T U E R')],
    [findLetter('B', 'P D R T S'), findLetter('P', 'B R D V M')],
    [findLetter('M', 'N W L F Z'), findLetter('F', 'E T V S N')],
    [nameLetter('I'), nameLetter('U')],
    [nameLetter('T'), nameLetter('D')],
  ),
];

const y1 = [
  ...slots(
    'letterNames',
    'EF01LP10',
    [findLetter('R', 'P B L S F'), findLetter('N', 'M H Z L S')],
    [findLetter('G', 'C Q D O H'), findLetter('J', 'L I U T X')],
  ),
  ...slots(
    'letterSounds',
    'EF01LP07',
    [letterOfFirstSound('mala', 'M', 'N L B A P'), letterOfFirstSound('luva', 'L', 'T V N U J')],
    [letterOfFirstSound('foca', 'F', 'V T C O S'), letterOfFirstSound('vaca', 'V', 'F U C A Z')],
  ),
  ...slots(
    'letterCase',
    'EF01LP11',
    [matchLowerCase('A', 'e o d g v'), matchLowerCase('E', 'a c f o t')],
    [matchLowerCase('N', 'm u h r z'), matchLowerCase('R', 'n p h b k')],
  ),
  ...slots('letterNames', 'EF01LP10', [nameLetter('D'), nameLetter('T')], [nameLetter('H'), nameLetter('Q')]),
];

const y2 = [
  ...slots(
    'letterSounds',
    'EF02LP06 EF01LP07',
    [letterOfFirstSound('vela', 'v', 'f u l z b'), letterOfFirstSound('fogo', 'f', 'v t g s p')],
    [letterOfFirstSound('tomate', 't', 'd f m l p'), letterOfFirstSound('janela', 'j', 'x i n l z')],
  ),
  ...slots(
    'mirrorLetters',
    'EF01LP10 EF01LP11',
    [findLetter('b', 'd p q h g'), findLetter('d', 'b p q t g')],
    [letterOfFirstSound('dado', 'd', 'b p q t g'), letterOfFirstSound('bola', 'b', 'd p q h g')],
    [fillGaps('[b]al[d]e', 'b>p d>q d>t'), fillGaps('[p]an[d]a', 'd>b p>q d>t')],
  ),
  ...slots(
    'cursive',
    'EF02LP07 EF01LP11',
    [matchCursive('print', 'r', 's n v m u'), matchCursive('print', 's', 'r n v a o')],
    [matchCursive('cursive', 'b', 'l f h d k'), matchCursive('cursive', 'f', 'l b h t j')],
    [
      matchCursive('print', 'bela', 'bola bala lata leva bota'),
      matchCursive('print', 'fila', 'fala fita bala bica falo'),
    ],
  ),
];

const y3 = [
  ...slots(
    'cursive',
    'EF01LP11',
    [matchCursive('cursive', 'z', 'g j y s q'), matchCursive('cursive', 'h', 'l b k f n')],
    [
      matchCursive('print', 'ralo', 'rabo sabe selo ramo rolo'),
      matchCursive('print', 'sela', 'sala rala seta sebo sola'),
    ],
  ),
  ...slots(
    'digraphs',
    'EF03LP03',
    [letterOfFirstSound('chinelo', 'ch', 'lh nh j c s'), letterOfFirstSound('chuveiro', 'ch', 'lh nh j c s')],
    [writtenLastSyllable('abelha', 'nha cha la na ca'), writtenLastSyllable('aranha', 'lha cha la na ca')],
  ),
  ...slots(
    'letterValues',
    'EF03LP01',
    [
      letterValue('c', 'sapo', 'cidade doce | cabelo boca escuro copo'),
      letterValue('c', 'sapo', 'cebola macio | cavalo suco escola cubo'),
    ],
    [
      letterValue('g', 'janela', 'gelo mágico | gato foguete agulha guia'),
      letterValue('g', 'janela', 'girafa tigela | gota águia legume guerra'),
    ],
    [
      letterValue('r', 'rua', 'rede carro | pera barata coruja touro'),
      letterValue('r', 'rua', 'rico terra | cara parede girafa muro'),
    ],
    [
      letterValue('s', 'zebra', 'mesa camisa | sapo osso urso salada'),
      letterValue('s', 'zebra', 'rosa casaco | sino massa bolsa sapato'),
    ],
  ),
];

export const letters: AreaSlots = { pre, y1, y2, y3 };
