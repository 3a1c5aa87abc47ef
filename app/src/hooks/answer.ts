import {useEffect, useState} from 'react';
import type {ApiError, Result} from '@/services/result';
import {useOnline} from './sync';

export interface Answer<Value> {
  value: Value | null;
  error: ApiError | null;
  retry(): void;
}

/** Asks the server once, when online. `ask` must keep its identity. */
export function useAnswer<Value>(
  ask: () => Promise<Result<Value>>,
): Answer<Value> {
  const online = useOnline();
  const [held, setHeld] = useState<{ask: unknown; result: Result<Value>}>();
  const result = held?.ask === ask ? held.result : undefined;
  const wanted = online && !result;
  useEffect(() => {
    if (!wanted) return;
    let current = true;
    void ask().then(answer => current && setHeld({ask, result: answer}));
    return () => void (current = false);
  }, [ask, wanted]);
  const waiting: ApiError | null = online ? null : {code: 'offline'};
  return {
    value: result?.ok ? result.value : null,
    error: result ? (result.ok ? null : result.error) : waiting,
    retry: () => setHeld(undefined),
  };
}
