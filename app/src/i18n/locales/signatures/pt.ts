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
  one: 'Assinatura',
  taxpayer: 'Em nome de',
  deadline: 'Prazo',
  signedAt: 'Assinado em',
  declinedAt: 'Recusado em',
  kind: 'Assinatura eletrônica simples.',
  sign: 'Assinar',
  decline: 'Recusar',
  prompt: 'Confirme que é você para assinar',
  lock: {
    no_lock:
      'Este aparelho não tem bloqueio de tela. Defina um PIN ou a biometria nos ajustes do aparelho para assinar.',
    failed: 'Não confirmamos que é você. Nada foi assinado.',
  },
  password: {
    title: 'Confirme que é você',
    message: 'No navegador, a senha da conta substitui a biometria.',
    label: 'Senha',
    confirm: 'Confirmar e assinar',
  },
  reason: {
    title: 'Recusar a assinatura?',
    message: 'A prefeitura recebe o motivo. Não é possível desfazer.',
    label: 'Motivo',
    confirm: 'Confirmar recusa',
  },
} as const;
