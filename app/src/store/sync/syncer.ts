import {coalesced} from '@guiche/core/tasks/coalesced';
import {syncFacade} from '@/services/facades/sync';
import type {Call} from '@/services/transport';
import {selectLink, selectLinks} from '../account/selectors';
import {snapshotReceived} from '../account/slice';
import {clockCorrected} from '../clock/slice';
import {shelvesFilled} from '../records/slice';
import {selectPhase} from '../session/selectors';
import type {AppStore} from '../types';
import {fetchShelf} from './fetch-shelf';
import {outdatedShelves, type Outdated} from './outdated';
import {checkFinished, citiesCaughtUp, cityFailed, debtsArrived} from './slice';

const PARALLEL_LISTS = 4;

export interface Syncer {
  run(): Promise<void>;
}

/**
 * Asks what changed, then fetches those lists. The two overlap, and each free
 * slot takes the most needed list, so a payment never waits for a long refresh.
 */
export function createSyncer(
  {dispatch, getState}: AppStore,
  call: Call,
): Syncer {
  const fetching = new Map<string, Promise<void>>();
  const failed = new Set<string>();
  let checkedAt = '';

  async function check(): Promise<boolean> {
    if (selectPhase(getState()) !== 'bound') return false;
    const {stamp, edits} = getState().account;
    const answer = await syncFacade(call).check(stamp ?? undefined);
    if (selectPhase(getState()) !== 'bound') return false;
    if (!answer.ok) {
      if (answer.error.code !== 'superseded') {
        dispatch(checkFinished(answer.error));
      }
      return false;
    }
    if (getState().account.edits !== edits) return check();
    const {now, snapshot} = answer.value;
    dispatch(clockCorrected({serverMs: Date.parse(now), phoneMs: Date.now()}));
    if (snapshot) {
      dispatch(snapshotReceived({snapshot, stamp: answer.value.stamp}));
    }
    dispatch(checkFinished(null));
    checkedAt = now;
    failed.clear();
    return true;
  }

  async function refill({key, link, collection}: Outdated): Promise<void> {
    const {municipalityId} = link;
    const edits = getState().records.edits[key];
    const at = checkedAt;
    const answer = await fetchShelf(call, collection, municipalityId);
    if (selectLink(getState(), municipalityId)?.id !== link.id) return;
    if (!answer.ok) {
      failed.add(key);
      dispatch(cityFailed({municipalityId, error: answer.error}));
    } else if (getState().records.edits[key] === edits) {
      const version = link.versions[collection];
      const shelf = {...answer.value, version, listed: true};
      dispatch(shelvesFilled([{collection, municipalityId, shelf}]));
      if (collection === 'debts') dispatch(debtsArrived({municipalityId, at}));
    }
  }

  function markCaughtUp(outdated: Outdated[]): void {
    const behind = new Set(outdated.map(({link}) => link.municipalityId));
    const {currentAt, cityErrors} = getState().sync;
    const municipalityIds = selectLinks(getState())
      .map(link => link.municipalityId)
      .filter(id => !behind.has(id))
      .filter(id => currentAt[id] !== checkedAt || id in cityErrors);
    if (municipalityIds.length === 0) return;
    dispatch(citiesCaughtUp({municipalityIds, at: checkedAt}));
  }

  function fillSlots(): void {
    const outdated = outdatedShelves(getState());
    markCaughtUp(outdated);
    for (const shelf of outdated) {
      if (fetching.size === PARALLEL_LISTS) return;
      if (fetching.has(shelf.key) || failed.has(shelf.key)) continue;
      const done = refill(shelf).finally(() => {
        fetching.delete(shelf.key);
        fillSlots();
      });
      fetching.set(shelf.key, done);
    }
  }

  const checkInTurn = coalesced(check);

  return {
    async run() {
      if (!(await checkInTurn())) return;
      fillSlots();
      while (fetching.size > 0) await Promise.all(fetching.values());
    },
  };
}
