export const writing = {
  y1: {
    goal: 'escrever o nome, palavras e uma frase que dê para ler',
    '1': {
      parent:
        'A criança faz um desenho, assina e escreve do jeito dela o que desenhou. Peça que leia para você e elogie a tentativa.',
      teacher:
        'Peça o nome e uma lista de quatro palavras, lidas com o dedo. Veja a hipótese de escrita e use o crachá como apoio.',
    },
    '2': {
      parent:
        'Façam uma lista de comidas preferidas. A criança fala cada palavra devagar e escreve os sons que ouvir.',
      teacher:
        'Proponha listas e legendas em duplas de hipóteses próximas. Pergunte: com que letra começa? O que vem depois?',
    },
    '3': {
      parent:
        'A criança desenha algo do dia e escreve uma frase. Antes, contem nos dedos quantas palavras ela vai ter.',
      teacher: 'Peça legendas de uma frase: a criança diz, conta as palavras, escreve e relê.',
    },
    '4': {
      parent: 'Troquem bilhetes curtos. Responda sempre, para a criança ver que escrever serve para algo.',
      teacher: 'Proponha bilhetes e convites de verdade, com duas ou três frases e ponto final.',
    },
  },
  y2: {
    goal: 'escrever frases e um bilhete que outra pessoa entenda',
    '1': {
      parent:
        'A criança dita um recado e você escreve, deixando uma palavra fácil para ela completar. Leiam o recado no fim.',
      teacher:
        'Seja escriba de uma frase da criança e deixe que ela escreva as palavras que consegue. Veja se já usa uma letra para cada som.',
    },
    '2': {
      parent:
        'A criança fala uma frase e você faz um traço para cada palavra. Ela escreve nos traços e põe o ponto.',
      teacher:
        'Planeje a frase na fala e marque um traço por palavra. Escreva um bilhete coletivo antes de pedir o individual.',
    },
    '3': {
      parent:
        'Peça um bilhete para alguém da casa. Antes de entregar, a criança lê em voz alta e vê se falta algo.',
      teacher:
        'Combine três pontos para revisar em duplas: o recado está claro? Há espaços? Há maiúscula e ponto?',
    },
    '4': {
      parent: 'Comecem um diário: duas ou três frases sobre a melhor parte do dia.',
      teacher: 'Proponha cartas e a reescrita de contos conhecidos, com começo, meio e fim.',
    },
  },
  y3: {
    goal: 'escrever uma história curta, com as ideias ligadas e pontuação',
    '1': {
      parent:
        'A criança conta algo que viveu e escolhe uma frase para escrever. Ajude palavra por palavra e elogie a ideia antes de corrigir.',
      teacher:
        'Separe criar de grafar: a criança conta a história, você anota, e ela escreve uma frase. Sonde se a escrita já é alfabética.',
    },
    '2': {
      parent:
        'Dobrem uma folha em três. A criança desenha o começo, o problema e o fim, e escreve uma frase em cada parte.',
      teacher:
        'Peça a reescrita de um conto conhecido, com um roteiro no quadro: quem, onde, problema e solução.',
    },
    '3': {
      parent: 'A criança lê em voz alta uma história que escreveu. Escolham uma coisa só para melhorar.',
      teacher: 'Revise um texto com a turma, com um foco por vez: repetições, conectivos ou pontuação.',
    },
    '4': {
      parent: 'Façam um livrinho de folhas dobradas, com uma história da criança e falas dos personagens.',
      teacher: 'Proponha narrativas com diálogo e parágrafos, revisadas para um mural ou livro da turma.',
    },
  },
} as const;

export const writingGames = {
  ownName: {
    parent: 'Escreva o nome da criança bem grande. Ela passa o dedo, copia e depois tenta sem olhar.',
    teacher:
      'Peça que a criança monte o nome com o crachá à vista, depois sem ele, e assine tudo o que fizer.',
  },
  writeWords: {
    parent:
      'Façam etiquetas para três coisas da casa. A criança fala devagar e escreve uma letra para cada som.',
    teacher:
      'Peça uma lista curta de um mesmo tema. A criança lê apontando, e você pergunta que som ainda está sem letra.',
  },
  writeSentence: {
    parent:
      'A criança inventa uma frase sobre um desenho. Contem as palavras, e ela escreve com um dedo de espaço entre elas.',
    teacher:
      'A criança diz a frase e põe uma tampinha por palavra. Depois escreve, recolhendo uma tampinha a cada espaço.',
  },
  writeNote: {
    parent:
      'Escrevam um bilhete de verdade, com três partes: para quem é, o recado e quem mandou. Depois entreguem.',
    teacher:
      'Mostre um bilhete sem destinatário ou sem assinatura e pergunte o que falta. Depois faça um correio na turma.',
  },
  plot: {
    parent:
      'Pergunte: quem é o personagem? Que problema teve? Como resolveu? A criança escreve uma frase para cada resposta.',
    teacher:
      'Planeje a história em três quadros: situação, problema e desfecho. A criança conta a um colega antes de escrever.',
  },
  linking: {
    parent:
      'Inventem uma história, uma frase cada um. Não vale dizer “aí”: usem “depois”, “mas” e “por isso”.',
    teacher:
      'Ponha no quadro um texto cheio de “aí” e de nomes repetidos. A turma troca por conectivos e pronomes.',
  },
  conventions: {
    parent:
      'Escreva duas frases sem ponto e sem maiúscula. A criança lê em voz alta, acha onde parar e conserta.',
    teacher: 'Escreva um trecho sem pontuação. As duplas leem em voz alta, pontuam e comparam as soluções.',
  },
} as const;
