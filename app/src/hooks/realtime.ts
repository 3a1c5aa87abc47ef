import {useEffect, useEffectEvent} from 'react';
import type {ChannelListeners} from '@/services/realtime/channel';
import {useServices} from './services';

export function useRealtime<Name extends keyof ChannelListeners>(
  name: Name,
  listener: ChannelListeners[Name],
): void {
  const {realtime} = useServices();
  const onEvent = useEffectEvent(listener as (payload?: never) => void);
  useEffect(
    () => realtime.on(name, (payload?: unknown) => onEvent(payload as never)),
    [realtime, name],
  );
}
