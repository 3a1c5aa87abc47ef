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
} as const;
