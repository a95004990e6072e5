export const spelling = {
  pre: {
    goal: 'achar a letra de um som da palavra, como o U de UVA',
    '1': {
      parent:
        'Diga UUUVA, esticando o começo, e escreva um U bem grande. A criança passa o dedo e repete. Façam outra vogal amanhã.',
      teacher:
        'Escreva diante da criança, dizendo o que faz: “UUUVA começa com U”. Ofereça só duas vogais para ela escolher.',
    },
    '2': {
      parent:
        'A criança desenha uma abelha, um ovo e uma uva. Digam cada nome devagar e escrevam a primeira letra ao lado.',
      teacher:
        'Dê as cinco vogais móveis e diga palavras devagar. A criança escolhe a vogal que ouviu no começo.',
    },
    '3': {
      parent:
        'Peça que a criança escreva do jeito dela o nome de um brinquedo. Elogie cada letra que combina com o som.',
      teacher:
        'Proponha a escrita espontânea de uma lista curta. Peça que a criança leia apontando o que escreveu.',
    },
    '4': {
      parent:
        'Façam a lista do mercado: a criança fala devagar e escreve as letras que ouvir. Não precisa ficar certo.',
      teacher:
        'Peça pelo menos uma letra para cada sílaba falada e compare as escritas em duplas, sem cobrar a forma correta.',
    },
  },
  y1: {
    goal: 'escrever palavras simples com uma letra para cada som',
    '1': {
      parent:
        'Escreva as letras de UVA em papéis e embaralhe. Falem a palavra bem devagar e montem, um som de cada vez. Depois, LUA e MALA.',
      teacher:
        'Dê só as letras de uma palavra curta e um quadrinho para cada som. Fale devagar e monte junto com a criança.',
    },
    '2': {
      parent:
        'Faça um tracinho para cada letra de BOLA e dite devagar. Depois a criança lê com o dedo e vê se faltou algo.',
      teacher:
        'Use cruzadinhas no quadro: o número de casas mostra que a sílaba pede mais de uma letra. Forme duplas de níveis próximos.',
    },
    '3': {
      parent:
        'Dite três palavras da cozinha. Escreva o certo ao lado e deixe a criança achar o que ficou diferente.',
      teacher:
        'Faça um ditado curto com revisão: a criança relê sílaba por sílaba e compara com a escrita do quadro.',
    },
    '4': {
      parent: 'Peça que a criança escreva a lista do mercado, com palavras maiores, como FARINHA e LARANJA.',
      teacher: 'Avance para palavras com sílabas complexas e para o ditado de frases curtas.',
    },
  },
  y2: {
    goal: 'escrever palavras como PRATO e CAMPO sem trocar sons parecidos',
    '1': {
      parent:
        'Dite palavras simples, como MALA e SUCO. A criança põe um feijão para cada som e depois troca cada feijão por uma letra.',
      teacher:
        'Dite quatro palavras simples e veja se há uma letra para cada som. Se não, trabalhe isso com letras móveis antes da ortografia.',
    },
    '2': {
      parent:
        'Dite quatro palavras parecidas, como PRATO, PRETO, PRIMO e PREGO. A criança fala devagar, escreve e lê para conferir.',
      teacher:
        'Escolha uma dificuldade por semana. Dite poucas palavras, parando para discutir a dúvida antes de escrever.',
    },
    '3': {
      parent: 'Escreva três palavras com um erro de propósito. A criança vira detetive e conserta.',
      teacher:
        'Faça ditado com revisão em duplas. Cada criança anota as palavras em que precisa prestar atenção.',
    },
    '4': {
      parent: 'Joguem forca com palavras compridas. A criança também escolhe e escreve as dela.',
      teacher: 'Apresente R e RR, S e SS, e peça que a criança revise a ortografia dos próprios textos.',
    },
  },
  y3: {
    goal: 'escrever palavras com RR, SS, GU, LH, NH, til e acento',
    '1': {
      parent:
        'Dite nomes curtos de coisas de que a criança gosta: MOTO, BOLA, JOGO. Vejam só se cada som ganhou uma letra. As regras vêm depois.',
      teacher:
        'Sonde se a escrita já é alfabética. Se não, trabalhe som e letra em grupo pequeno; se sim, ensine uma única regra por vez.',
    },
    '2': {
      parent:
        'Escolham uma regra só, como o RR. Achem cinco palavras com ela, cubram, escrevam de memória e confiram.',
      teacher:
        'Dê uma lista para a turma descobrir a regra, registre-a com as palavras das crianças e aplique num ditado curto.',
    },
    '3': {
      parent:
        'Olhem o caderno e escolham três palavras que deram dúvida. A criança escreve uma frase com cada uma.',
      teacher: 'Faça a releitura de um texto da própria criança, procurando uma regra de cada vez.',
    },
    '4': {
      parent: 'Brinquem de soletrar palavras que não têm regra, como HOJE, CHUVA e GIRAFA.',
      teacher: 'Trabalhe palavras frequentes de grafia irregular e o uso do dicionário na revisão.',
    },
  },
} as const;

