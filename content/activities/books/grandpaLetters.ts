import { book } from '../reading';
import { fact, inference, mainIdea, quoting, wordInContext } from '../readingQuestions';

export const grandpaLetters = book({
  id: 'book-grandpa-letters',
  title: 'Os óculos do vô Tião',
  years: ['y2', 'y3'],
  levels: [2, 3],
  audience: 'readers',
  codes: 'EF02LP26 EF02LP28 EF35LP04',
  afterwards: 'Depois, pergunte o que ela já sabe e poderia ensinar a um adulto.',
  pages: [
    [
      'old-man-dark-skin-tone glasses',
      'Vô Tião sabia fazer casa, barco e cadeira. Mas, quando chegava uma carta, dizia: — Leia para mim, Joana. Perdi os óculos.',
    ],
    [
      'bus girl-dark-skin-tone',
      'No ponto de ônibus era igual. No mercado, também. Joana lia devagar, tropeçando, e ele esperava com paciência.',
    ],
    [
      'girl-dark-skin-tone glasses toolbox',
      'Um dia, ela achou os óculos no fundo da caixa de ferramentas. — Pronto, vô! Agora o senhor pode ler o jornal.',
    ],
    [
      'old-man-dark-skin-tone newspaper',
      'Ele pôs os óculos e ficou um tempão olhando a página. Depois falou baixinho: — O problema nunca foi a vista. Eu não pude ir à escola.',
    ],
    [
      'girl-dark-skin-tone pencil notebook',
      'Joana buscou o caderno. — Mas eu vivo errando, vô. — Melhor assim — disse ele. — A gente erra junto.',
    ],
    [
      'chair red-heart',
      'Meses depois, Joana ganhou uma cadeira nova. No encosto, em letras tortas, estava escrito: PROFESSORA.',
    ],
  ],
  questions: [
    quoting(
      'Um dia, ela achou os óculos no fundo da caixa de ferramentas.',
      fact(
        'Junto de que os óculos deviam estar?',
        'martelo, livro, meia, colher',
        'Leia de que era a caixa e pense no que se guarda nela.',
      ),
    ),
    inference(
      'Por que o avô dizia que tinha perdido os óculos?',
      'Ele não sabia ler | Ele era distraído | Ele enxergava mal | Ele queria outros',
      'Volte ao que ele falou baixinho.',
      4,
    ),
    quoting(
      'Joana lia devagar, tropeçando, e ele esperava com paciência.',
      wordInContext(
        'Aqui, o que quer dizer tropeçando?',
        'Errando palavras | Caindo na calçada | Andando depressa | Falando alto',
        'Repare no que Joana estava fazendo nessa hora.',
      ),
    ),
    inference(
      'O que a palavra na cadeira mostra?',
      'O avô aprendeu a escrever | A cadeira era da escola | Joana riscou a cadeira nova | O avô comprou o presente',
      'Quem sabia fazer cadeiras? E por que as letras eram tortas?',
    ),
    mainIdea(
      'Qual é o assunto da história toda?',
      'Uma neta que ensina o avô | Uma carta que nunca chegou | Um passeio de ônibus | Como fazer uma cadeira',
      'Pense no que mudou entre o começo e o fim.',
    ),
  ],
});
