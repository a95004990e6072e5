export const account = {
  settings: {
    title: 'Ajustes',
    childMode: 'Modo criança',
    changePin: 'Trocar o PIN',
    createPin: 'Criar o PIN',
    voice: 'Voz',
    about: 'Sobre o $t(appName)',
    data: 'Seus dados',
    version: '$t(appName) {{version}}',
  },
  signOut: {
    action: 'Sair da conta',
    title: 'Sair da conta?',
    message:
      'Os dados saem deste aparelho e continuam guardados na sua conta. Para entrar de novo, você vai precisar de internet.',
    unsent:
      'Há mudanças que ainda não foram enviadas. Se sair agora, elas se perdem. Para guardar tudo, conecte-se à internet antes de sair.',
    confirm: 'Sair',
    confirmUnsent: 'Sair e perder as mudanças',
    failed: 'Não deu para apagar tudo deste aparelho. Entre e saia de novo.',
  },
  profile: {
    title: 'Minha conta',
    saveName: 'Salvar nome',
    nameSaved: 'Nome salvo.',
    passwordTitle: 'Trocar a senha',
    currentPassword: 'Senha atual',
    savePassword: 'Salvar senha nova',
    passwordSaved: 'Senha trocada.',
  },
  deletion: {
    title: 'Excluir conta e dados',
    whatTitle: 'O que será apagado',
    what: 'A sua conta, as crianças, as turmas, as respostas, os relatórios e os planos. Se quiser guardar um relatório, salve o PDF antes.',
    whenTitle: 'Não dá para desfazer',
    when: 'A conta é bloqueada agora, em todos os aparelhos. Tudo é apagado em até 30 dias, ou seja, até {{date}}.',
    password: 'Sua senha, para confirmar',
    submit: 'Excluir tudo',
    notRequested: 'Nada foi pedido, e a sua conta continua como estava. {{reason}}',
  },
} as const;
