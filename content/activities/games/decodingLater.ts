import { game, gamesOf } from './game';
import { LETTER_RULES } from './rounds/letters';
import {
  heardSyllable,
  madeUpWord,
  nameOfPicture,
  openingSyllable,
  orderSyllables,
  pictureOfWord,
  riddle,
  wordThatFits,
} from './rounds/reading';

const suiting = gamesOf('decoding');

export const decodingLater = [
  ...suiting(
    'catchUp',
    game(
      'syllable-target',
      'Sílaba no alvo',
      'simpleSyllables',
      heardSyllable('FA VA FI VI'),
      openingSyllable('FOGUETE VO FA GO, TESOURA DE TA SO, NARIZ MA NI RA, DINOSSAURO TI DO BI'),
    ),
    game(
      'short-messages',
      'Mensagens curtas',
      'simpleWords',
      pictureOfWord('MOTO DADO FOGO BOLA LUVA SINO RATO VELA'),
    ),
    game(
      'assembly-line',
      'Linha de montagem',
      ['simpleWords', 'simpleSyllables'],
      orderSyllables('GELO RATO FACA CEBOLA CAVALO TOMATE PIPOCA MACACO'),
    ),
  ),
  ...suiting(
    'middle',
    game(
      'near-twins',
      'Quase iguais',
      'simpleWords',
      nameOfPicture(
        'GATO GALO GADO RATO, VELA VILA VALA TELA, DADO DEDO DONO LADO, CAMA CAPA CANA LAMA, SAPO SACO SOPA PAPO, PERA PENA PIRA FERA, FOCA FACA FOFA TOCA, CANETA CANECA CANELA CARETA',
      ),
    ),
    game(
      'monster-names',
      'Chamada dos monstrinhos',
      'pseudowords',
      madeUpWord(
        'BUVO BAVO BUFO, LEPO LIPO LEBO, ZUTA ZUDA ZATU, NIBA MIBA NIDA, TEFO DEFO TEVO, JOMA JONA JUMA, VADUPO VATUPO FADUPO, MOLIFA MOFILA NOLIFA',
      ),
    ),
    game(
      'long-trail',
      'Trilha das palavras compridas',
      'simpleWords',
      pictureOfWord('CORUJA CAMELO BARATA JACARÉ'),
      orderSyllables('ABACATE PIRULITO TELEFONE COGUMELO'),
    ),
  ),
  ...suiting(
    'later',
    game(
      'r-in-the-middle',
      'O R intrometido',
      'complexSyllables',
      heardSyllable('pra par pa tra'),
      nameOfPicture('trem tem ter, livro litro livre, zebra sobra zero, trator tutor tratar'),
    ),
    game(
      'closed-syllables',
      'Uma letra a mais no fim',
      'complexSyllables',
      nameOfPicture('urso uso russo, balde bode bale, calça caça casca, bolsa bola bossa'),
      orderSyllables('martelo castelo sorvete escada'),
    ),
    game(
      'l-slide',
      'Escorregador do L',
      'complexSyllables',
      heardSyllable('pla pal fla fal'),
      wordThatFits(
        'A [flor] nasceu. | for foi',
        'Leia a [placa]. | paca palma',
        'Tenho um [plano]. | pano piano',
        'O dia está [claro]. | calo carro',
      ),
    ),
    game(
      'nose-words',
      'Lendo pelo nariz',
      'complexSyllables',
      wordThatFits(
        'O rio passa sob a [ponte]. | pote pode',
        'Chupei uma [manga]. | maga mago',
        'O [vento] soprou. | veto vendo',
        'O [mundo] é redondo. | mudo mando',
      ),
      pictureOfWord(
        'dente tambor pimenta elefante',
        'Com {M} ou {N} no fim da sílaba, a vogal sai pelo nariz. Leia de novo.',
      ),
    ),
    game(
      'h-changes-all',
      'O H muda tudo',
      ['complexSyllables', 'contextReading'],
      nameOfPicture('folha falha fofa, milho mimo ninho, chave cave chove, olho óleo ovo'),
      wordThatFits(
        'A [bolha] de sabão subiu. | bola bota',
        'Tive um [sonho] com fadas. | sono sino',
        'Acendi a [vela]. | velha venha',
        'O [bicho] fugiu. | bico bilhete',
      ),
    ),
    game(
      'planets',
      'Planetas desconhecidos',
      'pseudowords',
      madeUpWord(
        'trubo turbo tubro, plonca ponca pronca, zurpo zupro zupo, grefo gerfo glefo, dasmo damo dramo, blito bilto brito, fronel fornel flonel, cruspa cuspa curspa',
      ),
    ),
  ),
  ...suiting(
    'laterFromLevel2',
    game(
      'heavy-load',
      'Carga pesada',
      'complexSyllables',
      orderSyllables('estrela presente fantasma borboleta bicicleta tartaruga golfinho chocolate'),
    ),
    game(
      'who-am-i',
      'Quem sou eu?',
      'sentenceAloud',
      riddle(
        'Tenho asas e faço mel. | abelha aranha borboleta',
        'Abro e fecho a porta. | chave janela escada',
        'Brilho no céu de dia. | sol lua vela',
        'Ando sobre trilhos. | trem carro moto',
        'Corto papel e pano. | tesoura caneta livro',
        'Tenho tromba comprida. | elefante girafa cobra',
        'Protejo a sua mão. | luva meia boné',
        'Sou frio e viro água. | gelo fogo pedra',
      ),
    ),
    game(
      'r-or-rr',
      'Caro ou carro?',
      'contextReading',
      wordThatFits(
        'O tênis custa [caro]. | carro coro',
        'O gato subiu no [muro]. | murro mudo',
        'Eu [corro] depressa. | coro couro',
        'Vovó me faz [carinho]. | carrinho caminho',
        'A [aranha] fez a teia. | arranha arranca',
        'Apaguei o meu [erro]. | era aro',
      ),
      pictureOfWord('cachorro coroa', LETTER_RULES.r),
    ),
    game(
      'spells',
      'Palavras mágicas',
      'pseudowords',
      madeUpWord(
        'flompata flopata frompata, zimbralo zibralo zimbalo, trancufo tracufo tancufo, plinchado plincado pinchado, borlinfa brolinfa borlifa, escrunfo escunfo escrufo, dralhim dalhim dralim, nhampreco nampreco nhamperco',
      ),
    ),
  ),
  ...suiting(
    'laterFromLevel3',
    game(
      'tongue-twisters',
      'Trava-línguas',
      ['sentenceAloud', 'complexSyllables'],
      wordThatFits(
        'Três [tratores] trazem trigo. | tratados tremores',
        'A bruxa Bruna [brinca] na brisa. | brinco branca',
        'Pedro prega o [prego] preto. | perigo prazo',
        'Chico [achou] a chave no chão. | alho acho',
        'O grilo [grita] na grama grossa. | gruta gripe',
        'Flávia toca [flauta] na floresta. | falta fralda',
        'A velha ovelha [molha] a orelha. | mola milho',
        'Cris [cria] cabras e cobras. | crina cai',
      ),
    ),
  ),
  ...suiting(
    'laterAtLevel4',
    game(
      'announcer',
      'Locutor de rádio',
      'sentenceAloud',
      riddle(
        'Atenção! Ele acordou e soltou lava e fumaça. | vulcão dragão fogo',
        'Partiu hoje, rumo à Lua, com três astronautas. | foguete avião lua',
        'Procura-se bicho lento, de casco bem duro. | tartaruga minhoca coelho',
        'Oferta! Verde por fora, vermelha por dentro. | melancia morango pera',
        'Ele atrasou, e os passageiros lotaram o ponto. | ônibus trator bicicleta',
        'Nasceu no zoológico um filhote todo listrado. | zebra leão urso',
        'Perdeu os seus? Sem eles, fica difícil enxergar. | óculos chave lápis',
        'Neste calor, tome logo, antes que derreta! | sorvete bolo pipoca',
      ),
    ),
  ),
  ...suiting(
    'thirdYear',
    game(
      's-sounds',
      'S, SS ou Ç?',
      'contextReading',
      wordThatFits(
        'A ave bateu a [asa]. | assa aço',
        'O padeiro [assa] o pão. | asa acha',
        'A onça [caça] à noite. | casca cada',
        'Pisei na [poça] de lama. | posa pouca',
        'Fiz [pose] para a foto. | posse poço',
        'O touro tem [força]. | forma farsa',
      ),
      pictureOfWord('tesoura vassoura', LETTER_RULES.s),
    ),
    game(
      'silent-u',
      'O U que fica quieto',
      'contextReading',
      heardSyllable('gue ge que ce'),
      pictureOfWord(
        'foguete esquilo queijo girafa',
        'Em {GU} e {QU}, antes de {E} ou {I}, quase nunca se ouve o {U}.',
      ),
    ),
    game(
      'dinosaurs',
      'Dinossauros inventados',
      ['pseudowords', 'contextReading'],
      madeUpWord(
        'guerrapo gerrapo guerapo, quessalo cessalo quesalo, cirruno quirruno ciruno, gesalho guesalho gessalho, chorrifo chorifo corrifo, nhasuco nassuco nhassuco, guinhofo ginhofo guinofo, laçurro lacurro laçuro',
      ),
    ),
  ),
];
