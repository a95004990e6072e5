export const comprehension = {
  pre: {
    goal: 'entender frases e histórias curtas que ouve',
    '1': {
      parent:
        'Conte uma história bem curta, com gestos. Pare e pergunte coisas simples: quem é? Onde está? Se precisar, dê duas opções.',
      teacher:
        'Leia para um grupo pequeno, mostrando as figuras. A cada página, pergunte quem e onde, e amplie a resposta da criança.',
    },
    '2': {
      parent:
        'Conte de novo a história preferida e pare no meio: e agora, o que acontece? Deixe a criança continuar.',
      teacher:
        'Releia a mesma história na semana e peça o reconto com fantoches ou objetos. Explique duas palavras novas por vez.',
    },
    '3': {
      parent: 'Depois de uma história, pergunte: por que isso aconteceu? Como o personagem se sentiu?',
      teacher: 'Antes de virar a página, peça uma previsão. Depois confira com a turma e pergunte o porquê.',
    },
    '4': {
      parent: 'Conte o começo de uma história e deixe a criança inventar outro final.',
      teacher:
        'Peça que a criança dite um reconto para você escrever, e leia outros gêneros, como receitas e convites.',
    },
  },
  y1: {
    goal: 'entender o que ouve e ler frases curtas com sentido',
    '1': {
      parent:
        'Conte ou leia uma história curta. Pare a cada parte e pergunte: quem apareceu? O que fez? A criança não precisa ler.',
      teacher:
        'Leia em voz alta, em trechos curtos, e pergunte quem, onde e o quê. Assim você vê o que a criança entende sem precisar ler.',
    },
    '2': {
      parent:
        'Escreva ordens curtas, como PULE ou PEGUE A BOLA. A criança lê, com ajuda se precisar, e faz o que está escrito.',
      teacher:
        'Escreva frases curtas com palavras que a criança já lê. Peça que releia de uma vez e desenhe o que entendeu.',
    },
    '3': {
      parent: 'Esconda um brinquedo e deixe uma pista escrita: OLHE NA CAMA. Depois faça pistas maiores.',
      teacher: 'Ofereça textos de duas ou três frases e peça que a criança aponte onde está cada resposta.',
    },
    '4': {
      parent: 'Leiam um livro curto e peça que a criança conte a história para outra pessoa.',
      teacher: 'Ofereça pequenos contos e tirinhas, com perguntas de “por quê?” e “como você sabe?”.',
    },
  },
  y2: {
    goal: 'ler um texto curto, achar informações e dizer do que ele trata',
    '1': {
      parent:
        'Leia ou conte uma história e conversem sobre ela. Depois escreva uma frase curta da história para a criança ler e explicar.',
      teacher:
        'Leia um texto em voz alta e faça perguntas. Se a criança responde bem ouvindo, reforce a leitura de palavras; se não, o vocabulário e o reconto.',
    },
    '2': {
      parent:
        'Leiam um bilhete ou uma receita, uma frase por vez. A cada frase, a criança diz o que entendeu.',
      teacher:
        'Faça a pergunta antes da leitura. Pare a cada frase e peça que a criança a diga com as próprias palavras.',
    },
    '3': {
      parent: 'Leiam uma historinha sem olhar o título. A criança inventa um e explica a escolha.',
      teacher:
        'Compare um convite, uma receita e um bilhete: para que serve cada um, e que pistas mostram isso?',
    },
    '4': {
      parent:
        'Deixe a criança escolher um gibi ou livro. Depois pergunte o que ela faria no lugar do personagem.',
      teacher: 'Ofereça textos mais longos e peça que a criança indique um livro à turma, dizendo por quê.',
    },
  },
  y3: {
    goal: 'ler um texto, achar a ideia principal e tirar conclusões',
    '1': {
      parent:
        'Leia ou conte uma notícia sobre algo de que a criança gosta. Peça que ela conte de volta. Depois leiam só o título, com calma.',
      teacher:
        'Compare o que a criança entende ouvindo e lendo. Mantenha textos da idade na leitura em voz alta e dê frases curtas para ela ler.',
    },
    '2': {
      parent:
        'Leiam um parágrafo por vez. A criança diz em uma frase o que aconteceu. Se não souber, leiam de novo.',
      teacher:
        'Pense em voz alta ao ler: mostre como você para, relê e junta pistas. Depois a criança tenta no parágrafo seguinte.',
    },
    '3': {
      parent:
        'Depois de ler, faça uma pergunta de “por quê?”. Peça que a criança mostre a parte do texto que ajudou.',
      teacher: 'Peça um título para cada parágrafo e que toda resposta venha com o trecho que a sustenta.',
    },
    '4': {
      parent: 'Leiam uma notícia e conversem: o que aconteceu, e o que cada um acha disso?',
      teacher: 'Proponha comparar dois textos sobre o mesmo assunto e separar fato de opinião.',
    },
  },
} as const;

export const comprehensionGames = {
  listening: {
    parent:
      'Dê ordens engraçadas: “ponha a colher embaixo do sapato”. Quando ficar fácil, dê duas de uma vez.',
    teacher:
      'Diga frases que mudam num detalhe, como “em cima” e “embaixo”, para a turma encenar. Peça que repitam antes de agir.',
  },
  sentence: {
    parent: 'Escreva uma frase maluca, como O GATO PULA NA SOPA. A criança lê até o fim e desenha a cena.',
    teacher: 'Escreva duas frases que mudam numa palavra só. Encene uma, e a criança mostra qual foi.',
  },
  fact: {
    parent:
      'Leia ou conte uma história de três frases. Pergunte: quem? Onde? O quê? Se a criança não lembrar, voltem àquela parte.',
    teacher:
      'Antes de ler um texto curto, diga o que descobrir: quem, onde ou quando. Depois volte ao trecho para conferir.',
  },
  mainIdea: {
    parent:
      'Leiam um texto curto. Pergunte: se fosse contar em uma frase só, o que você diria? Para que serve esse texto?',
    teacher:
      'Dê três títulos para um texto: um bom, um de detalhe e um fora do assunto. A turma escolhe e justifica.',
  },
  inference: {
    parent:
      'Brinquem de detetive: “Bia chegou toda molhada, de guarda-chuva”. O que aconteceu? Qual foi a pista?',
    teacher:
      'Conte cenas com pistas, sem dizer o lugar ou o sentimento. Pergunte o que dá para descobrir, e como.',
  },
  wordInContext: {
    parent:
      'Leia uma frase trocando uma palavra por “blá”. A criança descobre pelo resto. Ao achar “ele” ou “ela”, pergunte: quem?',
    teacher:
      'Cubra uma palavra do texto e peça hipóteses pelas pistas. Depois ligue com setas cada pronome a quem ele retoma.',
  },
} as const;
