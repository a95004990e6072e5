export const auth = {
  failures: {
    wrongCredentials: 'E-mail ou senha incorretos.',
    wrongPassword: 'Senha incorreta.',
    emailTaken: 'Já existe uma conta com este e-mail. Entre com a sua senha.',
    emailInvalid: 'Confira o e-mail. Exemplo: ana@email.com',
    emailUnconfirmed: 'Confirme o seu e-mail antes de entrar.',
    weakPassword: 'Esta senha é fácil de adivinhar. Use uma maior, com letras e números.',
    samePassword: 'A senha nova precisa ser diferente da atual.',
    wrongCode: 'Código errado ou vencido. Confira ou peça outro.',
    beingDeleted: 'Esta conta está sendo excluída. Em até 30 dias, o e-mail fica livre para uma conta nova.',
    tooManyTries: 'Foram muitas tentativas. Espere alguns minutos e tente de novo.',
    unreachable: 'Sem conexão. Confira a internet e tente de novo.',
    unexpected: 'Algo deu errado do nosso lado. Tente de novo daqui a pouco.',
  },
  insecureUrl: 'Este endereço não é seguro (https), por isso nada foi enviado nem baixado.',
} as const;
