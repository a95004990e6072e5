import { text } from '../reading';
import { inference, mainIdea, quoting, wordInContext } from '../readingQuestions';

export const readerLetter = text({
  id: 'text-reader-letter',
  title: 'Uma faixa para atravessar',
  years: ['y3'],
  levels: [3, 4],
  audience: 'readers',
  codes: 'EF03LP18 EF35LP03 EF35LP06',
  afterwards: 'Depois, pensem num problema do bairro e em quem poderia receber uma carta sobre ele.',
  genre: 'Carta do leitor',
  pictures: 'envelope newspaper',
  paragraphs: [
    'Prezado jornal,',
    'Li a notícia sobre a praça nova e fui conhecê-la. Os brinquedos são ótimos. O difícil é chegar até eles.',
    'Na avenida em frente, o trânsito é intenso: passa um carro atrás do outro. Eu e minha avó esperamos dez minutos na calçada. Ela usa bengala e não pode correr.',
    'Peço que a prefeitura pinte uma faixa de pedestres ali. Praça sem criança é só um enfeite.',
    'Heloísa, 9 anos',
  ],
  questions: [
    mainIdea(
      'Para que Heloísa escreveu a carta?',
      'Pedir uma travessia segura | Pedir brinquedos mais novos | Elogiar a notícia do jornal | Contar como é a sua avó',
      'Procure a frase que começa com a palavra peço.',
    ),
    quoting(
      'Os brinquedos são ótimos. O difícil é chegar até eles.',
      wordInContext(
        'A palavra eles está no lugar de quê?',
        'Brinquedos | Carros | Pedestres | Minutos',
        'Volte à frase de antes e troque a palavra por cada resposta.',
      ),
    ),
    quoting(
      'Na avenida em frente, o trânsito é intenso: passa um carro atrás do outro.',
      wordInContext(
        'O que quer dizer intenso?',
        'Movimentado | Tranquilo | Proibido | Silencioso',
        'O que vem depois dos dois-pontos explica a palavra.',
      ),
    ),
    quoting(
      'Eu e minha avó esperamos dez minutos na calçada. Ela usa bengala e não pode correr.',
      inference(
        'O que as duas estavam esperando?',
        'Uma pausa entre os carros | O ônibus para voltar para casa | A abertura da praça | A entrega do jornal',
        'Lembre aonde elas queriam ir e o que havia no meio.',
      ),
    ),
    mainIdea(
      'Qual frase resume a opinião dela?',
      'A praça é boa, mas é difícil chegar | A praça é feia, mas fica bem perto | A praça precisa de mais enfeites',
      'Ela faz um elogio e uma queixa. O resumo precisa ter os dois.',
    ),
  ],
});
