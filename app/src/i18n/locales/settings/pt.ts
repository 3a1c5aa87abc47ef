export const pt = {
  cpf: 'CPF {{cpf}}',
  device: 'Aparelho vinculado',
  boundAt: 'Desde {{when}}',
  notifications: 'Avisos',
  notifyDebts: 'Débitos e vencimentos',
  notifyMessages: 'Mensagens oficiais',
  notifySignatures: 'Pedidos de assinatura',
  lead: 'Avisar antes do vencimento',
  days_one: '1 dia',
  days_other: '{{count}} dias',
  permission: {
    title: 'As notificações estão desligadas',
    message:
      'O Guichê funciona sem elas, mas você só verá as novidades ao abri-lo. Ligue-as nas permissões do aparelho ou do navegador.',
    allow: 'Permitir notificações',
    open: 'Abrir ajustes do aparelho',
  },
  language: {
    title: 'Idioma',
    system: 'O mesmo do aparelho',
    pt: 'Português',
    en: 'English',
  },
  theme:
    'O tema claro ou escuro e o tamanho do texto seguem os ajustes do aparelho.',
  password: {
    title: 'Trocar senha',
    intro:
      'Você continua conectado neste aparelho e recebe um aviso por e-mail.',
    unanswered:
      'Ficamos sem resposta. Tente de novo. Se a senha atual for recusada, a nova já está valendo.',
    current: 'Senha atual',
    action: 'Salvar nova senha',
    done: 'Senha alterada.',
  },
  email: {
    title: 'Trocar e-mail',
    intro:
      'Vamos enviar um código ao novo endereço. O e-mail que a prefeitura tem no cadastro não muda.',
    new: 'Novo e-mail',
    action: 'Enviar código',
    sent: 'Enviamos um código para {{email}}.',
    confirm: 'Confirmar e-mail',
    again: 'Corrigir ou enviar de novo',
    done: 'E-mail alterado.',
  },
  signOut: {
    action: 'Sair da conta',
    title: 'Sair da conta?',
    message:
      'Os dados guardados neste aparelho serão apagados e os avisos param. Tudo volta quando você entrar de novo.',
    confirm: 'Sair',
  },
} as const;
