import { text } from '../reading';
import { fact, inference, quoting, wordInContext } from '../readingQuestions';

export const treasureNote = text({
  id: 'text-treasure-note',
  title: 'O bilhete secreto',
  years: ['y2', 'y3'],
  levels: [1, 2],
  audience: 'listeners',
  codes: 'EF15LP03 EF35LP04 EF35LP06',
  afterwards: 'Depois, esconda um objeto e deixe um bilhete com pistas para ela.',
  genre: 'Bilhete',
  pictures: 'memo old-key',
  paragraphs: [
    'Miguel,',
    'Achei seu álbum de figurinhas no quintal, quase na hora da chuva. Ele está salvo, mas você vai ter que procurar!',
    'Tranquei numa coisa que só sai de casa quando a gente viaja.',
    'A chave está com quem repete tudo o que a gente fala. Cuidado, ele bica.',
    'Em troca, hoje a louça é sua.',
    'Sua irmã mais esperta, Luana.',
  ],
  questions: [
    inference(
      'Onde está o álbum?',
      'mala, mochila, caixa, carro',
      'Pense no que a gente arruma só quando vai viajar.',
      3,
    ),
    inference(
      'Quem está com a chave?',
      'papagaio, galinha, cachorro, menina',
      'São duas pistas: o que ele faz com a fala e o que faz com o bico.',
      4,
    ),
    quoting(
      'Achei seu álbum de figurinhas no quintal, quase na hora da chuva. Ele está salvo',
      wordInContext(
        'Quem está salvo?',
        'O álbum | O quintal | O Miguel | O bilhete',
        'A palavra ele lembra algo que já foi dito. O que a chuva ia estragar?',
      ),
    ),
    quoting(
      'Em troca, hoje a louça é sua.',
      wordInContext(
        'O que Luana quis dizer?',
        'Miguel vai lavar os pratos | Miguel vai ganhar uns pratos | Miguel quebrou os pratos',
        'Ela fez um favor e quer outro de volta.',
      ),
    ),
    fact(
      'Quem escreveu o bilhete?',
      'A irmã | A mãe | A prima | A vizinha',
      'Quem escreve assina no fim.',
      6,
    ),
  ],
});
