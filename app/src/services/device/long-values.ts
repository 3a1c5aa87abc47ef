import AsyncStorage from '@react-native-async-storage/async-storage';

// Android cannot read back a row over 2 MB, so a longer text takes several.
// A full row means that another follows, if only an empty one.
const ROW_LENGTH = 2_000_000;
const LATER_ROW = /#\d+$/;

const rowKey = (key: string, row: number): string =>
  row === 0 ? key : `${key}#${row}`;

export const isFirstRow = (key: string): boolean => !LATER_ROW.test(key);

async function removeRowsBut(key: string, kept: string[]): Promise<void> {
  const rows = (await AsyncStorage.getAllKeys()).filter(
    row => row.replace(LATER_ROW, '') === key && !kept.includes(row),
  );
  if (rows.length > 0) await AsyncStorage.multiRemove(rows);
}

export async function readLongValue(key: string): Promise<string | null> {
  const rows = [await AsyncStorage.getItem(key)];
  while (rows.at(-1)?.length === ROW_LENGTH) {
    rows.push(await AsyncStorage.getItem(rowKey(key, rows.length)));
  }
  return rows[0] === null ? null : rows.join('');
}

export async function writeLongValue(
  key: string,
  ascii: string,
): Promise<void> {
  const rows = Array.from(
    {length: Math.floor(ascii.length / ROW_LENGTH) + 1},
    (_, row): [string, string] => [
      rowKey(key, row),
      ascii.slice(row * ROW_LENGTH, (row + 1) * ROW_LENGTH),
    ],
  );
  await AsyncStorage.multiSet(rows);
  await removeRowsBut(
    key,
    rows.map(([name]) => name),
  );
}

export function removeLongValue(key: string): Promise<void> {
  return removeRowsBut(key, []);
}
