import type {Props as FieldProps} from '@/components/molecules/Field';

/** The icon, keyboard and autofill of each kind of account field. */
export const FIELD_KINDS = {
  cpf: {icon: 'badge', inputMode: 'numeric', autoComplete: 'username'},
  name: {icon: 'person-outline', autoComplete: 'name', autoCapitalize: 'words'},
  email: {
    icon: 'mail-outline',
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  phone: {icon: 'phone', inputMode: 'tel', autoComplete: 'tel'},
  password: {
    icon: 'lock-outline',
    secret: true,
    autoComplete: 'current-password',
  },
  newPassword: {
    icon: 'lock-outline',
    secret: true,
    autoComplete: 'new-password',
  },
  counterCode: {
    icon: 'key',
    autoComplete: 'off',
    autoCapitalize: 'characters',
    autoCorrect: false,
  },
} as const satisfies Record<string, Partial<FieldProps>>;
