import type {Invoice} from '@guiche/core/api/records';
import {useState, useCallback, useRef} from 'react';
import {showToast} from '@/components/molecules/toast';
import {useFacade} from '@/hooks/services';
import {useAppSelector, useAppDispatch} from '@/hooks/store';
import {useOnline} from '@/hooks/sync';
import {problemText} from '@/i18n/messages';
import {recordsFacade} from '@/services/facades/records';
import {selectNextCursor} from '@/store/records/selectors';
import {olderPageLoaded} from './slice';

interface OlderInvoices {
  appendTo(recent: Invoice[]): Invoice[];
  loadMore(): Promise<void>;
  remain: boolean;
  busy: boolean;
  online: boolean;
}

export function useOlderInvoices(municipalityId: string): OlderInvoices {
  const dispatch = useAppDispatch();
  const records = useFacade(recordsFacade);
  const online = useOnline();
  const [busy, setBusy] = useState(false);
  const asking = useRef(false);
  const after = useAppSelector(state =>
    selectNextCursor(state, 'invoices', municipalityId),
  );
  const held = useAppSelector(state => state.olderInvoices[municipalityId]);
  // A new invoice moves the end of the cache, which would leave a gap.
  const older = held?.after === after ? held : undefined;
  const cursor = older ? older.nextCursor : after;

  async function loadMore(): Promise<void> {
    if (!after || !cursor || !online || asking.current) return;
    asking.current = true;
    setBusy(true);
    const page = await records.page('invoices', {municipalityId, cursor});
    if (page.ok)
      dispatch(olderPageLoaded({...page.value, municipalityId, after}));
    else if (page.error.code !== 'superseded')
      showToast(problemText(page.error), 'error');
    asking.current = false;
    setBusy(false);
  }

  const appendTo = useCallback(
    (recent: Invoice[]) => recent.concat(older?.items ?? []),
    [older],
  );
  return {appendTo, loadMore, remain: cursor !== null, busy, online};
}
