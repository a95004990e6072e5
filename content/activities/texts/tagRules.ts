import { text } from '../reading';
import { fact, inference, mainIdea, quoting, sentence } from '../readingQuestions';

export const tagRules = text({
  id: 'text-tag-rules',
  title: 'Pega-sombra',
  years: ['y2'],
  levels: [3, 4],
  audience: 'readers',
  codes: 'EF12LP04 EF15LP01 EF15LP03',
  afterwards: 'Depois, brinquem num dia de sol. Ela explica as regras aos outros.',
  genre: 'Regras de brincadeira',
  pictures: 'sun person-running',
  paragraphs: [
    'Junte três ou mais amigos num lugar aberto. O mais velho começa como pegador.',
    'Ele não encosta em ninguém: tem de pisar na sombra de um colega. Quem for pego vira o novo pegador.',
    'Para escapar, vale agachar ou ficar embaixo de uma árvore, mas só até contar cinco.',
    'Se uma nuvem cobrir o sol, todos viram estátua até ele voltar.',
  ],
  questions: [
    mainIdea(
      'Para que serve este texto?',
      'Ensinar a brincar | Explicar as nuvens | Contar uma história | Convidar um amigo',
      'Pense no que você consegue fazer depois de ler tudo.',
    ),
    quoting(
      'O mais velho começa como pegador.',
      sentence(
        'Ana tem sete anos, Rui tem nove, Bia tem oito e Ivo tem seis. Quem começa?',
        'Rui | Ana | Bia | Ivo',
        'Leia quem a regra escolhe. Depois, escute de novo as idades.',
      ),
    ),
    quoting(
      'Ele não encosta em ninguém: tem de pisar na sombra de um colega.',
      fact(
        'O que o pegador usa para pegar?',
        'O pé | A mão | A bola | A corda',
        'Procure o que ele tem de fazer e imite o gesto.',
      ),
    ),
    quoting(
      'Se uma nuvem cobrir o sol, todos viram estátua até ele voltar.',
      sentence(
        'Quando todos podem correr de novo?',
        'Quando o sol aparece | Quando a nuvem chega | Quando o pegador manda | Quando contam cinco',
        'Leia o que vem depois da palavra até. Quem tinha sumido?',
      ),
    ),
    inference(
      'Em que dia não dá para brincar disso?',
      'Num dia nublado | Num dia de calor | Num dia de folga | Num dia de sol',
      'Pense no que é preciso para existir sombra.',
    ),
  ],
});
