export const pt = {
  title: 'Assinaturas',
  none: 'Nada para assinar',
  noneHint: 'Os pedidos de assinatura aparecem aqui.',
  state: {
    pending: 'Pendente',
    signed: 'Assinado',
    declined: 'Recusado',
    expired: 'Solicitação expirada',
  },
} as const;
