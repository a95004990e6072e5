import { book } from '../reading';
import { fact, inference, mainIdea } from '../readingQuestions';

export const missingSandals = book({
  id: 'book-missing-sandals',
  title: 'O caso dos chinelos sumidos',
  years: ['y2', 'y3'],
  levels: [1, 2],
  audience: 'listeners',
  codes: 'EF15LP03 EF02LP28 EF35LP04',
  afterwards: 'Depois, peça que ela liste as pistas e diga o que cada uma mostrou.',
  pages: [
    [
      'thong-sandal houses',
      'Na Rua das Pitangas, toda noite sumia um chinelo. Os vizinhos já se olhavam de cara feia. Dandara resolveu investigar.',
    ],
    [
      'girl-dark-skin-tone magnifying-glass-tilted-left',
      'Ela deixou um chinelo velho na porta e espalhou farinha em volta. Depois, foi dormir.',
    ],
    [
      'paw-prints sunrise',
      'De manhã, nada de chinelo. No chão branco havia marcas de patas. Nenhuma marca de sapato.',
    ],
    [
      'paw-prints pickup-truck',
      'Dandara seguiu o rastro. Passou pela padaria, cruzou a praça e parou na oficina. Embaixo de um carro, alguém rosnou.',
    ],
    [
      'dog thong-sandal',
      'Era uma cadela magra. Ela tinha forrado o cimento gelado com os chinelos. Em cima deles dormiam quatro filhotes.',
    ],
    [
      'girl-dark-skin-tone dog red-heart',
      'Os vizinhos pediram desculpas uns aos outros e trouxeram um cobertor. A ladra ganhou casa, comida e um nome: Sandália.',
    ],
  ],
  questions: [
    inference(
      'Para que Dandara espalhou farinha?',
      'Para ver as pegadas | Para fazer um bolo | Para esconder o chinelo | Para alimentar os bichos',
      'Pense no que ela encontrou no chão de manhã.',
      3,
    ),
    fact(
      'Onde o rastro terminou?',
      'Na oficina | Na padaria | Na praça | Na escola',
      'Ela passou por vários lugares. Escute em qual ela parou.',
      4,
    ),
    inference(
      'Por que a cadela pegava os chinelos?',
      'Para aquecer os filhotes | Para roer a borracha | Para irritar os vizinhos | Para enterrar na praça',
      'Repare em como era o chão e em quem dormia ali.',
      5,
    ),
    inference(
      'Por que os vizinhos pediram desculpas?',
      'Desconfiaram uns dos outros | Sujaram a rua toda de farinha | Acordaram os filhotes | Perderam o cobertor',
      'Lembre como eles se olhavam no começo.',
      1,
    ),
    mainIdea(
      'Qual é o assunto da história toda?',
      'Um mistério resolvido | Um passeio na praça | Um carro na oficina | Uma receita com farinha',
      'O assunto aparece do começo ao fim, e não em uma página só.',
    ),
  ],
});
