import { text } from '../reading';
import { inference, mainIdea, quoting, sentence } from '../readingQuestions';

export const newSchoolDiary = text({
  id: 'text-new-school-diary',
  title: 'Diário de um aluno novo',
  years: ['y2', 'y3'],
  levels: [2, 3],
  audience: 'readers',
  codes: 'EF15LP03 EF03LP12 EF35LP04',
  afterwards: 'Depois, proponha que ela conte o dia de hoje em duas frases, como num diário.',
  genre: 'Diário',
  pictures: 'notebook pencil',
  paragraphs: [
    'Segunda-feira\nEscola nova. Passei o recreio desenhando sozinho. O relógio parecia parado.',
    'Quarta-feira\nPerdi meu caderno de desenhos! Procurei na sala e no pátio, mas não fui à quadra.',
    'Quinta-feira\nUma menina chamada Yara achou o caderno na quadra. Antes de devolver, ela mostrou meus dragões para a turma toda.',
    'Sexta-feira\nFizeram fila para pedir desenho. Nem vi o recreio passar. Pena que amanhã é sábado!',
  ],
  questions: [
    quoting(
      'Passei o recreio desenhando sozinho. O relógio parecia parado.',
      inference(
        'Como foi esse recreio para ele?',
        'Demorado | Divertido | Rápido | Barulhento',
        'O relógio não quebrou. Quando é que o tempo parece não andar?',
      ),
    ),
    quoting(
      'Procurei na sala e no pátio, mas não fui à quadra.',
      sentence(
        'Onde faltou procurar?',
        'Na quadra | Na sala | No pátio | Na mochila',
        'Leia o que vem depois da palavra mas.',
      ),
    ),
    quoting(
      'Antes de devolver, ela mostrou meus dragões para a turma toda.',
      sentence(
        'O que Yara fez primeiro?',
        'Mostrou os desenhos | Devolveu o caderno | Desenhou uns dragões',
        'A palavra antes avisa que a ordem é outra. Imagine a cena.',
      ),
    ),
    quoting(
      'Nem vi o recreio passar. Pena que amanhã é sábado!',
      inference(
        'Por que ele acha uma pena?',
        'Agora gosta da escola | Tem prova no sábado | Perdeu o caderno de novo | Cansou de desenhar',
        'Pense no que não tem no sábado.',
      ),
    ),
    mainIdea(
      'O que o diário conta, do começo ao fim?',
      'Como ele fez amigos | Como desenhar dragões | Como é a quadra | Como o relógio parou',
      'Compare a segunda-feira com a sexta-feira.',
    ),
  ],
});
