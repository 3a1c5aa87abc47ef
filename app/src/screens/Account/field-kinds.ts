import {formatPhone, readPhone} from '@guiche/core/documents/phone';
import {formatTaxId} from '@guiche/core/documents/tax-id';
import type {Props as FieldProps} from '@/components/molecules/Field';

type Kind = Partial<FieldProps> & {tidy?: (text: string) => string};

/** The icon, keyboard and autofill of each kind of account field. */
export const FIELD_KINDS = {
  cpf: {
    icon: 'badge',
    inputMode: 'numeric',
    autoComplete: 'username',
    tidy: text => (/^\d{11}$/.test(text) ? formatTaxId(text) : text),
  },
  name: {icon: 'person-outline', autoComplete: 'name', autoCapitalize: 'words'},
  email: {
    icon: 'mail-outline',
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  phone: {
    icon: 'phone',
    inputMode: 'tel',
    autoComplete: 'tel',
    tidy: text => formatPhone(readPhone(text) ?? text),
  },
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
} as const satisfies Record<string, Kind>;
