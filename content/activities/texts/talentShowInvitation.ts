import { text } from '../reading';
import { fact, mainIdea, quoting, sentence } from '../readingQuestions';

export const talentShowInvitation = text({
  id: 'text-talent-show-invitation',
  title: 'Tarde de talentos',
  years: ['y2', 'y3'],
  levels: [1, 2],
  audience: 'listeners',
  codes: 'EF12LP04 EF15LP01 EF15LP03',
  afterwards: 'Depois, pergunte o que ela apresentaria e escrevam um convite para a família.',
  genre: 'Convite',
  pictures: 'microphone admission-tickets',
  paragraphs: [
    'Você canta, dança ou faz mágica? O terceiro ano convida você para a Tarde de Talentos!',
    'Vai ser no sábado, às três horas, na quadra da escola.',
    'Quem quiser se apresentar deve falar com a professora Célia até quinta-feira. Quem só vai assistir não precisa avisar.',
    'A entrada não custa dinheiro: basta trazer um livro usado para a nossa biblioteca.',
  ],
  questions: [
    mainIdea(
      'Para que este texto foi escrito?',
      'Chamar para um evento | Ensinar um truque novo | Vender livros usados | Contar como foi a festa',
      'Escute o começo. O que o terceiro ano quer de você?',
      1,
    ),
    fact(
      'Em que dia vão ser as apresentações?',
      'Sábado | Quinta | Domingo | Terça',
      'Aparecem dois dias. Escute o que vem depois de: vai ser.',
      2,
    ),
    fact(
      'O que é preciso levar para entrar?',
      'livro, dinheiro:coin, microfone:microphone, bolo',
      'Escute o que vem depois de: basta trazer.',
      4,
    ),
    quoting(
      'Quem só vai assistir não precisa avisar.',
      sentence(
        'Léo quer apenas ver os colegas. O que ele faz?',
        'Vai direto no dia | Avisa a professora | Ensaia uma música | Fica em casa',
        'Léo só vai assistir. Repare no que a frase diz que não precisa.',
      ),
    ),
    quoting(
      'Quem quiser se apresentar deve falar com a professora Célia até quinta-feira.',
      sentence(
        'Bia quer dançar. Em que dia já é tarde para avisar?',
        'Sexta | Quinta | Quarta | Terça',
        'A palavra até marca o último dia que vale. Que dia vem depois dele?',
      ),
    ),
  ],
});
