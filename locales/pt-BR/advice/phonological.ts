export const phonological = {
  pre: {
    goal: 'perceber rimas e os pedaços das palavras faladas',
    '1': {
      parent:
        'Cante uma cantiga conhecida batendo palmas. Depois fale os nomes da família devagar, com uma palma para cada pedaço: MA-RI-A.',
      teacher:
        'Em roda pequena, cante cantigas com palmas e marque as sílabas dos nomes da turma. Faça primeiro e peça que a criança repita.',
    },
    '2': {
      parent:
        'Fale como um robô e peça coisas da casa: “pegue o SA-PA-TO”. Depois é a vez de a criança ser o robô.',
      teacher:
        'Ponha três objetos na mesa e diga o nome de um em sílabas. A criança pega o objeto e repete, com uma tampinha por sílaba.',
    },
    '3': {
      parent:
        'Diga uma parlenda e pare antes da rima, para a criança completar. Vale inventar um final engraçado.',
      teacher:
        'Recite parlendas e pare antes da rima. Depois peça outras palavras que caibam ali ou que comecem igual.',
    },
    '4': {
      parent: 'Inventem versinhos com os nomes da família: “a Marina viu a menina”. Quem acha mais uma rima?',
      teacher:
        'Peça que a criança invente rimas para os nomes da turma e comande o jogo do robô com os colegas.',
    },
  },
  y1: {
    goal: 'perceber sílabas, rimas e o primeiro som das palavras',
    '1': {
      parent:
        'Comece pelos pedaços grandes: digam nomes de comidas com uma palma para cada sílaba. Primeiro você, depois a criança.',
      teacher:
        'Em grupo pequeno e só na fala, separe e junte palavras de duas sílabas, com uma tampinha para cada. Deixe os fonemas para depois.',
    },
    '2': {
      parent:
        'Escolha uma sílaba, como CA, e procurem pela casa coisas que começam assim: CAMA, CADEIRA, CANETA.',
      teacher:
        'Dite trios como BOLA, BOTA e SAPO e pergunte qual começa diferente. Depois repita o jogo com rimas.',
    },
    '3': {
      parent:
        'Estique o primeiro som das palavras: FFFACA, SSSAPO. Peça outra palavra que comece com o mesmo som.',
      teacher:
        'Passe da sílaba ao fonema: alongue F, V, S e M no início das palavras e mostre a letra de cada som.',
    },
    '4': {
      parent: 'Brinquem de tirar pedaços: o que sobra de SAPATO sem o SA? E de GALINHA sem o GA?',
      teacher:
        'Proponha tirar e trocar sílabas na fala e peça que a criança registre as palavras novas com letras móveis.',
    },
  },
  y2: {
    goal: 'tirar e trocar sílabas e perceber o primeiro e o último som',
    '1': {
      parent:
        'Diga uma palavra e ponham um feijão na mesa para cada sílaba. Aponte um feijão e pergunte: que pedaço é este?',
      teacher:
        'Retome a base em grupo pequeno: uma tampinha por sílaba falada. Aponte a primeira, a última e a do meio e peça cada uma.',
    },
    '2': {
      parent:
        'Marquem as sílabas de uma palavra com feijões. Tire um e pergunte o que sobrou: MACACO sem MA vira CACO.',
      teacher:
        'Com uma tampinha por sílaba, retire ou troque uma e peça a palavra nova. Aos poucos, faça sem as tampinhas.',
    },
    '3': {
      parent:
        'Façam uma corrente: cada palavra começa com a última sílaba da outra. BOLA, LATA, TATU, TUCANO.',
      teacher:
        'Peça que a criança diga palavras curtas som por som, com uma tampinha por fonema, e depois troque as tampinhas por letras.',
    },
    '4': {
      parent: 'Falem de trás para a frente, por sílabas: LOBO vira BOLO. Um fala e o outro descobre.',
      teacher: 'Desafie a inverter sílabas e trocar fonemas, e a criar adivinhas assim para os colegas.',
    },
  },
  y3: {
    goal: 'achar a sílaba mais forte e tirar ou trocar sons das palavras',
    '1': {
      parent:
        'Brinquem de código secreto: diga uma palavra em sílabas, FU-TE-BOL, e a criança descobre. Quando ficar fácil, diga som por som: U-V-A.',
      teacher:
        'Em grupo pequeno, veja se a criança separa sílabas na fala. Depois passe aos fonemas, com uma ficha por som e palavras do interesse dela.',
    },
    '2': {
      parent:
        'Digam palavras curtas som por som, com uma moeda para cada som. Tire a primeira moeda: LUVA vira UVA.',
      teacher:
        'Represente cada fonema com uma ficha. Retire ou troque uma, peça a palavra nova e confira com letras móveis.',
    },
    '3': {
      parent: 'Mudem um som de cada vez e vejam até onde vão: GATO, RATO, RALO, RABO.',
      teacher: 'Faça escadas de palavras, mudando um fonema por vez, e compare pares como SÁBIA e SABIÁ.',
    },
    '4': {
      parent: 'Inventem um rap ou um trava-língua, batendo na mesa nas sílabas mais fortes.',
      teacher: 'Proponha criar quadrinhas ou cordel, cuidando da rima e da posição das sílabas tônicas.',
    },
  },
} as const;

