export const pt = {
  title: 'Mensagens',
  none: 'Nenhuma mensagem',
  noneHint: 'As comunicações oficiais aparecem aqui.',
  read: 'Lida',
  unread: 'Não lida',
  one: 'Mensagem',
  from: 'Prefeitura',
  to: 'Para',
  sentAt: 'Enviada em',
  readAt: 'Lida em',
  attachments: 'Anexos',
  legalEffect: 'Abrir uma mensagem registra sua ciência na prefeitura.',
  servedOn: 'Ciência automática em {{day}}',
  servedUnlessRead: 'Se não for aberta antes, conta como recebida em {{day}}.',
  offline:
    'Conecte-se à internet para abrir: a primeira leitura é registrada na prefeitura.',
} as const;
