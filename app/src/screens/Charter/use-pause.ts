import {useEffect, useState} from 'react';

const PAUSE_MS = 400;

/** Whether the citizen has stopped typing for a moment. */
export function usePause(text: string): boolean {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled === text;
}
