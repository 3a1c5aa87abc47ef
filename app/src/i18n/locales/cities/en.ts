import type {Translation} from '../../translation';
import type {pt} from './pt';

export const en: Translation<typeof pt> = {
  title: 'Cities',
  subtitle: 'Favourites come first',
  city: 'City',
  owed: '{{amount}} pending',
  nothingOwed: 'Nothing pending',
  late_one: '1 overdue',
  late_other: '{{count}} overdue',
  notLoaded: 'Debts not loaded yet',
  stale: 'Not answering: old amounts',
  favorite: 'Favourite {{city}}',
  isFavorite: 'favourite',
  tabs: {
    label: 'The city’s sections',
    CityRelationships: 'Registrations',
    CityDebts: 'Debts',
    CityInvoices: 'Invoices',
    CityProcesses: 'Processes',
    CityCertificates: 'Certificates',
    CityCharter: 'Services',
  },
  link: {
    title: 'Link a city',
    intro: 'Choose a city. Its city hall looks for your record by CPF.',
    search: 'City name',
    offline: 'Go online to link a city',
    available: 'Available',
    unavailable: 'Not yet available',
    linked: 'Already linked',
    noMatch: 'No city found',
    noMatchHint: 'Check the name. Accents make no difference.',
    done: 'Linked {{city}}',
  },
  refusal: {
    no_record:
      'Nothing was linked. If you have a property or a business there, ask them to add your CPF to its record.',
    municipality_unavailable:
      'Nothing was linked. For now, use the city hall’s own counters.',
    understood: 'Got it',
  },
  proof: {
    title: 'Confirm that it is you',
    sent: 'We sent a code to the e-mail that {{city}} holds for you.',
    notSent: 'To protect your data, {{city}} asks for an access code.',
    ways: 'It is printed on your tax booklet (carnê), or you can ask for it at the counter.',
    otherWays:
      'No longer use that e-mail? Type the code printed on your tax booklet (carnê), or ask for one at the counter.',
    code: 'Code',
    confirm: 'Confirm and link',
    resend: 'Send another code',
    sentAgain: 'Check the e-mail on your record.',
  },
  unlink: {
    button: 'Unlink {{city}}',
    title: 'Unlink {{city}}?',
    message:
      'That city’s records leave this device and Guichê. Your debts remain with the city hall, and you can link it again at any time.',
    confirm: 'Unlink',
    done: 'Unlinked {{city}}',
  },
};
