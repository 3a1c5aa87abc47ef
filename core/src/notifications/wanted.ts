import type {Prefs} from '../api/account';
import type {Notification} from '../api/sync';

/** The preference that switches each kind of notification on. */
export const WANTED_BY = {
  new_debt: 'notifyDebts',
  due_soon: 'notifyDebts',
  new_message: 'notifyMessages',
  signature_request: 'notifySignatures',
} satisfies Record<Notification['kind'], keyof Prefs>;
