import {MAX_PAGE_SIZE} from '@guiche/core/contract/route';
import type {Collection} from '@guiche/core/records/collections';
import {recordsFacade} from '@/services/facades/records';
import {success, type Result} from '@/services/result';
import type {Call} from '@/services/transport';
import type {Shelf} from '../records/slice';

/** A business may have 50,000 invoices; older ones are paged on demand. */
export const RECENT_INVOICES = 50;

export async function fetchShelf(
  call: Call,
  collection: Collection,
  municipalityId: string,
): Promise<Result<Pick<Shelf, 'items' | 'nextCursor'>>> {
  const recentOnly = collection === 'invoices';
  const limit = recentOnly ? RECENT_INVOICES : MAX_PAGE_SIZE;
  // A record that moves between two pages is listed twice, and counts once.
  const items = new Map<string, Shelf['items'][number]>();
  let nextCursor: string | null = null;
  do {
    const query = {municipalityId, limit, cursor: nextCursor ?? undefined};
    const page = await recordsFacade(call).page(collection, query);
    if (!page.ok) return page;
    for (const item of page.value.items) items.set(item.id, item);
    nextCursor = page.value.nextCursor as string | null;
  } while (nextCursor && !recentOnly);
  return success({items: [...items.values()], nextCursor});
}
