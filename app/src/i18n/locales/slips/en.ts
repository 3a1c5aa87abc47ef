import type {Translation} from '../../translation';
import type {pt} from './pt';

export const en: Translation<typeof pt> = {
  title: 'Payment slip',
  badge: {
    payable: 'To pay',
    review: 'Under review',
    paid: 'Paid',
    expired: 'Expired',
    retired: 'Canceled',
  },
  subject: {
    debts_zero: '{{first}}',
    debts_one: '{{first}} and 1 more debt',
    debts_other: '{{first}} and {{count}} more debts',
    offer_one: 'Single payment',
    offer_other: 'Single payment of {{count}} instalments',
  },
  when: {
    valid: 'Slip valid through {{day}}',
    expired: 'Was valid through {{day}}',
    issued: 'Issued on {{when}}',
    paid: 'Payment on {{when}}',
  },
  payee: {
    compare: 'Check the payee in your bank',
    paid: 'Paid to',
    cnpj: 'CNPJ {{cnpj}}',
  },
  pix: {
    code: 'Pix Copia e Cola',
    copy: 'Copy Pix code',
    share: 'Share code',
    copied: 'Code copied',
    copyFailed: 'Could not copy. Select the code on the screen.',
    steps: {
      open: "Open your bank's app.",
      paste: 'In Pix, choose Pix Copia e Cola and paste the code.',
      check: "Check the amount, name and CNPJ. If they differ, don't pay.",
    },
  },
  qr: {
    title: 'Pix QR code',
    hint: "To pay with another phone's camera.",
    label: "This slip's Pix QR code",
  },
  line: {
    title: 'Barcode',
    label: 'Barcode number: {{digits}}',
    bars: "This slip's barcode",
    copy: 'Copy barcode number',
    copied: 'Number copied',
  },
  document: {
    slip: 'Slip as PDF',
    receipt: 'Receipt as PDF',
    offline: 'Connect to the internet to download the PDF.',
    failed: 'Could not open the PDF. Try again.',
  },
  check: {
    running: 'Checking with the city…',
    done: 'Checked on {{when}}',
    failed:
      'Could not check with the city just now. This is the last known state.',
    again: 'Check again',
    overtaken:
      "One of these debts has changed. Don't pay this slip until it has been checked.",
  },
  confirmation: {
    title: "If you paid, don't pay again",
    both: 'This city confirms Pix {{pix}} and barcode payments {{barcode}}.',
    minutes_zero: 'at once',
    minutes_one: 'within 1 minute',
    minutes_other: 'within {{count}} minutes',
    hours_one: 'within 1 hour',
    hours_other: 'within {{count}} hours',
    days_zero: 'on the same day',
    days_one: 'within 1 business day',
    days_other: 'within {{count}} business days',
  },
  change: {
    title: 'The amount changed',
    cause:
      'The list showed {{listed}}. The city worked this slip out as follows:',
    part: '{{part}}: from {{from}} to {{to}}',
  },
  parts: {
    principalCents: 'Principal',
    interestCents: 'Interest',
    fineCents: 'Fine',
    discountCents: 'Discount',
  },
  items: {
    title_one: 'The debt on this slip',
    title_other: '{{count}} debts on this slip',
    due: 'Due on {{day}}',
    more_one: 'Show 1 more',
    more_other: 'Show {{count}} more',
    subtotal: 'Debt total',
    total: 'Slip total',
  },
  paid: {title: 'Payment confirmed'},
  review: {
    title: 'Payment under review',
    late: 'The city received {{amount}} on {{when}}, after the slip had expired.',
    short:
      "The city received {{amount}} on {{when}}, less than the slip's amount.",
    excess: 'The city received {{amount}} on {{when}}, more than was owed.',
    duplicate:
      'The city received {{amount}} on {{when}}, for a debt that was already paid.',
    advice: "Don't pay again. Keep your bank's receipt and contact the city.",
  },
  ended: {
    due: "This slip has expired. Don't use its codes.",
    replaced: "Another slip replaced this one. Don't use its codes.",
    withdrawn: "This slip was withdrawn. Don't use its codes.",
    debt_paid: "A debt on this slip was paid another way. Don't use its codes.",
    debt_canceled:
      "The city canceled a debt on this slip. Don't use its codes.",
    debt_changed: "The city changed a debt on this slip. Don't use its codes.",
    review:
      "A payment of these debts went to review. Don't use this slip's codes.",
    nothingOwed: 'None of these debts is pending.',
  },
  reissue: {
    question: 'Have you already paid this slip?',
    why: 'A barcode payment takes a few days to show.',
    yes: 'I paid it',
    no: "I haven't",
    wait: "If that time has passed, take your bank's receipt to the city.",
    amount: 'Current amount',
    fewer: 'The new slip holds only the debts that are still pending.',
    offerEnded:
      'The single-payment offer has ended, so the instalments lose its discount.',
    updated: 'The city updated the amount. The new slip shows each part.',
    action: 'Issue a new slip',
    current: 'Open the current slip',
  },
  overlap: {
    title: 'A slip already exists',
    own_one: 'You already have a valid slip with some of these debts.',
    own_other:
      'You already have {{count}} valid slips with some of these debts.',
    other:
      'Someone else who answers for these debts has already issued a slip.',
    open: 'Open the existing slip',
    warnOwn:
      "Replacing cancels the whole earlier slip. If it was paid or sent to someone, don't replace it: you could pay twice.",
    warnOther:
      "Replacing cancels that person's slip. Ask first whether they have paid, so that nobody pays twice.",
    replace: 'Replace with a new one',
  },
  issue: {
    offline: 'Go online to issue a slip.',
    failed: 'Could not issue the slip',
    advice: {
      retry: 'Trying again does not create a second slip.',
      refresh: 'Your debts changed at the city. Refresh and choose again.',
    },
    next: {
      retry: 'Try again',
      refresh: 'Refresh debts',
      contact: 'Got it',
      choose: 'Change the selection',
    },
  },
  contact: {
    title: 'City hall of {{city}}',
    none: "Ask at the city's tax office.",
  },
  demo: {
    message:
      "No bank accepts this code. Copy it and paste it in the demo's bank.",
    action: 'Pay in the demo',
  },
  list: {
    title: 'Slips',
    payable: 'To pay',
    review: 'Under review',
    paid: 'Paid',
    expired: 'Expired or canceled',
    emptyTitle: 'No slips yet',
    emptyMessage: 'Choose one or more debts to issue a slip with Pix.',
    emptyAction: 'See debts',
  },
};
