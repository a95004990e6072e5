export const decoding = {
  pre: {
    goal: 'notar as palavras escritas e usar as letras como pista',
    '1': {
      parent:
        'Olhem um livro ou uma embalagem. Mostre onde está o desenho e onde está a palavra, e leia passando o dedo embaixo.',
      teacher:
        'Leia um cartaz apontando cada palavra. Peça que a criança mostre onde se lê e ache o próprio crachá entre dois.',
    },
    '2': {
      parent:
        'Escreva o nome da criança e mais dois nomes da casa. Ela procura o dela. Pergunte: com que letra começa?',
      teacher:
        'Na chamada, mostre só a inicial do crachá e pergunte de quem pode ser. Revele as outras letras aos poucos.',
    },
    '3': {
      parent:
        'Escreva MESA, PORTA e CAMA em papéis. A criança descobre pela primeira letra onde colocar cada um.',
      teacher:
        'Peça que a criança ache palavras numa lista conhecida, como a rotina do dia, e conte que pista usou.',
    },
    '4': {
      parent:
        'Escreva uma frase de uma cantiga que a criança sabe de cor. Cantem apontando e procurem uma palavra.',
      teacher:
        'Com uma parlenda sabida de cor no quadro, peça que a criança acompanhe com o dedo e localize palavras.',
    },
  },
  y1: {
    goal: 'ler sílabas e palavras simples, como BOLA',
    '1': {
      parent:
        'Escreva M e as vogais em papéis. Aproxime o M do A esticando o som: MMMA. Façam o mesmo com as outras vogais.',
      teacher:
        'Em grupo pequeno, junte vogais a consoantes que se alongam (M, F, V, L). Mostre como emendar os sons, sem pausa.',
    },
    '2': {
      parent:
        'Escreva BO, LA, CA e MA em papéis. Juntem dois e leiam: BOLA, CAMA, MALA. Dê tempo antes de ajudar.',
      teacher:
        'Forme palavras de duas sílabas com as sílabas já ensinadas. Peça a leitura com o dedo embaixo, sem figura de apoio.',
    },
    '3': {
      parent:
        'Escreva uma lista curta de compras, como TOMATE, BATATA e SUCO. A criança lê e confere o que já tem em casa.',
      teacher:
        'Passe a palavras de três sílabas e frases curtas. Peça que releiam a mesma lista em duplas, até sair sem esforço.',
    },
    '4': {
      parent: 'Leiam um livro curto, uma frase cada um. Ajude só nas palavras mais difíceis.',
      teacher:
        'Apresente sílabas como PRA e POR e ofereça livros curtos para a criança ler por conta própria.',
    },
  },
  y2: {
    goal: 'ler palavras com sílabas mais difíceis, como PRATO',
    '1': {
      parent:
        'Escreva palavras simples, como MALA e BOTA. Se a criança travar, mostre uma sílaba por vez. Se ler bem, tente PRATO e PORTA.',
      teacher:
        'Veja se a criança lê sílabas simples. Se não, ensine a emendar consoante e vogal; se sim, apresente uma sílaba complexa por vez.',
    },
    '2': {
      parent: 'Escreva PATO e PRATO, POTE e POSTE. Leiam devagar e achem a letra que mudou a palavra.',
      teacher:
        'Contraste pares como PATO e PRATO, POTE e POSTE. Fique num tipo de sílaba até a leitura sair segura.',
    },
    '3': {
      parent:
        'Escolham um texto bem curto. Leia primeiro, depois leiam ao mesmo tempo, e por fim só a criança lê.',
      teacher:
        'Faça leitura repetida de uma quadrinha, em duplas. Antes, treine as palavras de sílaba complexa.',
    },
    '4': {
      parent: 'Peça que a criança leia uma história para alguém da casa, fazendo a voz dos personagens.',
      teacher: 'Trabalhe ritmo e entonação com leitura dramatizada e textos um pouco mais longos.',
    },
  },
  y3: {
    goal: 'ler sem tropeços palavras novas e frases inteiras',
    '1': {
      parent:
        'Num momento a sós, escreva palavras curtas de que a criança gosta: BOLA, TIME, MOTO. Leiam uma sílaba por vez, sem pressa.',
      teacher:
        'Sonde a leitura de sílabas simples e recomece de onde a criança trava, com palavras próprias da idade. Evite a leitura diante da turma.',
    },
    '2': {
      parent:
        'Escolham cinco palavras compridas de uma embalagem. Separem as sílabas com lápis, leiam por partes e depois de uma vez.',
      teacher:
        'Ensine a dividir palavras longas em sílabas e trabalhe uma regra de contexto por vez. Releia as mesmas palavras em frases.',
    },
    '3': {
      parent: 'A criança escolhe uma piada ou letra de música, ensaia três vezes e lê para a família.',
      teacher:
        'Faça leitura repetida de um parágrafo, em duplas, marcando as pausas. Retome as palavras em que houve tropeço.',
    },
    '4': {
      parent: 'Comecem um livro com capítulos. Cada um lê uma página em voz alta.',
      teacher: 'Proponha um jornal falado ou teatro lido, com textos mais longos e palavras pouco comuns.',
    },
  },
} as const;

