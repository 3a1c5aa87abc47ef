/** The kinds of record that a link holds, each synced under its own version. */
export const COLLECTIONS = [
  'relationships',
  'debts',
  'offers',
  'slips',
  'invoices',
  'processes',
  'signatures',
  'messages',
  'certificates',
] as const;

export type Collection = (typeof COLLECTIONS)[number];
