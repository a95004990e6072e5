import { text } from '../reading';
import { fact, quoting, sentence, wordInContext } from '../readingQuestions';

export const mangoIceRecipe = text({
  id: 'text-mango-ice-recipe',
  title: 'Picolé de manga',
  years: ['y2', 'y3'],
  levels: [1, 2],
  audience: 'listeners',
  codes: 'EF12LP04 EF03LP11 EF15LP03',
  afterwards: 'Depois, façam a receita, ou peça que ela explique os passos a alguém.',
  genre: 'Receita',
  pictures: 'mango ice',
  paragraphs: [
    'Ingredientes: duas mangas maduras e um copo de leite. Não precisa de açúcar.',
    'Peça a um adulto que descasque e pique as mangas.',
    'Bata a fruta com o leite e despeje em copinhos.',
    'Antes de pôr os palitos, deixe uma hora no congelador. Assim eles ficam em pé.',
    'Espere mais quatro horas. Se o picolé não sair, molhe o copinho por fora.',
  ],
  questions: [
    fact(
      'O que vai na receita, além da fruta?',
      'Leite | Açúcar | Água | Mel',
      'Escute os ingredientes. Cuidado com a palavra não.',
      1,
    ),
    fact(
      'Que parte é o adulto quem faz?',
      'Cortar a fruta | Pôr os palitos | Molhar o copinho | Provar o picolé',
      'Escute o passo que fala do adulto.',
      2,
    ),
    quoting(
      'Antes de pôr os palitos, deixe uma hora no congelador.',
      sentence(
        'O que se faz primeiro?',
        'Levar ao congelador | Colocar os palitos | Os dois ao mesmo tempo',
        'Nem sempre o que é dito primeiro acontece primeiro. Repare na palavra antes.',
      ),
    ),
    quoting(
      'Se o picolé não sair, molhe o copinho por fora.',
      sentence(
        'Quando é preciso molhar o copinho?',
        'Quando o picolé gruda | Quando o picolé derrete | Quando o palito cai | Todas as vezes',
        'O começo da frase diz em que caso isso é preciso.',
      ),
    ),
    quoting(
      'Bata a fruta com o leite',
      wordInContext(
        'Aqui, o que quer dizer bata?',
        'Misture bem | Dê um tapa | Faça barulho | Jogue fora',
        'A palavra tem vários sentidos. Qual deles combina com cozinha?',
      ),
    ),
  ],
});
