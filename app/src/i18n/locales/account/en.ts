import type {Translation} from '../../translation';
import type {pt} from './pt';

export const en: Translation<typeof pt> = {
  privacy: 'How we look after your data',
  unanswered:
    'No answer came. Try again. If the code is refused, your request did arrive: sign in with the new password.',
  field: {
    cpf: 'CPF',
    name: 'Full name',
    email: 'E-mail',
    emailHint: 'Best if it is the one your city hall has.',
    phone: 'Phone with area code',
    password: 'Password',
    newPassword: 'New password',
    passwordHint: 'At least 8 characters.',
    code: '6-digit code',
    counterCode: 'Recovery code',
  },
  welcome: {
    subtitle: 'City hall on your phone, with no queue.',
    check: 'Is your city on Guichê?',
    charter: 'Tap an available city to see its services, even with no account.',
  },
  cities: {
    search: 'City name',
    available: 'Available',
    unavailable: 'Not yet available',
    openCharter: 'see services',
    none: 'No city has that name. Check the spelling.',
    more: 'There are more cities. Type the whole name and the state.',
  },
  signIn: {
    title: 'Sign in to your account',
    subtitle: 'Use your CPF and password.',
    action: 'Sign in',
    forgot: 'I forgot my password',
  },
  register: {
    title: 'Create your account',
    subtitle: 'One account for all your cities.',
    action: 'Register',
    signIn: 'Sign in to the existing account',
    notMine:
      'Did someone else create that account? City hall can give your CPF back.',
  },
  leave: {
    title: 'Discard what you typed?',
    confirm: 'Discard',
    stay: 'Keep filling in',
  },
  demoMail: {
    message: 'In the demo, e-mails go to a test mailbox.',
    open: 'Open the mailbox',
  },
  binding: {
    title: 'Bind this device',
    subtitle: 'Your account opens on one device at a time.',
    yourEmail: 'your e-mail',
    sending: 'We are sending a code to {{email}}.',
    sent: 'We sent a code to {{email}}. If it does not arrive, look in spam.',
    action: 'Bind device',
    resend: 'Send another code',
    unanswered:
      'The connection failed. If no code reaches your e-mail, ask for another.',
    resent: 'We sent a new code.',
    replaceTitle: 'Replace your device?',
    replaceMessage:
      'Your account is bound to another device ({{name}}). It loses access now, and only this one will open the account.',
    replace: 'Use this device',
    replacedTitle: 'Your account moved to another device',
    replaced:
      'We erased the data that was here. To use this one again, enter your CPF and password. If it was not you, go back to the start and reset your password.',
    leave: 'Back to the start',
  },
  reset: {
    title: 'Reset your password',
    subtitle: "The code goes to the account's e-mail.",
    sendCode: 'Send code',
    haveCode: 'I already have a code',
    sent: 'If CPF {{cpf}} has an account, we sent a code to its e-mail.',
    action: 'Save and sign in',
    done: 'Password changed.',
  },
  recover: {
    entry: 'Recover account at city hall',
    title: 'Recover your account',
    subtitle: 'If you lost your e-mail, or someone else used your CPF.',
    how: "Take a photo ID to the city hall's counter and ask for a Guichê recovery code.",
    city: 'City that gave the code',
    noCity: 'Choose the city from the list.',
    action: 'Recover account',
    confirmTitle: 'Erase the old account?',
    confirmMessage:
      'The account that now holds this CPF will be erased, and its e-mail will be told. You start a new one and link your cities again. Your debts do not change.',
    confirm: 'Erase and start again',
  },
};
