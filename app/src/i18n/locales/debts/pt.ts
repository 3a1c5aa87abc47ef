export const pt = {} as const;
