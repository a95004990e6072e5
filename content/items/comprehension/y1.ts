import { listenThenPick as listen, readThenPickPicture as read } from '../../questions/comprehension';
import { slots } from '../slots';

export const y1 = [
  ...slots(
    'listening',
    'EF01LP26',
    [
      listen(
        'O coelho caiu num buraco. O macaco passou e nem viu. Então o elefante puxou o coelho para fora, e a coruja bateu palmas.',
        'Quem ajudou o coelho?',
        'elefante | macaco coruja girafa leão urso',
      ),
      listen(
        'A formiga caiu no rio. O peixe passou e nem viu. Então o pato levou a formiga até a beira, e o sapo pulou de alegria.',
        'Quem ajudou a formiga?',
        'pato | peixe sapo jacaré tartaruga borboleta',
      ),
    ],
    [
      listen(
        'A Rita ia viajar de ônibus, mas chegou tarde. Então foi de trem. Na volta, o tio trouxe a Rita de carro.',
        'Quais são os dois transportes que a Rita usou?',
        'trem carro | ônibus avião moto bicicleta',
      ),
      listen(
        'O João ia comer bolo, mas tinha acabado. Então comeu pão. Mais tarde, a tia dividiu uma banana com ele.',
        'Quais são as duas coisas que o João comeu?',
        'pão banana | bolo queijo maçã pipoca',
      ),
    ],
  ),
  ...slots(
    'sentence',
    'EF12LP01 EF15LP03',
    [
      read('O PATO COME E O GATO PULA.', 'Que bicho está comendo?', 'pato | gato rato sapo vaca macaco'),
      read('O RATO PULA E O SAPO COME.', 'Que bicho está pulando?', 'rato | sapo gato pato vaca macaco'),
    ],
    [
      read(
        'A MEIA CAIU DA CAMA E FICOU NA MALA.',
        'Onde a meia foi parar?',
        'mala | cama sofá caixa balde bota',
      ),
      read(
        'O DADO CAIU DA MALA E FICOU NA BOTA.',
        'Onde o dado foi parar?',
        'bota | mala sofá caixa balde cama',
      ),
    ],
    [
      read(
        'LIA TEM DADO E ROBÔ, MAS NÃO TEM BOLA.',
        'Quais são os dois brinquedos da menina?',
        'dado robô | bola tambor trem carro',
      ),
      read(
        'IVO COME BOLO E UVA, MAS NÃO COME OVO.',
        'Quais são as duas comidas do menino?',
        'bolo uva | ovo pão banana pipoca',
      ),
    ],
  ),
  ...slots(
    'fact',
    'EF15LP03 EF12LP04',
    [
      read(
        'BIA FOI À FEIRA. ELA VIU BANANA E TOMATE. MAS SÓ LEVOU BATATA.',
        'O que a menina comprou?',
        'batata | banana tomate cebola uva abacate',
      ),
      read(
        'DUDU FOI AO RIO. ELE VIU MACACO E JACARÉ. MAS SÓ TEVE MEDO DA CORUJA.',
        'Que bicho assustou o menino?',
        'coruja | macaco jacaré cobra sapo aranha',
      ),
    ],
    [
      read(
        'PAPAI, SUA LUVA ESTÁ NO SOFÁ. SEU BONÉ ESTÁ NA CAMA. BEIJO, ANA.',
        'O que o pai vai achar no sofá?',
        'luva | boné meia chave livro bota',
      ),
      read(
        'MAMÃE, SEU ANEL ESTÁ NA MALA. SUA CANETA ESTÁ NA MESA. BEIJO, EVA.',
        'O que a mãe vai achar na mala?',
        'anel | caneta meia chave livro vestido',
      ),
    ],
    [
      read(
        'A VACA MORA COM O GATO E O CAVALO. O PATO MORA NO LAGO, COM O SAPO.',
        'Quais são os dois bichos que vivem junto com a vaca?',
        'gato cavalo | pato sapo rato porco',
      ),
      read(
        'A FADA VIAJA COM O RATO E O MACACO. O GATO FICA EM CASA, COM O PATO.',
        'Quais são os dois bichos que vão junto com a fada?',
        'rato macaco | gato pato sapo cavalo',
      ),
    ],
  ),
];
