export const pt = {
  title: 'Processos',
  none: 'Nenhum processo',
  noneHint: 'Seus processos na prefeitura aparecem aqui.',
} as const;
