import AsyncStorage from '@react-native-async-storage/async-storage';
import {readLongValue, writeLongValue} from './long-values';
import {openSealedStorage} from './sealed-storage';

const textOf = length =>
  'abcdefg'.repeat(Math.ceil(length / 7)).slice(0, length);

test.each([1, 1_999_999, 2_000_000, 2_000_001, 4_000_000])(
  'a text of %i characters is read back whole',
  async length => {
    await writeLongValue('list', textOf(5_000_000).toUpperCase());
    await writeLongValue('list', textOf(length));
    expect((await readLongValue('list')) === textOf(length)).toBe(true);
  },
);

test('a long entry is cached in rows that Android can read, and leaves none', async () => {
  const storage = openSealedStorage();
  const rows = async () =>
    AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const long = textOf(3_500_000);

  await storage.setItem('debts', long);
  expect((await storage.getItem('debts')) === long).toBe(true);
  expect(await storage.keys()).toEqual(['debts']);
  expect((await rows()).map(([, row]) => row.length <= 2_000_000)).toEqual([
    true,
    true,
    true,
  ]);

  await storage.setItem('debts', 'short');
  expect(await rows()).toHaveLength(1);

  for (const erase of [() => storage.removeItem('debts'), storage.clear]) {
    await storage.setItem('debts', long);
    await erase();
    expect(await rows()).toHaveLength(0);
  }
});
