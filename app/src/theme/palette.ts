const brand = {
  onNavy: '#FFFFFF',
  onNavyMuted: '#9AAFC7',
  navyRaised: '#1E3048',
  amber: '#C9972A',
  onAmber: '#0B1623',
  /** Codes are scanned, so they stay dark on white in both themes. */
  paper: '#FFFFFF',
  ink: '#000000',
  clear: 'transparent',
};

export const lightColors = {
  ...brand,
  navy: '#0D1B2A',
  primary: '#0D1B2A',
  onPrimary: '#FFFFFF',
  page: '#F4F6F9',
  card: '#FFFFFF',
  hairline: '#E8ECF2',
  outline: '#7C8AA0',
  text: '#0B1623',
  secondary: '#52647A',
  tile: '#FFF4DC',
  accent: '#7A5510',
  focus: '#A87A1A',
  paid: '#1E7A3A',
  pending: '#7A5510',
  overdue: '#B4232A',
  canceled: '#52647A',
  paidTint: '#E9F6ED',
  pendingTint: '#FFF4DC',
  overdueTint: '#FCEBEC',
  canceledTint: '#E8ECF2',
  pressed: '#E8ECF2',
  scrim: 'rgba(11, 22, 35, 0.6)',
  desk: '#D0D6E2',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...brand,
  navy: '#152238',
  primary: '#C9972A',
  onPrimary: '#0B1623',
  page: '#0A1628',
  card: '#141F31',
  hairline: '#3A4A60',
  outline: '#74869E',
  text: '#F6F8FB',
  secondary: '#BCC8D9',
  tile: '#253348',
  accent: '#E0AD3D',
  focus: '#E0AD3D',
  paid: '#41B86A',
  pending: '#E0A93F',
  overdue: '#F16A71',
  canceled: '#BCC8D9',
  paidTint: '#12302A',
  pendingTint: '#302A1E',
  overdueTint: '#341D2A',
  canceledTint: '#253348',
  pressed: '#1E2B40',
  scrim: 'rgba(2, 6, 12, 0.72)',
  desk: '#050B14',
};

/** A state's colour. Each has a tint that it can be read on. */
export type Tone = 'paid' | 'pending' | 'overdue' | 'canceled';

export const shadows = {
  card: '0 2px 8px rgba(11, 22, 35, 0.06)',
  raised: '0 8px 32px rgba(11, 22, 35, 0.24)',
} as const;
