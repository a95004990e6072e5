<div lang="pt-BR">
  <h2>Troque a sua senha</h2>
  <p>Digite este código no aplicativo:</p>
  <p style="font-size: 32px; font-weight: bold; letter-spacing: 4px">{{ .Token }}</p>
  <p>Se não foi você que pediu, ignore esta mensagem. A sua senha continua a mesma.</p>
</div>
