export const pt = {
  title: 'Processos',
  none: 'Nenhum processo',
  noneHint: 'Seus processos na prefeitura aparecem aqui.',
  one: 'Processo',
  number: 'Número',
  taxpayer: 'Interessado',
  step: 'Etapa atual',
  timeline: 'Andamento',
  noMovements: 'Ainda não há movimentações.',
} as const;
