export const pt = {
  none: 'Nenhuma nota fiscal',
  noneHint: 'As notas de serviço (NFSe) aparecem aqui.',
  number: 'Nota {{number}}',
  parties: 'De {{issuer}} para {{taker}}',
  one: 'Nota fiscal',
  older: 'Ver notas mais antigas',
  issuedAt: 'Emissão',
  issuer: 'Prestador',
  taker: 'Tomador',
} as const;
