import type {Translation} from '../../translation';
import type {pt} from './pt';

export const en: Translation<typeof pt> = {
  required: 'Fill in this field.',
  invalid: 'Check what you typed.',
  too_long: 'This text is too long.',
  cpf_invalid: 'Invalid CPF. Check the 11 digits.',
  phone_invalid: 'Invalid phone. Type the area code and the number.',
  email_invalid: 'Invalid e-mail. Example: name@example.com',
  name_incomplete: 'Type your first and last names.',
  password_short: 'Use at least 8 characters.',
};
