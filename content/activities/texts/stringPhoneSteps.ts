import { text } from '../reading';
import { fact, inference, mainIdea, quoting, sentence } from '../readingQuestions';

export const stringPhoneSteps = text({
  id: 'text-string-phone-steps',
  title: 'Telefone sem bateria',
  years: ['y2', 'y3'],
  levels: [1, 2],
  audience: 'listeners',
  codes: 'EF12LP04 EF03LP11 EF15LP01',
  afterwards: 'Depois, montem o brinquedo seguindo o texto, um passo de cada vez.',
  genre: 'Instruções',
  pictures: 'cup-with-straw thread',
  paragraphs: [
    'Separe dois copos de papel, um lápis e um barbante bem comprido.',
    'Fure o fundo de cada copo com o lápis.',
    'Dê um nó em cada ponta, mas só depois de passar o barbante pelos furos.',
    'Chame alguém e fiquem bem longe um do outro. Enquanto um fala dentro do copo, o outro escuta.',
    'A voz viaja pelo fio esticado. Se ele ficar frouxo, o som não chega.',
  ],
  questions: [
    mainIdea(
      'O que este texto ensina?',
      'A montar um brinquedo | A consertar um celular | A apontar um lápis | A lavar os copos',
      'Pense no que fica pronto depois de todos os passos.',
    ),
    fact(
      'Para que serve o lápis?',
      'Para furar | Para escrever | Para desenhar | Para medir',
      'Aqui ele tem um uso diferente. Escute de novo.',
      2,
    ),
    quoting(
      'Dê um nó em cada ponta, mas só depois de passar o barbante pelos furos.',
      sentence(
        'O que se faz primeiro?',
        'Passar o barbante | Dar os dois nós | Os dois ao mesmo tempo',
        'Repare nas palavras só depois. Elas mudam a ordem.',
      ),
    ),
    quoting(
      'Enquanto um fala dentro do copo, o outro escuta.',
      sentence(
        'Seu amigo está falando. Onde você põe o seu copo?',
        'orelha, boca, olho, nariz',
        'Cada um faz uma coisa. Se ele fala, o que sobra para você?',
      ),
    ),
    inference(
      'O som não chegou. O que pode resolver?',
      'Esticar o fio | Trocar a bateria | Chegar mais perto | Soltar os nós',
      'O fim do texto explica por onde a voz viaja.',
      5,
    ),
  ],
});
