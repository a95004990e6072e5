import { game, gamesOf } from './game';
import {
  alphabetGap,
  alphabetOrder,
  copyCursive,
  firstLetter,
  lastSyllableInPrint,
  letterSoundsLike,
  namedLetter,
  otherCase,
  otherHand,
  pictureForLetter,
  spelledAloud,
  trace,
  twinLetter,
  wordWithLetter,
} from './rounds/letters';
import { heardSyllable } from './rounds/reading';
import { fillIn } from './rounds/spelling';

const suiting = gamesOf('letters');

const MIRROR = 'O {B} e o {D} sobem. O {P} e o {Q} descem. No {B} e no {P}, a barriga vem depois do traço.';
const THROAT = 'Ponha a mão na garganta e faça o primeiro som. Com {V}, {Z} e {J}, ela treme.';

export const lettersLater = [
  ...suiting(
    'catchUp',
    game(
      'safe-code',
      'A senha do cofre',
      'letterNames',
      namedLetter('N R S D'),
      spelledAloud('GOL MAR REDE TIME'),
    ),
    game(
      'initials',
      'Detetive de iniciais',
      'letterSounds',
      firstLetter('J L N R S', 'rato sino navio lápis jacaré'),
      pictureForLetter('NARIZ SORVETE RELÓGIO'),
    ),
    game(
      'small-print',
      'Minúsculas em ação',
      'letterCase',
      otherCase('T f l j, L i t h, F t j r, G q j p, B d h p'),
      trace('t g f'),
    ),
  ),
  ...suiting(
    'middle',
    game(
      'roll-call',
      'Fila do alfabeto',
      'letterNames',
      alphabetOrder('A B C, D E F, G H I J, L M N O, P Q R S'),
      alphabetGap('T[U]V[W] [J]K[L]M W[X]Y[Z]'),
    ),
    game(
      'shop-signs',
      'Da placa para o livro',
      'letterCase',
      otherCase(
        'PARE pera pane, RUA lua nua, LOJA soja lona, FEIRA beira freira, BANCO barco bando, hotel HOJE HORTA, gelo GALO PELO, saldo CALDO SALTO',
      ),
    ),
    game(
      'small-bingo',
      'Bingo das minúsculas',
      ['letterCase', 'letterNames'],
      namedLetter('n u m h r'),
      pictureForLetter('formiga tomate leão'),
    ),
  ),
  ...suiting(
    'later',
    game(
      'b-or-d',
      'Barriga para que lado?',
      'mirrorLetters',
      trace('b d'),
      firstLetter('b d', 'baleia dente boné dinossauro', MIRROR),
      fillIn('b d', 'lo[b]o ro[d]a', MIRROR),
    ),
    game(
      'mirror-room',
      'Sala dos espelhos',
      'mirrorLetters',
      trace('p q'),
      twinLetter('p q b d, q g p d'),
      wordWithLetter('q queijo peixe dente, p sapo cabo lado, d rede sobe sopa, b tubo tudo tipo'),
    ),
    game(
      'cursive-letters',
      'Letras de mão dada',
      'cursive',
      otherHand('print', 'a o d e, e l c i, m n u w, l e b t, v u r n, t l f d, p q j n, g q j y'),
    ),
    game(
      'cursive-loops',
      'Laços e voltas',
      'cursive',
      otherHand('cursive', 'o a c e, n m u v, d a b t, j g y i, r s n v, s r o a, k h l b, q g p a'),
    ),
    game(
      'buzz-or-hiss',
      'Treme ou não treme?',
      'letterSounds',
      firstLetter('f v s z', 'foguete vassoura sofá folha vulcão', THROAT),
      firstLetter('j x z', 'xícara joaninha jacaré', THROAT),
    ),
    game(
      'h-team',
      'A turma do H',
      'digraphs',
      heardSyllable('cha lha nha la na'),
      firstLetter(
        'ch lh nh j',
        'chapéu chave chocolate',
        'O som de pedir silêncio se escreve com duas letras, como em chuva.',
      ),
    ),
  ),
  ...suiting(
    'laterFromLevel2',
    game(
      'grandmas-notebook',
      'O caderno da vovó',
      'cursive',
      otherHand(
        'print',
        'doce dona dose, ovo avó uva, leite lente noite, sal sol sul, mel meu mal, forno fundo torno, massa mesa missa, fubá fuga tuba',
      ),
    ),
    game(
      'mirror-words',
      'Quatro letras trapaceiras',
      'mirrorLetters',
      fillIn('b d p q', 'ca[d]eira es[p]ada a[b]elha ra[q]uete ce[b]ola lâm[p]ada es[q]uilo pe[d]ra', MIRROR),
    ),
    game(
      'h-endings',
      'Duas letras, um som',
      'digraphs',
      lastSyllableInPrint(
        'folha la nha cha, galinha na lha cha, concha ca nha lha, milho lo nho cho, ninho no lho cho, flecha ca lha ja, vela lha nha na, banana nha lha ma',
      ),
    ),
    game(
      'two-faced-c',
      'As duas vozes do C',
      'letterValues',
      letterSoundsLike(
        'c',
        'sino',
        'cenoura cisne cama cobra, cereja cesta casa coruja, alface cinema faca caneta, cedo vacina vaca colher',
      ),
      letterSoundsLike(
        'c',
        'queijo',
        'cama coroa cesta cinema, foca cobra alface cedo, camelo escudo cereja vacina, pipoca caixa cenoura cisne',
      ),
    ),
  ),
  ...suiting(
    'laterFromLevel3',
    game(
      'secret-letter',
      'Decifre a carta',
      'cursive',
      copyCursive('rua neve urso livro verde festa zebra brisa'),
    ),
  ),
  ...suiting(
    'laterAtLevel4',
    game(
      'dictionary',
      'Ordem de dicionário',
      'letterNames',
      alphabetOrder(
        'anel bola casa, dado faca gelo, lua mala neve, rato sapo urso, bala bico bota, pato pena pulo, mapa mel milho, fada flor fruta',
      ),
    ),
  ),
  ...suiting(
    'thirdYear',
    game(
      'two-faced-g',
      'G de gato, G de gente',
      'letterValues',
      letterSoundsLike(
        'g',
        'jacaré',
        'gema girassol galo fogo, gente relógio manga gorila, página gelado formiga figo, gibi geleia morcego galinha',
      ),
      letterSoundsLike(
        'g',
        'gato',
        'fogo manga gema gibi, figo preguiça gente página, galo caranguejo gelado relógio, gorila formiga girassol geleia',
      ),
    ),
    game(
      'strong-r',
      'R forte, R fraco',
      'letterValues',
      letterSoundsLike(
        'r',
        'rato',
        'roda burro coroa nariz, robô serrote aranha cadeira, raio cachorro orelha morango, rosa barraca cenoura peru, raposa arroz tesoura sereia, relógio corrente jacaré pirulito, raquete terra cereja gorila, régua guerra laranja tubarão',
      ),
    ),
    game(
      'disguised-s',
      'O disfarce do S',
      'letterValues',
      letterSoundsLike(
        's',
        'zebra',
        'casa raposa sol suco, tesoura blusa sopa pêssego, asa presente sofá vassoura, princesa parafuso sabão girassol, vaso blusa sereia dinossauro, música casa bússola sal, raposa vaso sorvete pêssego, asa tesoura girassol sanfona',
      ),
    ),
  ),
];
