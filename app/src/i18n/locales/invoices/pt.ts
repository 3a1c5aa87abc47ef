export const pt = {
  none: 'Nenhuma nota fiscal',
  noneHint: 'As notas de serviço (NFSe) aparecem aqui.',
  number: 'Nota {{number}}',
  parties: 'De {{issuer}} para {{taker}}',
} as const;
