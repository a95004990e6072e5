import { game, gamesOf } from './game';
import {
  addSyllable,
  backToFront,
  joinBeginnings,
  newFirstSound,
  newFirstSyllable,
  newVowel,
  takeAway,
} from './rounds/changing';
import {
  blend,
  chain,
  clapOut,
  countSounds,
  findByLength,
  findByStress,
  findPair,
  finishVerse,
  oddOneOut,
  soundsLike,
  strongSyllable,
} from './rounds/hearing';

const suiting = gamesOf('phonological');

export const phonologicalLater = [
  ...suiting(
    'catchUp',
    game(
      'giant-words',
      'Palavras gigantes',
      ['countSyllables', 'blendSyllables'],
      blend('dinossauro microfone computador'),
      clapOut('bicicleta hipopótamo foguete'),
      findByLength('chocolate patinete'),
    ),
    game(
      'doubles',
      'Campeonato de duplas',
      'matchSyllable',
      findPair(
        'firstSyllable',
        'janela jacaré, tesoura telefone, cebola cenoura, rato raposa, morango mochila, nariz navio, chave chapéu, medalha melão',
      ),
    ),
    game(
      'rap',
      'Batalha de versos',
      'rhyme',
      finishVerse(
        'Saí da escola e fui jogar bola',
        'Desenhei um planeta com a minha caneta',
        'Consertei o castelo com um só martelo',
        'No alto da montanha, encontrei uma aranha',
        'Depois do fogo, o bombeiro correu para o chuveiro',
        'Ganhei um troféu e tirei o chapéu',
        'Fugi do vulcão dentro de um caminhão',
        'Cadê o meu pudim? Quem comeu foi o pinguim',
      ),
    ),
  ),
  ...suiting(
    'middle',
    game(
      'popping-sounds',
      'Sons que estouram',
      'matchSound',
      soundsLike(
        'firstSound',
        'pato pipoca, bolo banana, tomate tesoura, dedo dado, casa queijo, galo gorila, peixe porta, bule baleia',
      ),
    ),
    game(
      'same-finish',
      'Empate na chegada',
      'matchSyllable',
      findPair(
        'lastSyllable',
        'moto gato, pipoca vaca, cebola mochila, bolo cavalo, tomate foguete, escada roda, caneta bota, aranha galinha',
      ),
    ),
    game(
      'growing-words',
      'A palavra cresceu',
      'changeSyllable',
      addSyllable(
        'pato sapato, linha galinha, cola escola, mate tomate, leia baleia, cada escada, pino pepino, menta pimenta',
      ),
    ),
  ),
  ...suiting(
    'later',
    game(
      'cut-the-start',
      'Corta o começo',
      'changeSyllable',
      takeAway(
        'firstSyllable',
        'semeia meia, novela vela, limão mão, fofoca foca, sapé pé, embala bala, rebola bola, cuidado dado',
      ),
    ),
    game(
      'cut-the-end',
      'Freada brusca',
      'changeSyllable',
      takeAway(
        'lastSyllable',
        'pato pá, pedra pé, salto sal, nove nó, casado casa, bocado boca, cartada carta, balada bala',
      ),
    ),
    game(
      'dominoes',
      'Dominó de sílabas',
      'matchSyllable',
      chain(
        'sofá faca, boca cavalo, cama macaco, bola lata, luva vaca, mapa pato, coruja janela, pena navio',
      ),
    ),
    game(
      'filling',
      'O recheio da palavra',
      'matchSyllable',
      soundsLike(
        'secondSyllable',
        'cavalo gravata, sapato espada, castelo martelo, cereja orelha, caneta planeta, tomate camarão, girafa coração, caneca janela',
      ),
    ),
    game(
      'impostor',
      'Ache o impostor',
      'matchSound',
      oddOneOut(
        'firstSound',
        'vaca faca fogo foca, bola pato pé pipoca, dado tomate tambor tesoura, gato casa coco queijo, zebra sapo sino cebola, janela chave chuva xícara, folha vela vaca vulcão, nariz mala moto milho',
      ),
    ),
    game(
      'last-sound',
      'O último som',
      'matchSound',
      soundsLike(
        'lastSound',
        'flor colher, óculos lápis, pé jacaré, robô vovô, pudim pinguim, sofá pá, chapéu troféu, vovó nó',
      ),
    ),
  ),
  ...suiting(
    'laterFromLevel2',
    game(
      'spare-parts',
      'Oficina de trocas',
      'changeSyllable',
      newFirstSyllable(
        'gato moto, foca vaca, vela bala, roda fada, gelo bolo, lupa mapa, luva chuva, panela janela',
      ),
    ),
    game(
      'vowel-magic',
      'Mágica das vogais',
      'changeSound',
      newVowel('mola mala, fica faca, vila vela, lava luva, sono sino, saco suco, luta lata, bela bola'),
    ),
    game(
      'word-lab',
      'Laboratório de palavras',
      'changeSyllable',
      joinBeginnings(
        'bolo casa boca, vassoura cavalo vaca, macaco lata mala, fada caneta faca, banana laranja bala, maçã pato mapa, lua vaca luva, sofá palhaço sopa',
      ),
    ),
    game(
      'vanishing-sound',
      'O som que sumiu',
      'changeSound',
      takeAway(
        'firstSound',
        'molho olho, povo ovo, galho alho, filha ilha, chuva uva, poço osso, ronda onda, punha unha',
      ),
    ),
  ),
  ...suiting(
    'laterFromLevel3',
    game(
      'reverse-gear',
      'Marcha a ré',
      'changeSyllable',
      backToFront('cava vaca, tala lata, lobo bolo, lama mala, maca cama, cabo boca, toga gato, bolo lobo'),
    ),
  ),
  ...suiting(
    'laterAtLevel4',
    game(
      'slow-motion',
      'Câmera lenta',
      ['changeSound', 'matchSound'],
      countSounds('pé uva faca lua chave prato nó livro'),
    ),
  ),
  ...suiting(
    'thirdYear',
    game(
      'strong-syllable',
      'A sílaba campeã',
      'stress',
      strongSyllable('sapato jacaré lâmpada tomate coração xícara tambor mochila'),
    ),
    game(
      'stress-map',
      'Onde mora a força?',
      'stress',
      findByStress('robô camarão hospital caneta planeta pêssego máscara príncipe'),
    ),
    game(
      'sound-thief',
      'Tira som, põe som',
      'changeSound',
      newFirstSound(
        'gato pé pato, mola bule bola, tela vaca vela, jogo faca fogo, pão mala mão, pino sapo sino',
      ),
      takeAway('secondSound', 'grato gato, brota bota'),
    ),
  ),
];
