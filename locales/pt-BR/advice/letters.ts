export const letters = {
  pre: {
    goal: 'saber o que é letra e reconhecer algumas pelo nome',
    '1': {
      parent:
        'Escreva bem grande a primeira letra do nome da criança. Diga o nome da letra, passem o dedo nela e procurem outra igual em casa.',
      teacher:
        'Comece pela inicial do nome: mostre no crachá, diga o nome da letra e peça que a criança a modele com massinha.',
    },
    '2': {
      parent:
        'Escreva o nome da criança, uma letra em cada papel. Embaralhe e montem de novo, dizendo o nome de cada letra.',
      teacher:
        'Com letras móveis, peça que a criança monte o próprio nome e nomeie as letras. Apresente duas ou três novas por semana.',
    },
    '3': {
      parent: 'Na rua ou no mercado, escolham uma letra nova e vejam quem a encontra mais vezes.',
      teacher: 'Faça um bingo com as iniciais da turma, incluindo as letras que a criança ainda não nomeia.',
    },
    '4': {
      parent: 'Escolham uma letra e pensem em coisas que começam com ela: B de BOLA, de BOLO, de BANANA.',
      teacher:
        'Ligue as letras conhecidas ao som: monte com a turma um alfabeto com desenhos das próprias crianças.',
    },
  },
  y1: {
    goal: 'saber o nome e o som das letras, maiúsculas e minúsculas',
    '1': {
      parent:
        'Escreva as vogais e as letras do nome da criança em papéis. Mostre três por vez, com uma palavra para cada: A de ABELHA.',
      teacher:
        'Veja quais letras a criança já nomeia. Ensine duas ou três por vez, com nome, som, traçado e uma palavra de apoio.',
    },
    '2': {
      parent:
        'Mostre letras em papéis e façam dois montes: “já sei” e “vou aprender”. Treinem três do segundo monte.',
      teacher:
        'Revise com cartões, misturando quatro letras conhecidas a cada letra nova. Peça o nome, o som e uma palavra.',
    },
    '3': {
      parent:
        'Desenhe uma letra com o dedo nas costas da criança. Ela adivinha e diz uma palavra que começa assim.',
      teacher:
        'Dite palavras e peça só a letra inicial, em maiúscula e minúscula. Anote as letras que ainda faltam.',
    },
    '4': {
      parent: 'Peguem uma embalagem e juntem as letras conhecidas para ler as primeiras sílabas.',
      teacher:
        'Use as letras para formar sílabas e palavras, e apresente a cursiva ao lado da letra de imprensa.',
    },
  },
  y2: {
    goal: 'saber o som das letras, ler a cursiva e não confundir b, d, p e q',
    '1': {
      parent:
        'Escreva o alfabeto em letra de forma, fora de ordem, e veja quais letras a criança sabe. Treinem três das outras, com nome e som.',
      teacher:
        'Sonde o alfabeto em letra de imprensa, fora de ordem. Ensine nome e som das que faltam antes de cobrar a cursiva.',
    },
    '2': {
      parent:
        'Escolham três letras que confundem. Escrevam cada uma de vários jeitos, dizendo o som dela em voz alta.',
      teacher:
        'Deixe na mesa um alfabeto com os quatro tipos de letra. Treine uma letra difícil por vez, com som e traçado.',
    },
    '3': {
      parent: 'Escreva um bilhete curto com letra de mão. A criança lê e marca as letras que deram trabalho.',
      teacher:
        'Peça que a criança passe palavras da letra de imprensa para a cursiva e confira com um colega.',
    },
    '4': {
      parent:
        'Procurem letras de formatos diferentes em rótulos e placas. Quem consegue ler a mais enfeitada?',
      teacher: 'Ofereça textos com tipos variados de letra e peça listas em ordem alfabética.',
    },
  },
  y3: {
    goal: 'ler a cursiva, as duplas CH, LH e NH e os vários sons de C, G, R e S',
    '1': {
      parent:
        'Escreva em letra de forma nomes de times ou artistas de que a criança gosta. Vejam o nome e o som de cada letra e anotem as que faltam.',
      teacher:
        'Sonde, em particular, o nome e o som de cada letra. Ensine as que faltam com palavras do interesse da criança; os dígrafos vêm depois.',
    },
    '2': {
      parent:
        'Escreva pares como BOLA e BOLHA, SONO e SONHO. Leiam em voz alta e vejam o que uma letra a mais muda.',
      teacher:
        'Trabalhe um caso por vez, com pares como BOLA e BOLHA ou CARO e CARRO. Registre a descoberta num cartaz.',
    },
    '3': {
      parent:
        'Procurem em embalagens uma letra que muda de som, como C ou G. Separem as palavras pelo som que ela faz.',
      teacher:
        'Peça que agrupem palavras pelo som de C, G, R ou S e expliquem a regra olhando as letras vizinhas.',
    },
    '4': {
      parent: 'Descubram os sons do X: XÍCARA, TÁXI, EXAME. Quem acha outra palavra para cada som?',
      teacher: 'Proponha investigar os sons do X e usar o dicionário para conferir as descobertas.',
    },
  },
} as const;

export const letterGames = {
  letterOrSymbol: {
    parent: 'Desenhe letras, números e rabiscos misturados numa folha. A criança faz uma roda só nas letras.',
    teacher:
      'Misture cartões com letras, números e desenhos. A criança separa as letras e confere no alfabeto da parede.',
  },
  letterNames: {
    parent:
      'Espalhe cinco letras de papel no chão. Diga o nome de uma, e a criança pula nela. Depois ela diz, e você pula.',
    teacher:
      'Ponha cinco letras móveis na mesa. Primeiro peça “mostre o M”; depois aponte e pergunte “que letra é esta?”.',
  },
  letterSounds: {
    parent:
      'Escreva F, M e S. Diga uma palavra esticando o começo, como MMMALA, e a criança aponta a letra. Depois mude as letras.',
    teacher:
      'Dê três letras a cada criança. Diga uma palavra alongando o primeiro som, e cada uma levanta a letra dele.',
  },
  letterCase: {
    parent:
      'Faça um jogo da memória com seis pares de papel: A com a, B com b. Quem achar o par diz o nome da letra.',
    teacher:
      'Escreva nomes da turma em maiúsculas e em minúsculas. A criança forma os pares e compara letra por letra.',
  },
  cursive: {
    parent:
      'Escreva cinco palavras em letra de forma e em letra de mão. A criança liga os pares e passa o lápis por cima.',
    teacher:
      'Trace a letra cursiva no quadro, narrando o movimento. Depois peça que pareiem palavras em cursiva e em imprensa.',
  },
  mirrorLetters: {
    parent:
      'Treinem só o b: desce o traço e faz a barriga para a frente, dizendo “b de bola”. Deixem d, p e q para outros dias.',
    teacher:
      'Fixe uma letra por vez, com traçado narrado e palavra de apoio. Só então peça que a encontrem entre b, d, p e q.',
  },
  digraphs: {
    parent: 'Escreva FILA, BICO e SONO. A criança põe um H e lê o que virou: FILHA, BICHO, SONHO.',
    teacher:
      'Use CH, LH e NH como uma peça só nas letras móveis. Transforme FILA em FILHA, BICO em BICHO e SONO em SONHO.',
  },
  letterValues: {
    parent:
      'Escreva CASA, CEBOLA, COPO e CIDADE. Leiam e separem pelo som do C. Outro dia, façam com GATO e GELO.',
    teacher:
      'Liste palavras com CA, CE, CI, CO e CU. A turma separa pelo som e formula a regra. Repita com G, R e S.',
  },
} as const;
