export const legal = {
  /** Stored with each new account as the text it agreed to. Raise it when the terms or the notice change. */
  version: '1',
  versionLabel: 'Versão $t(legal.version)',
  terms: {
    title: 'Termos de uso',
    topics: [
      {
        title: 'Para que serve',
        text: 'O $t(appName) ajuda crianças da pré-escola ao 3º ano a ler e a escrever. É de graça e não tem propaganda.',
      },
      {
        title: 'Quem pode ter conta',
        text: 'Adultos com 18 anos ou mais: mães, pais, outros responsáveis e professores. A criança usa o aparelho do adulto, no modo criança.',
      },
      {
        title: 'Autorização do responsável',
        text: 'Só cadastre uma criança se você é responsável por ela. Quem dá aula precisa pedir antes a autorização da mãe, do pai ou do responsável de cada criança, e guardar essa autorização.',
      },
      {
        title: 'O relatório não é um laudo',
        text: 'Ele mostra por onde começar a praticar. Não substitui a avaliação da escola nem a de um profissional de saúde.',
      },
      {
        title: 'Cuide da sua conta',
        text: 'Não passe a senha nem o PIN para outras pessoas. Escreva só o primeiro nome ou o apelido da criança.',
      },
      {
        title: 'Atividades no papel',
        text: 'Você pode imprimir e copiar as folhas para usar em casa ou na escola.',
      },
      { title: 'Para deixar de usar', text: 'Você pode excluir a conta quando quiser, em Ajustes.' },
    ],
  },
  privacy: {
    title: 'Privacidade',
    topics: [
      {
        title: 'O que guardamos sobre a criança',
        text: 'O primeiro nome ou apelido, o ano escolar, o desenho escolhido e a turma. Também as respostas, o tempo que levou, os níveis, o plano e as notas das atividades, com as datas.',
      },
      {
        title: 'O que guardamos sobre você',
        text: 'O nome, o e-mail, se é da família ou dá aula, e quando aceitou os termos. A senha e o PIN ficam embaralhados. Por segurança, o servidor anota a hora de cada acesso, o endereço de internet (IP) e o tipo de aparelho.',
      },
      {
        title: 'O que nunca pedimos',
        text: 'Foto, voz, data de nascimento, documento ou endereço. O aplicativo não usa microfone, câmera nem localização.',
      },
      {
        title: 'Para que usamos',
        text: 'Só para fazer o relatório, montar o plano e mostrar o progresso. Não vendemos, não repassamos e não usamos os dados para propaganda.',
      },
      {
        title: 'Onde ficam e quem vê',
        text: 'Ficam no seu aparelho e no nosso servidor, hospedado pela empresa Supabase, que pode estar fora do Brasil. No caminho, vão protegidos por criptografia. Nenhuma outra conta vê as suas crianças. Um serviço de e-mail recebe o seu endereço só para enviar os códigos.',
      },
      {
        title: 'A autorização é do responsável',
        text: 'A Lei Geral de Proteção de Dados (LGPD, artigo 14) pede a autorização da mãe, do pai ou do responsável. Para retirar a autorização, exclua a criança ou peça isso a quem a cadastrou.',
      },
      {
        title: 'Como apagar',
        text: 'Ao excluir uma criança, os dados dela são apagados assim que houver internet. Ficam só códigos sem nome, para ela não reaparecer. Ao excluir a conta, em Ajustes, ela é bloqueada na hora e tudo é apagado em até 30 dias.',
      },
      {
        title: 'O que pode demorar mais',
        text: 'As cópias de segurança e os registros de acesso da hospedagem somem sozinhos algum tempo depois. Um aparelho sem internet apaga os dados quando abrir o aplicativo com internet. O que você imprimiu ou enviou fica com quem recebeu.',
      },
      {
        title: 'Seus direitos',
        text: 'Você pode ver, corrigir e apagar os dados no próprio aplicativo. Para outros pedidos, fale com quem publica o $t(appName): o nome e o contato estão na página do aplicativo na loja. Você também pode reclamar na ANPD, o órgão do governo que cuida da proteção de dados.',
      },
    ],
  },
  credits: {
    title: 'Créditos',
    topics: [
      {
        title: 'Perguntas, histórias e músicas',
        text: 'Criadas para o $t(appName) com inteligência artificial.',
      },
      {
        title: 'Figuras e ícones',
        text: 'Noto Emoji, do Google (licença Apache 2.0). Feather, de Cole Bemis (licença MIT).',
      },
      {
        title: 'Letras',
        text: 'Andika, da SIL International. Playwrite BR, da TypeTogether. Urbanist, de Corey Hu. Todas com a licença SIL Open Font 1.1.',
      },
      {
        title: 'Sons',
        text: 'Falas geradas com o eSpeak NG. Músicas tocadas com o FluidSynth e os instrumentos FluidR3 GM, de Frank Wen (licença MIT).',
      },
      {
        title: 'Currículo',
        text: 'Códigos da Base Nacional Comum Curricular (BNCC), consultados em bncc.dev, mantido pela Profy (licença CC BY 4.0). As explicações são nossas.',
      },
    ],
  },
} as const;
