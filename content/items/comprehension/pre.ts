import { listenThenPick as listen } from '../../questions/comprehension';
import { slots } from '../slots';

export const pre = [
  ...slots(
    'listening',
    'EI03EF04',
    [
      listen(
        'A Bia guardou a bola e foi brincar com o robô.',
        'Com o que a Bia foi brincar?',
        'robô | bola dado tambor trem bicicleta',
      ),
      listen(
        'O Davi guardou a maçã e foi comer a uva.',
        'O que o Davi foi comer?',
        'uva | maçã banana morango melancia abacaxi',
      ),
    ],
    [
      listen(
        'O Caio quer a maçã, mas não quer a banana nem o morango.',
        'Que fruta o Caio quer?',
        'maçã | banana morango uva abacaxi melancia',
      ),
      listen(
        'A Lia achou a meia, mas não achou o boné nem a luva.',
        'O que a Lia achou?',
        'meia | boné luva bota calça vestido',
      ),
    ],
    [
      listen(
        'O sapo viu o pato correr atrás do gato.',
        'Quem correu atrás de outro bicho?',
        'pato | sapo gato cachorro rato coelho',
      ),
      listen(
        'A vaca viu o porco acordar o cavalo.',
        'Quem acordou outro bicho?',
        'porco | vaca cavalo pato ovelha cachorro',
      ),
    ],
  ),
  ...slots(
    'fact',
    'EI03EF04',
    [
      listen(
        'O macaco fez aniversário. O leão deu um tambor para ele. A girafa deu um boné.',
        'O que o leão deu de presente?',
        'tambor | boné bola livro robô dado',
      ),
      listen(
        'Os bichos fizeram um lanche. O coelho levou um bolo. A tartaruga levou um queijo.',
        'O que o coelho levou?',
        'bolo | queijo cenoura pão pipoca sorvete',
      ),
    ],
    [
      listen(
        'A Nina perdeu o gato. Olhou na cama, e nada. Ele estava dentro da caixa, bem longe do sofá.',
        'Onde estava o gato?',
        'caixa | cama sofá mala árvore cadeira',
      ),
      listen(
        'O Beto perdeu a chave. Olhou na mochila, e nada. Ela estava dentro da bota, bem longe da porta.',
        'Onde estava a chave?',
        'bota | mochila porta balde caixa cama',
      ),
    ],
    [
      listen(
        'A vovó foi à feira. Comprou tomate e milho. Ela queria cenoura, mas tinha acabado.',
        'Quais são as duas coisas que a vovó comprou?',
        'tomate milho | cenoura batata cebola ovo',
      ),
      listen(
        'O vovô foi passear. Viu um sapo e uma coruja. Ele queria ver o macaco, mas não conseguiu.',
        'Quais são os dois bichos que o vovô viu?',
        'sapo coruja | macaco cobra borboleta jacaré',
      ),
    ],
  ),
  ...slots(
    'inference',
    'EI03EF04',
    [
      listen(
        'A Malu abriu o presente. Ela sentou nele e saiu pedalando pela rua.',
        'O que a Malu ganhou?',
        'bicicleta | ~cadeira ~carro ~moto bola livro',
      ),
      listen(
        'O Téo abriu o presente. Ele levou para a rua, deu um chute e gritou: gol!',
        'O que o Téo ganhou?',
        'bola | ~bicicleta ~carro ~moto robô livro',
      ),
    ],
    [
      listen(
        'O Rui ficou no sol e demorou para comer. O doce gelado pingou todo na mão dele.',
        'O que o Rui estava comendo?',
        'sorvete | ~bolo ~pirulito ~bala pipoca pão',
      ),
      listen(
        'A Ana foi cheirar uma flor. Um bichinho saiu voando, zumbiu e deu uma picada nela.',
        'Que bicho era esse?',
        'abelha | ~borboleta ~formiga ~cobra sapo minhoca',
      ),
    ],
  ),
];
