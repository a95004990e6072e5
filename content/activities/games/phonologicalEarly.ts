import { game, gamesOf } from './game';
import { hiddenWord } from './rounds/changing';
import {
  blend,
  blendTwo,
  clapOut,
  findByLength,
  findPair,
  finishVerse,
  hearExactly,
  longestName,
  oddOneOut,
  orderByLength,
  soundsLike,
  withSyllable,
} from './rounds/hearing';

const suiting = gamesOf('phonological');

export const phonologicalEarly = [
  ...suiting(
    'foundation',
    game(
      'radio',
      'Rádio com defeito',
      'blendSyllables',
      blend('bola dado luva fogo sino rato'),
      blendTwo('casa pato, vela moto'),
    ),
    game(
      'drumbeat',
      'Batida das palavras',
      'countSyllables',
      clapOut('bola pé cavalo dado sol tomate'),
      orderByLength('pão janela, trem mochila'),
    ),
    game(
      'rhyme-duel',
      'Duelo de rimas',
      'rhyme',
      soundsLike(
        'rhyme',
        'mão pão, pato rato, vaca faca, uva luva, mala bala, dente presente, anel pincel, sol caracol',
      ),
    ),
    game(
      'same-start',
      'Mesma largada',
      'matchSyllable',
      soundsLike(
        'firstSyllable',
        'bola bota, faca fada, lua lupa, gato galo, fogo folha, mapa maçã, bolo boca, lata laço',
      ),
    ),
  ),
  ...suiting(
    'early',
    game(
      'slow-snail',
      'O caracol fala devagar',
      'blendSyllables',
      blend('macaco girafa coruja formiga jacaré cavalo tartaruga borboleta'),
    ),
    game(
      'robot-market',
      'O robô vai à feira',
      'blendSyllables',
      blendTwo(
        'uva coco, bolo pera, ovo milho, suco maçã, queijo bala, manga tomate, banana sopa, pipoca cebola',
      ),
    ),
    game(
      'big-name',
      'Bicho grande, nome pequeno',
      'countSyllables',
      longestName(
        'boi formiga, urso borboleta, vaca passarinho, trem bicicleta, sol pirulito, casa cogumelo, pé sapato, flor gato telefone',
      ),
    ),
    game(
      'clap-hunt',
      'Uma, duas, três palmas',
      'countSyllables',
      findByLength('pão flor vela porco chave sapato janela tesoura'),
    ),
    game(
      'silly-verses',
      'Versinhos malucos',
      'rhyme',
      finishVerse(
        'Procurei o meu gato, ele estava no sapato',
        'O dono do leão só viaja de avião',
        'No cinema, a foca pediu uma pipoca',
        'Com frio, o macaco vestiu o seu casaco',
        'A dona abelha pousou na minha orelha',
        'Sem asa, a fada subiu pela escada',
        'O vaidoso coelho não larga o espelho',
        'No fundo do mar, a baleia perdeu a sua meia',
      ),
    ),
    game(
      'rhyme-dance',
      'Baile das rimas',
      'rhyme',
      findPair(
        'rhyme',
        'balão feijão, prato gato, chuva uva, vela janela, flor tambor, gelo camelo, coroa canoa, lata barata',
      ),
    ),
    game(
      'i-spy',
      'Estou vendo uma coisa',
      'matchSyllable',
      withSyllable('firstSyllable', 'sapo vaca pipoca macaco luva janela tomate banana'),
    ),
    game(
      'singing-vowels',
      'Começa de boca aberta',
      'matchSound',
      soundsLike(
        'firstSound',
        'abelha anel, uva urso, ovo olho, ilha igreja, avião aranha, orelha osso, unha uva, abacaxi agulha',
      ),
    ),
    game(
      'owl-ears',
      'Ouvido de coruja',
      'matchSound',
      hearExactly(
        'pato gato rato, bola bota bala, faca vaca foca, mão pão, luva lua uva, dedo dado, meia teia, ovelha orelha abelha',
      ),
    ),
  ),
  ...suiting(
    'earlyFromLevel2',
    game(
      'word-stairs',
      'Escadinha de nomes',
      'countSyllables',
      orderByLength(
        'pé bota sapato, sol lua estrela, pão bolo pipoca, boi vaca cavalo, trem moto bicicleta, uva banana abacaxi, flor abelha borboleta, mão dedo telefone',
      ),
    ),
    game(
      'rhyme-crasher',
      'Quem não rima sai da roda',
      'rhyme',
      oddOneOut(
        'rhyme',
        'bola gato pato rato, uva pão mão leão, dado foca pipoca minhoca, sino abelha ovelha orelha, cama mel anel pincel, porco meia teia baleia, peixe uva luva chuva, fada castelo martelo chinelo',
      ),
    ),
    game(
      'word-tails',
      'O rabinho da palavra',
      'matchSyllable',
      withSyllable('lastSyllable', 'sofá boné vaca bola'),
      soundsLike('lastSyllable', 'boca faca, mala vela, bota lata, roda fada'),
    ),
    game(
      'long-sounds',
      'Sons que esticam',
      'matchSound',
      soundsLike(
        'firstSound',
        'foca fada, vela vulcão, sol sapo, moto maçã, lua lata, rato robô, chave chuva, navio ninho',
      ),
    ),
  ),
  ...suiting(
    'earlyFromLevel3',
    game(
      'wrong-wagon',
      'No vagão errado',
      'matchSyllable',
      oddOneOut(
        'firstSyllable',
        'coco casa cavalo caneta, moto mala macaco maçã, bota bala baleia batata, sino sapo sapato salada, pipoca pato palhaço pavão, lata lua luva lupa, faca fogo folha foguete, cama coruja coroa colher',
      ),
    ),
  ),
  ...suiting(
    'earlyAtLevel4',
    game(
      'hide-and-seek',
      'Esconde-esconde de palavras',
      ['changeSyllable', 'matchSyllable'],
      hiddenWord(
        'mamão mão, novo ovo, chuva uva, repolho olho, girassol sol, bolinha linha, presidente dente, casamento casa',
      ),
    ),
  ),
];
