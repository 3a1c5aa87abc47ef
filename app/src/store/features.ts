import {charterSlice} from '@/screens/Charter/slice';
import {debtFilterSlice} from '@/screens/Debts/filter-slice';
import {olderInvoicesSlice} from '@/screens/Invoices/slice';
import {slipNotesSlice} from '@/screens/Slips/slice';
import {deleteFiles} from '@/services/device/files';
import {cancelAllAlerts} from '@/services/notifications/tray';
import {accountSlice} from './account/slice';
import {clockSlice} from './clock/slice';
import {notificationsSlice} from './notifications/slice';
import {recordsSlice} from './records/slice';
import {persisted, transient} from './slice-kinds';
import {syncSlice} from './sync/slice';

/** Every slice that the wipe resets, with the fields that outlive a restart. */
export const slices = {
  account: persisted(accountSlice, ['snapshot', 'stamp']),
  charter: persisted(charterSlice, ['kept', 'marks', 'chosenId']),
  clock: persisted(clockSlice, ['offsetMs']),
  debtFilter: transient(debtFilterSlice),
  olderInvoices: transient(olderInvoicesSlice),
  notifications: persisted(notificationsSlice, [
    'shownIds',
    'reminded',
    'scheduled',
  ]),
  // Saved one city and collection at a time, by records/persistence.ts.
  records: transient(recordsSlice),
  slipNotes: persisted(slipNotesSlice, ['notes', 'open']),
  sync: persisted(syncSlice, ['currentAt']),
};

/** What the wipe clears outside the store. Each step must be repeatable. */
export const wipeSteps: (() => Promise<unknown>)[] = [
  () => deleteFiles(),
  cancelAllAlerts,
];
