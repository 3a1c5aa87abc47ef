export const pt = {
  privacy: 'Como cuidamos dos seus dados',
  unanswered:
    'Ficamos sem resposta. Tente de novo. Se o código for recusado, o pedido já tinha chegado: entre com a nova senha.',
  field: {
    cpf: 'CPF',
    name: 'Nome completo',
    email: 'E-mail',
    emailHint: 'De preferência, o que a prefeitura já tem.',
    phone: 'Telefone com DDD',
    password: 'Senha',
    newPassword: 'Nova senha',
    passwordHint: 'Pelo menos 8 caracteres.',
    code: 'Código de 6 dígitos',
    counterCode: 'Código de recuperação',
  },
  welcome: {
    subtitle: 'A prefeitura no seu celular, sem fila.',
    check: 'Sua cidade está no Guichê?',
    charter:
      'Toque em uma cidade disponível para ver os serviços dela, mesmo sem conta.',
  },
  cities: {
    search: 'Nome da cidade',
    available: 'Disponível',
    unavailable: 'Ainda não disponível',
    openCharter: 'ver serviços',
    none: 'Nenhuma cidade com esse nome. Confira como está escrito.',
    more: 'Há mais cidades. Digite o nome inteiro e a sigla do estado.',
  },
  signIn: {
    title: 'Entre na sua conta',
    subtitle: 'Use seu CPF e sua senha.',
    action: 'Entrar',
    forgot: 'Esqueci a senha',
  },
  register: {
    title: 'Crie sua conta',
    subtitle: 'Uma conta para todas as suas cidades.',
    action: 'Criar conta',
    signIn: 'Entrar na conta que já existe',
    notMine:
      'Não foi você quem criou essa conta? A prefeitura pode devolver o seu CPF.',
  },
  leave: {
    title: 'Descartar o que você digitou?',
    confirm: 'Descartar',
    stay: 'Continuar preenchendo',
  },
  demoMail: {
    message: 'Na demonstração, os e-mails chegam a um correio de teste.',
    open: 'Abrir o correio',
  },
  binding: {
    title: 'Vincule este aparelho',
    subtitle: 'Sua conta só abre em um aparelho por vez.',
    yourEmail: 'o seu e-mail',
    sending: 'Estamos enviando um código para {{email}}.',
    sent: 'Enviamos um código para {{email}}. Se não chegar, veja a caixa de spam.',
    action: 'Vincular aparelho',
    resend: 'Enviar outro código',
    unanswered:
      'A conexão falhou. Se o código não chegar ao seu e-mail, peça outro.',
    resent: 'Enviamos um novo código.',
    replaceTitle: 'Trocar de aparelho?',
    replaceMessage:
      'Sua conta está vinculada a outro aparelho ({{name}}). Ele perde o acesso agora, e só este abrirá a conta.',
    replace: 'Usar este aparelho',
    replacedTitle: 'Sua conta passou para outro aparelho',
    replaced:
      'Apagamos os dados que estavam aqui. Para voltar a usar este, informe seu CPF e sua senha. Se não foi você, volte ao início e troque a senha.',
    leave: 'Voltar ao início',
  },
  reset: {
    title: 'Crie outra senha',
    subtitle: 'O código vai para o e-mail da conta.',
    sendCode: 'Enviar código',
    haveCode: 'Já recebi um código',
    sent: 'Se o CPF {{cpf}} tem uma conta, enviamos um código para o e-mail dela.',
    action: 'Salvar e entrar',
    done: 'Senha alterada.',
  },
  recover: {
    entry: 'Recuperar conta na prefeitura',
    title: 'Recupere sua conta',
    subtitle: 'Para quem perdeu o e-mail ou teve o CPF usado por outra pessoa.',
    how: 'Leve um documento com foto ao atendimento da prefeitura e peça um código de recuperação do Guichê.',
    city: 'Cidade que deu o código',
    noCity: 'Escolha a cidade na lista.',
    action: 'Recuperar conta',
    confirmTitle: 'Apagar a conta antiga?',
    confirmMessage:
      'A conta que hoje usa este CPF será apagada, e o e-mail dela será avisado. Você começa uma nova e vincula suas cidades de novo. Seus débitos não mudam.',
    confirm: 'Apagar e recomeçar',
  },
} as const;
