export const pt = {
  share: 'Compartilhar PDF',
  offline: 'Conecte-se à internet para ver o documento.',
  unreadable:
    'Não foi possível mostrar este documento. Compartilhe para abrir em outro app.',
} as const;
