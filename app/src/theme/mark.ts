/** The mark: a clerk in the arched window of a service counter, 64 by 64. */
export const MARK = {
  side: 64,
  arch: 'M10 47V28a22 22 0 0 1 44 0v19h-6V28a16 16 0 0 0-32 0v19z',
  clerk:
    'M32 21a6.5 6.5 0 1 1 0 13a6.5 6.5 0 1 1 0-13zM21 47a11 10.5 0 0 1 22 0z',
  counter: 'M7 50h50a3.5 3.5 0 0 1 0 7H7a3.5 3.5 0 0 1 0-7z',
} as const;