export const phonologicalGames = {
  blendSyllables: {
    parent:
      'Fale uma palavra em pedaços, com pausa: BO… LA. A criança descobre qual é. Depois tente com três pedaços: PA… NE… LA.',
    teacher:
      'Esconda objetos num saco e diga o nome de um em sílabas, com pausa. Quem juntar as sílabas tira o objeto.',
  },
  countSyllables: {
    parent: 'Deem um pulo para cada pedaço da palavra: PÃO, BO-LO, BA-NA-NA. Qual palavra leva mais longe?',
    teacher:
      'Cada criança dá um passo por sílaba do próprio nome. Depois compare BOI e FORMIGA: qual palavra é maior?',
  },
  matchSyllable: {
    parent:
      'Diga: “lá vai o barquinho carregado de… MA”. Cada um fala uma palavra com esse pedaço: MALA, MACACO, TOMATE.',
    teacher:
      'Diga duas palavras, como MALA e MACACO, e peça a sílaba igual. Comece pela inicial; depois vá à final e à do meio.',
  },
  rhyme: {
    parent:
      'Diga: “vejo uma coisa que rima com PANELA”. A criança procura: JANELA! Repitam as duas, caprichando no final.',
    teacher:
      'Diga trios como GATO, PATO e CACHORRO e peça as duas que terminam igual. Mostre que vale o som, e não o assunto.',
  },
  matchSound: {
    parent:
      'Estique um som: VVVACA. Procurem outras palavras que começam assim. Depois tentem com o som do fim: LÁPISSS.',
    teacher:
      'Alongue um fonema, como em VVVACA, e dite palavras: a turma levanta a mão se ouvir o mesmo som. Depois use o som final.',
  },
  changeSyllable: {
    parent: 'Achem a palavra escondida: SOLDADO sem SOL vira DADO. Tentem com REPOLHO, FIVELA e TUCANO.',
    teacher:
      'Três crianças viram as sílabas de uma palavra. Uma sai ou é trocada, e a turma diz a palavra que ficou.',
  },
  changeSound: {
    parent:
      'Façam mágica com os sons: CASA sem o primeiro som vira ASA. E se MOLA começar como COPO? Vira COLA.',
    teacher:
      'Diga MOLA com uma ficha por som. Troque a primeira ficha e peça COLA, BOLA, GOLA. Depois mude um som do meio.',
  },
  stress: {
    parent:
      'Chame a palavra como quem chama de longe: “janeeeela!”, “cafééé!”. O pedaço que estica é o mais forte.',
    teacher:
      'Peça que “chamem” a palavra para achar a tônica. Separe no quadro: tônica na última, na penúltima e na antepenúltima.',
  },
} as const;
