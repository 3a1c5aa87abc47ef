import {millisecondsInMinute} from 'date-fns/constants';
import {watchForeground} from '@/services/device/foreground';
import type {AppStore} from '../types';
import {watch} from '../watch';
import {clockTicked} from './slice';

/** Ticks on each of the server's minutes, and so on every city's midnight. */
export function startTicker(store: AppStore): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function schedule(): void {
    clearTimeout(timer);
    const serverMs = Date.now() + store.getState().clock.offsetMs;
    timer = setTimeout(
      tick,
      millisecondsInMinute - (serverMs % millisecondsInMinute),
    );
  }

  function tick(): void {
    store.dispatch(clockTicked(Date.now()));
    schedule();
  }

  schedule();
  const stops = [
    watch(store, state => state.clock.offsetMs, schedule),
    watchForeground(tick),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach(stop => stop());
}