export const decodingGames = {
  wordOrDrawing: {
    parent:
      'Desenhe uma bola e escreva BOLA ao lado. Pergunte: onde está escrito? Repitam com as embalagens da cozinha.',
    teacher:
      'Mostre capas de livros e rótulos. Peça que a criança aponte o que é para ler e o que é desenho.',
  },
  wordByInitial: {
    parent:
      'Escreva UVA e OVO. Pergunte onde está UUUVA, esticando o começo. Olhem a primeira letra para conferir.',
    teacher:
      'Mostre três crachás com iniciais diferentes. Diga um nome, alongando o começo, e pergunte como a criança o achou.',
  },
  vowelPairs: {
    parent: 'Escreva cada vogal num papel. Juntem duas e leiam fazendo cena: OI, AI, AU, UI!',
    teacher: 'Duas crianças seguram vogais e se aproximam, emendando os sons até formar OI, AI ou EU.',
  },
  simpleSyllables: {
    parent:
      'Escreva L num papel e deslize até cada vogal, esticando o som: LLLA, LLLI. Depois mostre as sílabas fora de ordem.',
    teacher:
      'Deslize uma consoante até cada vogal, emendando os sons. Depois sorteie as sílabas, para não virar recitação.',
  },
  simpleWords: {
    parent: 'Escreva BOLA, BOTA, BOCA e BOLO. Diga uma, e a criança procura, lendo com o dedo até o fim.',
    teacher:
      'Escreva palavras que começam igual, como BOLA, BOTA e BOCA. Dite uma e peça que a criança justifique a escolha.',
  },
  complexSyllables: {
    parent: 'Escreva TEM, PATO e FIO. Ponha um R e leiam de novo: TREM, PRATO, FRIO.',
    teacher: 'Com letras móveis, mude o R de lugar e peça a leitura: PATO, PRATO, PARTO. Repita com L e S.',
  },
  contextReading: {
    parent: 'Escreva CARO e CARRO, FACA e FAÇA. A criança lê cada par e inventa uma frase para cada palavra.',
    teacher:
      'Leia com a turma pares como CARO e CARRO, ASA e ASSA. Peça que marquem as letras vizinhas que decidem o som.',
  },
  pseudowords: {
    parent:
      'Invente nomes de monstros e escreva: FOBA, MIPO, LUTEFA. A criança lê cada nome e desenha o preferido.',
    teacher:
      'Sorteie sílabas já ensinadas e junte. A criança lê e diz se a palavra existe: assim não dá para adivinhar.',
  },
  sentenceAloud: {
    parent:
      'Brinquem de eco: você lê uma frase, com o dedo embaixo, e a criança lê a mesma frase logo depois.',
    teacher:
      'Leia uma frase como modelo, depois em coro, e por fim só a criança. Marque as pausas com barras.',
  },
} as const;
