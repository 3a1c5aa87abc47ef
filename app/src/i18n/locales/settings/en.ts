import type {Translation} from '../../translation';
import type {pt} from './pt';

export const en: Translation<typeof pt> = {
  cpf: 'CPF {{cpf}}',
  device: 'Bound device',
  boundAt: 'Since {{when}}',
  notifications: 'Notifications',
  notifyDebts: 'Debts and due dates',
  notifyMessages: 'Official messages',
  notifySignatures: 'Signature requests',
  lead: 'Alert before the due date',
  days_one: '1 day',
  days_other: '{{count}} days',
  permission: {
    title: 'Notifications are off',
    message:
      "Guichê works without them, but you will see news only when you open it. Turn them on in the device's or browser's permissions.",
    allow: 'Allow notifications',
    open: 'Open device settings',
  },
  language: {
    title: 'Language',
    system: 'Same as the device',
    pt: 'Português',
    en: 'English',
  },
  theme:
    "The light or dark theme and the text size follow the device's settings.",
  password: {
    title: 'Change password',
    intro: 'You stay signed in on this device, and get a notice by e-mail.',
    unanswered:
      'No answer came. Try again. If the current password is refused, the new one is already in use.',
    current: 'Current password',
    action: 'Save new password',
    done: 'Password changed.',
  },
  email: {
    title: 'Change e-mail',
    intro:
      'We will send a code to the new address. The e-mail that city hall has on file does not change.',
    new: 'New e-mail',
    action: 'Send code',
    sent: 'We sent a code to {{email}}.',
    confirm: 'Confirm e-mail',
    again: 'Correct or send again',
    done: 'E-mail changed.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'The data kept on this device will be erased and notifications stop. It all comes back when you sign in again.',
    confirm: 'Yes, sign out',
  },
};
