import type {Translation} from '../../translation';
import type {pt} from './pt';

export const en: Translation<typeof pt> = {
  greeting: 'Hello, {{name}}',
  greetingAnyone: 'Hello',
  balance: 'Total pending',
  overdue_zero: 'Nothing overdue',
  overdue_one: '{{amount}} in 1 overdue debt',
  overdue_other: '{{amount}} in {{count}} overdue debts',
  nextBill: 'Next bill',
  pay: 'Pay by Pix',
  cities: 'Your cities',
  allCities: 'See all',
  summary: 'Your debts at a glance',
  chart_one: 'Chart of 1 debt, by amount: {{shares}}',
  chart_other: 'Chart of {{count}} debts, by amount: {{shares}}',
  debts_one: 'debt',
  debts_other: 'debts',
  counters: {
    title: 'Across your cities',
    slips: 'Slips',
    payable_zero: 'None open',
    payable_one: '1 to pay',
    payable_other: '{{count}} to pay',
    processes: 'Processes',
    processesNote: 'Progress',
    registrations: 'Registrations',
    registrationsNote: 'Property and more',
    signatures: 'Signatures',
    signaturesNote: 'Pending',
  },
};
