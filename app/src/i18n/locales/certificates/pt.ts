export const pt = {
  none: 'Nenhuma certidão',
  noneHint: 'As certidões que você pedir aparecem aqui.',
  type: {
    clearance: 'Certidão de débitos',
    registration: 'Certidão de cadastro',
  },
  state: {
    issued: 'Emitida',
    refused: 'Recusada',
  },
  one: 'Certidão',
  request: 'Pedir certidão',
  send: 'Enviar pedido',
  again: 'Pedir de novo',
  whichType: 'Tipo',
  relationship: 'Cadastro',
  requestedAt: 'Pedida em',
  validUntil: 'Válida até {{day}}',
  blocking: 'Débitos que impedem a certidão',
  blockingHint:
    'Depois que a prefeitura confirmar o pagamento, peça a certidão de novo.',
  dueOn: 'Venceu em {{day}}',
  settled: 'Não está mais em aberto',
  pay: 'Emitir guia destes débitos',
  effect: {
    negative: 'Certidão negativa',
    positive_with_negative_effect: 'Positiva com efeitos de negativa',
  },
} as const;
