<div lang="pt-BR">
  <h2>Confirme o seu e-mail</h2>
  <p>Digite este código no aplicativo:</p>
  <p style="font-size: 32px; font-weight: bold; letter-spacing: 4px">{{ .Token }}</p>
  <p>Se você não criou uma conta, pode ignorar esta mensagem.</p>
</div>
