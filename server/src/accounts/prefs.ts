import type {Prefs} from '@guiche/core/api/account';
import {Refusal} from '@guiche/core/contract/problem';
import type {Db} from '@guiche/kit/database/types';
import {eq} from 'drizzle-orm';
import {prefs} from './tables';

export async function changePrefs(
  db: Db,
  userId: string,
  changes: Partial<Prefs>,
): Promise<Prefs> {
  const [saved] = await db
    .update(prefs)
    // The id keeps the statement valid when nothing else is given.
    .set({...changes, userId})
    .where(eq(prefs.userId, userId))
    .returning();
  if (!saved) throw new Refusal('unauthenticated');
  return saved;
}
