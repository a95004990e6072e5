import { text } from '../reading';
import { fact, mainIdea, quoting, wordInContext } from '../readingQuestions';

export const capybaraEntry = text({
  id: 'text-capybara-entry',
  title: 'Capivara',
  years: ['y2', 'y3'],
  levels: [1, 2],
  audience: 'listeners',
  codes: 'EF12LP17 EF35LP03 EF35LP05',
  afterwards: 'Depois, montem a ficha de outro animal: onde vive, o que come e como se protege.',
  genre: 'Verbete',
  pictures: 'books herb',
  paragraphs: [
    'A capivara é o maior roedor do mundo. Vive em grupos, na beira de rios e lagos, e tem o corpo preparado para a água.',
    'Entre os dedos, ela tem uma pele que ajuda a nadar.',
    'Os olhos e o nariz ficam no alto da cabeça. Assim, ela vê e respira com o resto do corpo escondido.',
    'Quando a onça aparece, a capivara mergulha. Pode ficar submersa, sem respirar, por alguns minutos.',
    'Ela é herbívora: come capim e plantas do rio.',
  ],
  questions: [
    mainIdea(
      'Qual é a ideia principal do texto?',
      'A capivara vive bem na água | A capivara tem pele nos dedos | A onça caça perto dos rios | O capim cresce nos lagos',
      'Procure a ideia que junta os dedos, os olhos e o mergulho.',
    ),
    quoting(
      'a capivara mergulha. Pode ficar submersa, sem respirar',
      wordInContext(
        'O que quer dizer submersa?',
        'Debaixo da água | Em cima da árvore | Com muito sono | Longe do grupo',
        'Use as palavras vizinhas. Onde fica quem mergulha?',
      ),
    ),
    quoting(
      'Ela é herbívora: come capim e plantas do rio.',
      wordInContext(
        'Qual destes animais também é herbívoro?',
        'vaca, onça, jacaré, tubarão',
        'O fim da frase explica a palavra. Quem come a mesma coisa?',
      ),
    ),
    fact(
      'De quem a capivara foge, no texto?',
      'onça, cobra, jacaré, cachorro',
      'Escute o que acontece logo antes do mergulho.',
      4,
    ),
    mainIdea(
      'Em que livro este texto estaria?',
      'Animais do Brasil | Contos de fadas | Receitas da vovó | Piadas para rir',
      'O texto inventa uma história ou ensina coisas de verdade? Sobre o quê?',
    ),
  ],
});
