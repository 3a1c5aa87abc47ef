import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useOnForeground} from '@/hooks/foreground';
import {useAppDispatch} from '@/hooks/store';
import {useOnline} from '@/hooks/sync';
import type {Result} from '@/services/result';
import {checkSlipNow} from './thunks';

export interface SlipCheck {
  checking: boolean;
  /** When the city last answered, or why it did not; null before any try. */
  last: Result<string> | null;
  run(): Promise<void>;
}

/** Checks a slip on opening, on return to the app and on reconnecting. */
export function useSlipCheck(slipId: string): SlipCheck {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const [checking, setChecking] = useState(online);
  const [last, setLast] = useState<SlipCheck['last']>(null);
  const turns = useRef(0);

  const run = useCallback(async () => {
    const turn = ++turns.current;
    setChecking(true);
    const outcome = await dispatch(checkSlipNow(slipId));
    if (turn !== turns.current) return;
    setLast(outcome);
    setChecking(false);
  }, [dispatch, slipId]);

  useFocusEffect(
    useCallback(() => {
      if (online) void run();
    }, [online, run]),
  );
  useOnForeground(() => online && void run());

  return {checking, last, run};
}
