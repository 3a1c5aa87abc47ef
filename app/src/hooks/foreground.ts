import {useEffect, useEffectEvent} from 'react';
import {watchForeground} from '@/services/device/foreground';

export function useOnForeground(listener: () => void): void {
  const onReturn = useEffectEvent(listener);
  useEffect(() => watchForeground(() => onReturn()), []);
}
