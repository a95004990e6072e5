import { matchPart, matchStress } from '../questions/soundMatching';
import {
  blendSyllables,
  countSyllables,
  removePart,
  swapFirstSound,
  swapFirstSyllable,
  swapFirstVowel,
} from '../questions/soundPlay';
import { slots, type AreaSlots } from './slots';

const pre = [
  ...slots(
    'blendSyllables',
    'EI03EF02',
    [
      blendSyllables('vaca | faca foca boca vassoura vela'),
      blendSyllables('mala | bala vela bola maçã mapa'),
    ],
    [
      blendSyllables('caneta | cavalo camisa batata borboleta casa'),
      blendSyllables('batata | banana barata baleia caneta bota'),
    ],
  ),
  ...slots(
    'countSyllables',
    'EI03EF02',
    [countSyllables('sapo'), countSyllables('gato')],
    [countSyllables('banana'), countSyllables('girafa')],
  ),
  ...slots(
    'matchSyllable',
    'EI03EF02',
    [
      matchPart('firstSyllable', 'macaco', 'mala | ~banana cama moto pato milho'),
      matchPart('firstSyllable', 'cavalo', 'casa | ~boi foca coco sapo queijo'),
    ],
    [
      matchPart('firstSyllable', 'batata', 'baleia balão | ~cenoura bolo faca boné'),
      matchPart('firstSyllable', 'sapato', 'salada sabão | ~meia sino vaca suco'),
    ],
  ),
  ...slots(
    'rhyme',
    'EI03EF02',
    [
      matchPart('rhyme', 'melão', 'pão avião | menino ~uva ~abacaxi gelo'),
      matchPart('rhyme', 'sabão', 'leão caminhão | sapo ~chuveiro ~escova dado'),
    ],
    [
      matchPart('rhyme', 'gato', 'rato sapato | galinha ~cachorro ~leite vaca'),
      matchPart('rhyme', 'foca', 'pipoca minhoca | foguete ~baleia ~peixe moto'),
    ],
  ),
];

const y1 = [
  ...slots(
    'countSyllables',
    'EF01LP06',
    [countSyllables('coruja'), countSyllables('pipoca')],
    [countSyllables('borboleta'), countSyllables('tartaruga')],
  ),
  ...slots(
    'matchSyllable',
    'EF01LP09',
    [
      matchPart('firstSyllable', 'pipoca', 'pimenta | ~sorvete pato sino pera foca'),
      matchPart('firstSyllable', 'galinha', 'gato | ~ovo aranha gota faca gorila'),
    ],
    [
      matchPart('firstSyllable', 'lixo', 'livro linha | luva lata milho ~vassoura'),
      matchPart('firstSyllable', 'luva', 'lua lupa | lobo leite chuva ~mão'),
    ],
  ),
  ...slots(
    'rhyme',
    'EF01LP13 EF12LP07',
    [
      matchPart('rhyme', 'janela', 'vela | jacaré ~porta ~tijolo pedra perna'),
      matchPart('rhyme', 'abelha', 'orelha | abacaxi ~mel ~flor pera caneta'),
    ],
    [
      matchPart('rhyme', 'meia', 'baleia sereia | ~sapato ~bota queijo peixe'),
      matchPart('rhyme', 'fada', 'escada salada | ~castelo ~dragão faca mala'),
    ],
  ),
  ...slots(
    'matchSound',
    'EF01LP07',
    [
      matchPart('firstSound', 'faca', 'fogo | vela ~colher sofá mala gato'),
      matchPart('firstSound', 'vaca', 'vela | folha ~leite uva pato casa'),
    ],
    [
      matchPart('firstSound', 'sapo', 'sino suco | zebra ~minhoca osso rato'),
      matchPart('firstSound', 'mala', 'moto milho | navio ~bolsa cama dado'),
    ],
  ),
];

const y2 = [
  ...slots(
    'matchSyllable',
    'EF02LP02 EF01LP13',
    [
      matchPart('middleSyllable', 'macaco', 'escada | cadeira pipoca ~gorila tomate batata'),
      matchPart('middleSyllable', 'girafa', 'barata | tesoura cadeira ~camelo sapato salada'),
    ],
    [
      matchPart('middleSyllable', 'janela', 'chinelo | jacaré martelo mochila caderno ~tijolo'),
      matchPart('middleSyllable', 'camisa', 'formiga | caneta galinha minhoca raposa ~sapato'),
    ],
  ),
  ...slots(
    'changeSyllable',
    'EF02LP02',
    [
      removePart('lastSyllable', 'casaco', 'casa | casaco cama coco macaco ~luva'),
      removePart('lastSyllable', 'boneca', 'boné | caneca boca bota pé ~menina'),
    ],
    [
      removePart('firstSyllable', 'sapato', 'pato | sapato sapo gato rato ~meia'),
      removePart('firstSyllable', 'galinha', 'linha | galinha galo ninho ilha ~ovo'),
    ],
    [
      swapFirstSyllable('bola', 'mala | bola mapa maçã vela bala'),
      swapFirstSyllable('lata', 'bota | lata bola bode gota cesta'),
    ],
  ),
  ...slots(
    'matchSound',
    'EF12LP07 EF01LP07',
    [
      matchPart('firstSound', 'bota', 'baleia bicicleta | pato ~meia roda abelha'),
      matchPart('firstSound', 'dado', 'dente dinossauro | tomate ~bola faca escada'),
    ],
    [
      matchPart('lastSound', 'lápis', 'ônibus | sapo lata ~caderno abacaxi ~livro'),
      matchPart('lastSound', 'tênis', 'óculos | sino telefone ~meia abacaxi ~bola'),
    ],
    [
      matchPart('firstSound', 'prato', 'pena pipoca | bolo ~colher dragão faca'),
      matchPart('firstSound', 'grilo', 'gato gota | casa ~abelha trem milho'),
    ],
  ),
];

const y3 = [
  ...slots(
    'stress',
    'EF03LP06',
    [
      matchStress('café', 'sofá nariz | bola lápis dente gato'),
      matchStress('tatu', 'boné anel | vela tênis chave sapo'),
    ],
    [
      matchStress('picolé', 'canguru tubarão | banana sapato árvore tomate'),
      matchStress('urubu', 'jacaré coração | janela macaco óculos sorvete'),
    ],
    [
      matchStress('médico', 'lâmpada ônibus | cavalo pipoca jacaré foguete'),
      matchStress('sábado', 'árvore xícara | girafa martelo canguru presente'),
    ],
  ),
  ...slots(
    'changeSound',
    'EF01LP07',
    [
      removePart('firstSound', 'luva', 'uva | luva chuva lua urso lupa'),
      removePart('firstSound', 'pilha', 'ilha | pilha ervilha milho ímã folha'),
    ],
    [
      swapFirstVowel('bola', 'bala | bola bolo mala bota balão'),
      swapFirstVowel('dado', 'dedo | dado dente gelo fada bode'),
    ],
    [
      swapFirstSound('faca', 'vento', 'vaca | faca vela foca barraca vassoura'),
      swapFirstSound('bala', 'mesa', 'mala | bala meia bola bengala mapa'),
    ],
    [
      swapFirstSound('meia', 'tatu', 'teia | meia baleia sereia tesoura tênis'),
      swapFirstSound('pato', 'rua', 'rato | pato gato prato raio roda'),
    ],
    [
      removePart('secondSound', 'prato', 'pato | prato rato gato praia sapato'),
      removePart('secondSound', 'fraca', 'faca | barraca vaca foca fada praia'),
    ],
  ),
];

export const phonological: AreaSlots = { pre, y1, y2, y3 };
