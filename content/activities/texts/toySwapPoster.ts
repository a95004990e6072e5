import { text } from '../reading';
import { fact, inference, mainIdea, quoting } from '../readingQuestions';

export const toySwapPoster = text({
  id: 'text-toy-swap-poster',
  title: 'Brinquedo parado quer passear',
  years: ['y2'],
  levels: [4, 4],
  audience: 'readers',
  codes: 'EF12LP09 EF15LP01 EF15LP03',
  afterwards: 'Depois, criem uma frase de cartaz para uma campanha da casa ou da turma.',
  genre: 'Cartaz de campanha',
  pictures: 'teddy-bear megaphone',
  paragraphs: [
    'Tem um brinquedo dormindo no seu armário? Acorde esse dorminhoco!',
    'A creche Pingo de Gente perdeu tudo na enchente de março. As salas já foram pintadas, mas as prateleiras continuam vazias.',
    'Deixe sua doação na padaria até o dia 20. Pode ser usada, desde que não esteja quebrada.',
    'Não traga peças pequenas: os bebês põem tudo na boca.',
  ],
  questions: [
    mainIdea(
      'O que o cartaz quer que você faça?',
      'Doe um brinquedo | Arrume o armário | Pinte uma sala | Acorde mais cedo',
      'Um cartaz de campanha faz um pedido. Procure o que ele manda deixar.',
    ),
    quoting(
      'Tem um brinquedo dormindo no seu armário?',
      inference(
        'De que brinquedo o cartaz fala?',
        'Do que ninguém usa | Do que fecha os olhos | Do que está sem pilha | Do que é mais novo',
        'Quem dorme fica parado. Por que um brinquedo ficaria assim?',
      ),
    ),
    quoting(
      'Deixe sua doação na padaria até o dia 20.',
      fact(
        'Aonde é preciso ir para ajudar?',
        'À padaria | À creche | À escola | À praça',
        'Quem recebe e onde se entrega podem ser lugares diferentes. Leia de novo.',
      ),
    ),
    quoting(
      'Pode ser usada, desde que não esteja quebrada. Não traga peças pequenas',
      inference(
        'Qual destas doações serve?',
        'Uma bola grande usada | Um carrinho quebrado | Bolinhas de gude novas',
        'São duas regras. Confira cada resposta com as duas.',
      ),
    ),
    mainIdea(
      'Que outro título serve para o cartaz?',
      'Ajude a creche | Pão quentinho | Hora de dormir | Vendo brinquedos',
      'Um bom título combina com o texto todo, e não com uma palavra só.',
    ),
  ],
});
