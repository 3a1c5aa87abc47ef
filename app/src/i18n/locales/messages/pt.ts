export const pt = {
  title: 'Mensagens',
  none: 'Nenhuma mensagem',
  noneHint: 'As comunicações oficiais aparecem aqui.',
  read: 'Lida',
  unread: 'Não lida',
} as const;