export const spellingGames = {
  firstVowel: {
    parent:
      'Escreva as vogais em tampinhas. Diga AAABELHA, UUUVA, IIILHA, e a criança pega a letra do começo.',
    teacher:
      'Ponha uma vogal em cada caixa. Diga uma palavra, alongando o começo, e a criança escolhe a caixa.',
  },
  lastVowel: {
    parent: 'Brinquem de eco: TATU… U! SOFÁ… A! SACI… I! A criança aponta ou escreve a letra do eco.',
    teacher: 'Diga palavras com final forte, como TATU, SOFÁ e SACI. A turma faz o eco e levanta a vogal.',
  },
  firstConsonant: {
    parent:
      'Escreva F, M e S. Diga FFFOCA, e a criança escolhe a letra do começo, copia e desenha a foca ao lado.',
    teacher:
      'Ligue o som inicial aos nomes da turma: “MALA começa como MARIA”. A criança busca a letra no crachá.',
  },
  missingLetter: {
    parent:
      'Escreva BOLA e tampe uma letra com o dedo. Falem devagar para descobrir qual sumiu. Depois é a vez da criança.',
    teacher:
      'Escreva ATO no quadro, com uma lacuna antes, e teste letras: GATO, PATO, RATO. Depois ponha a lacuna no meio.',
  },
  regularWords: {
    parent:
      'Dite PATO, MALA e JANELA. A criança bate palmas nas sílabas, escreve uma por vez e lê para conferir.',
    teacher:
      'Dite uma palavra, conte os sons com a criança e desenhe uma casa para cada. Ela preenche e lê apontando.',
  },
  voicedPairs: {
    parent: 'Com a mão na garganta, digam FFF e VVV: no V, ela treme. Dite FACA e VACA, FILA e VILA.',
    teacher:
      'Com a mão na garganta, compare F e V. Dite pares como FACA e VACA; em outros dias, POTE e BOTE, TIA e DIA.',
  },
  contextSpelling: {
    parent:
      'Escreva CASA, COPO, QUEIJO e QUIABO. Descubram quando se usa QU: antes de E e de I. Depois dite outras.',
    teacher:
      'Monte duas colunas, com C e QU ou com R e RR. A turma olha as letras vizinhas, diz a regra e testa num ditado.',
  },
  complexSpelling: {
    parent: 'Dite PATO e depois PRATO, bem devagar. Que som entrou, e onde? Façam também com POTE e POSTE.',
    teacher:
      'Dite pares como PATO e PRATO, POTE e POSTE. A criança conta os sons e põe a letra nova no lugar.',
  },
  digraphSpelling: {
    parent:
      'Dite VELA e VELHA, SONO e SONHO, BICO e BICHO. A criança escreve e marca as duas letras que fazem um som só.',
    teacher:
      'Escreva palavras com lacuna para CH, LH ou NH. A criança testa as três duplas em voz alta e escolhe.',
  },
  nasals: {
    parent:
      'Com o dedo no nariz, digam MUDO e MUNDO. Escrevam as duas. Conte o segredo: antes de P e B, vai M.',
    teacher:
      'Contraste MUDO e MUNDO, TAPA e TAMPA, LÁ e LÃ. Depois leve a turma a descobrir o M antes de P e B.',
  },
  accents: {
    parent:
      'Escreva VOVO duas vezes. A criança põe os acentos para virar VOVÓ e VOVÔ. Depois dite CAFÉ, SOFÁ e BEBÊ.',
    teacher:
      'Liste oxítonas como SOFÁ, CAFÉ, VOVÔ, TATU e SACI. A turma descobre quais terminações levam acento.',
  },
} as const;
