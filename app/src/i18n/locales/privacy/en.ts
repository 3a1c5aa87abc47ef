import type {Translation} from '../../translation';
import type {pt} from './pt';

export const en: Translation<typeof pt> = {
  section: 'Your data',
  title: 'Privacy',
  held: {
    title: 'What we hold',
    account: {
      what: 'Your account',
      why: 'CPF, name, e-mail, phone and a hash of the password, to know that it is you.',
      until: 'Until you delete the account.',
    },
    device: {
      what: 'Devices and preferences',
      why: 'So that only your device opens the account and gets its notifications.',
      until: 'Until you delete the account.',
    },
    records: {
      what: 'A copy of your records',
      why: 'Properties, businesses, debts, slips, invoices, processes, signatures, messages and certificates, for you to see and pay.',
      until: 'Until you unlink the city.',
    },
    access: {
      what: 'Access records',
      why: 'Date, time, IP address and port, as the Marco Civil da Internet requires.',
      until: 'For six months, or longer if an authority orders it.',
    },
    protocol: {
      what: 'Deletion reference',
      why: 'Only dates and a random number, to prove that we met the request.',
      until: 'With no time limit.',
    },
  },
  shared: {
    title: 'Who receives it',
    text: 'A city that you link receives your CPF and what you do with it: slips, certificates, signatures, opened messages and the deletion request. The mail service receives your address. We sell no data and show no advertising.',
  },
  protection: {
    title: 'How we protect it',
    text: 'Data travels encrypted. The copy that opens offline is encrypted too, and leaves this device when you sign out. Crash reports carry no personal data.',
  },
  rights: {
    title: 'Your rights',
    text: 'Under the LGPD you may see, correct, take and delete your data, free of charge. Download or delete it all in Settings. Tax data is corrected by city hall.',
  },
  contact: {
    title: 'Whom to write to',
    officer: 'Data protection officer',
    unknown:
      'Connect to the internet and open this screen again to see the contact.',
    noMailApp: 'There is no mail app on this device.',
  },
  export: {
    action: 'Download my data',
    first: 'First, keep a copy',
    about: 'One file with everything that we hold about you.',
    failed: 'The file could not be saved. Check that the device has room.',
  },
  deletion: {
    title: 'Request data deletion',
    screen: 'Data deletion',
    erased: {
      title: 'What we erase',
      text: 'Your account, your devices and our copy of your records, on the server and here. It takes a few minutes.',
    },
    cityKeeps: {
      title: 'What city hall keeps',
      text: 'It receives your request, but the law makes it keep registrations, debts, payments and signed documents.',
    },
    weKeep: {
      title: 'What stays with us',
      text: "The request's reference number and, for six months, the access records that the law requires.",
    },
    stillOwed: {
      title: 'Debts and deadlines go on',
      text: "Debts remain owed, and deadlines on official messages keep running. You stop getting Guichê's alerts.",
    },
    unanswered:
      'No answer came. If the request arrived, we will e-mail its reference number.',
    prove: 'Confirm that it is you',
    action: 'Delete my data',
    confirmTitle: 'Delete your account and data?',
    confirmMessage:
      'This cannot be undone. Afterwards you can register again with the same CPF.',
    confirm: 'Delete for good',
  },
  receipt: {
    title: 'Request received',
    subtitle: 'You are signed out, and your data has left this device.',
    protocol: 'Reference number',
    next: 'We sent this number to your e-mail. Another message will say when the erasure is done, in a few minutes.',
    copy: 'Copy the number',
    done: 'Done',
  },
};
