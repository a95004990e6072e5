import { text } from '../reading';
import { fact, inference, quoting, sentence } from '../readingQuestions';

export const farmCaptions = text({
  id: 'text-farm-captions',
  title: 'O álbum da Lalá',
  years: ['y1'],
  levels: [3, 4],
  audience: 'readers',
  codes: 'EF12LP01 EF12LP08 EF15LP03',
  afterwards: 'Depois, escolham uma foto da família e escrevam uma legenda para ela.',
  genre: 'Legendas de fotos',
  pictures: 'camera framed-picture',
  paragraphs: [
    'Foto 1: Eu e vovô no trator. O cavalo ficou só olhando.',
    'Foto 2: O bode comeu meu boné. A vaca não teve culpa.',
    'Foto 3: Fui pescar um peixe, mas só peguei uma bota.',
    'Foto 4: Eu, toda suja de lama. Nunca mais dou banho no porco!',
  ],
  questions: [
    quoting(
      'Eu e vovô no trator. O cavalo ficou só olhando.',
      sentence(
        'Em que a Lalá passeou?',
        'trator, cavalo, trem, carro',
        'Um levou a menina, e o outro só olhou. Leia a primeira frase.',
      ),
    ),
    quoting(
      'O bode comeu meu boné. A vaca não teve culpa.',
      sentence(
        'Quem aprontou?',
        'O bode | A vaca | O porco | O cavalo',
        'Procure quem vem antes da palavra comeu.',
      ),
    ),
    quoting(
      'Fui pescar um peixe, mas só peguei uma bota.',
      fact(
        'O que saiu da água?',
        'bota, peixe, bola, sapo',
        'A palavra mas avisa que algo mudou. Leia o que vem depois dela.',
      ),
    ),
    quoting(
      'O bode comeu meu boné.',
      fact(
        'O que a Lalá perdeu?',
        'boné, bolo, bota, meia',
        'Leia a última palavra inteira, e não só o começo.',
      ),
    ),
    quoting(
      'Eu, toda suja de lama. Nunca mais dou banho no porco!',
      inference(
        'Como foi o banho do bicho?',
        'Uma bagunça | Bem calmo | Bem limpinho | Uma soneca',
        'Veja como a menina ficou depois do banho.',
      ),
    ),
  ],
});
