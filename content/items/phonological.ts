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
      blendSyllables('vaca | boca foca casa vassoura vela'),
      blendSyllables('mala | bola vela cama maçã mapa'),
    ],
    [
      blendSyllables('caneta | cavalo camisa batata borboleta casa'),
      blendSyllables('batata | banana baleia borboleta caneta bota'),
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
      matchPart('firstSyllable', 'macaco', 'mala maçã | ~banana cama moto pato'),
      matchPart('firstSyllable', 'cavalo', 'casa cadeira | ~boi foca coco sapo'),
    ],
    [
      matchPart('firstSyllable', 'batata', 'baleia batom | ~cenoura bolo faca boné'),
      matchPart('firstSyllable', 'salada', 'sapo sabão | ~tomate sino vaca suco'),
    ],
  ),
  ...slots(
    'rhyme',
    'EI03EF02',
    [
      matchPart('rhyme', 'melão', 'pão avião | menino ~uva ~abacaxi gelo'),
      matchPart('rhyme', 'pavão', 'leão caminhão | pato ~coruja ~pena dado'),
    ],
    [
      matchPart('rhyme', 'gato', 'rato prato | faca ~cachorro ~peixe mala'),
      matchPart('rhyme', 'foca', 'pipoca minhoca | bola ~baleia ~peixe moto'),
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
      matchPart('firstSyllable', 'pipoca', 'pimenta pirulito | ~sorvete pato sino foca'),
      matchPart('firstSyllable', 'casaco', 'cadeira cachorro | ~luva coco mala foca'),
    ],
    [
      matchPart('firstSyllable', 'lixo', 'livro linha | luva lata milho ~vassoura'),
      matchPart('firstSyllable', 'luva', 'lua lupa | lata livro uva ~meia'),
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
      matchPart('rhyme', 'meia', 'baleia sereia | ~calça ~bota queijo peixe'),
      matchPart('rhyme', 'fada', 'escada salada | ~castelo ~dragão faca mala'),
    ],
  ),
  ...slots(
    'matchSound',
    'EF01LP07',
    [
      matchPart('firstSound', 'faca', 'fogo | vela ~colher sofá mala gato'),
      matchPart('firstSound', 'vaca', 'vela | folha ~queijo uva pato casa'),
    ],
    [
      matchPart('firstSound', 'sapo', 'sino suco | zebra ~minhoca osso rato'),
      matchPart('firstSound', 'mala', 'moto milho | nariz ~bolsa cama dado'),
    ],
  ),
];

const y2 = [
  ...slots(
    'matchSyllable',
    'EF02LP02 EF01LP13',
    [
      matchPart('middleSyllable', 'macaco', 'escada | cadeira pipoca ~gorila tomate batata'),
      matchPart('middleSyllable', 'girafa', 'barata | tesoura cadeira ~camelo batata salada'),
    ],
    [
      matchPart('middleSyllable', 'janela', 'chinelo | jacaré martelo mochila caderno ~tijolo'),
      matchPart('middleSyllable', 'camisa', 'formiga | caneta gorila minhoca mochila ~vestido'),
    ],
  ),
  ...slots(
    'changeSyllable',
    'EF02LP02',
    [
      removePart('lastSyllable', 'casaco', 'casa | casaco cama coco macaco ~luva'),
      removePart('lastSyllable', 'boneca', 'boné | caneta boca bota pé ~menina'),
    ],
    [
      removePart('firstSyllable', 'sapato', 'pato | salada sapo gato rato ~meia'),
      removePart('firstSyllable', 'galinha', 'linha | gato lixo ninho aranha ~ovo'),
    ],
    [
      swapFirstSyllable('bola', 'mala | bola mapa maçã vela bala'),
      swapFirstSyllable('lata', 'bota | lata bola boca gota cesta'),
    ],
  ),
  ...slots(
    'matchSound',
    'EF12LP07 EF01LP07',
    [
      matchPart('firstSound', 'bota', 'baleia bicicleta | pato ~meia moto abelha'),
      matchPart('firstSound', 'coco', 'cavalo cadeado | gato ~banana bolo macaco'),
    ],
    [
      matchPart('lastSound', 'lápis', 'ônibus | sapo lata ~caderno abacaxi ~livro'),
      matchPart('lastSound', 'nariz', 'arroz | sino gorila ~boca abacaxi ~orelha'),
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
      matchStress('tatu', 'boné anel | vela peixe chave sapo'),
    ],
    [
      matchStress('picolé', 'canguru tubarão | banana sapato árvore tomate'),
      matchStress('urubu', 'jacaré coração | janela macaco óculos sorvete'),
    ],
    [
      matchStress('médico', 'lâmpada ônibus | cavalo pipoca jacaré foguete'),
      matchStress('sábado', 'árvore óculos | girafa martelo canguru presente'),
    ],
  ),
  ...slots(
    'changeSound',
    'EF01LP07',
    [
      removePart('firstSound', 'luva', 'uva | luva ovo lua urso lupa'),
      removePart('firstSound', 'novo', 'ovo | ninho polvo osso olho uva'),
    ],
    [
      swapFirstVowel('bola', 'bala | bola bolo mala bota balde'),
      swapFirstVowel('faca', 'foca | faca fogo boca fada folha'),
    ],
    [
      swapFirstSound('faca', 'vento', 'vaca | faca vela foca barraca vassoura'),
      swapFirstSound('bala', 'mesa', 'mala | bala meia bola maçã mapa'),
    ],
    [
      swapFirstSound('meia', 'tatu', 'teia | meia baleia sereia tesoura trem'),
      swapFirstSound('pato', 'rua', 'rato | pato gato prato raio rosa'),
    ],
    [
      removePart('secondSound', 'prato', 'pato | prato rato gato praia sapo'),
      removePart('secondSound', 'fraca', 'faca | barraca vaca foca fada praia'),
    ],
  ),
];

export const phonological: AreaSlots = { pre, y1, y2, y3 };
