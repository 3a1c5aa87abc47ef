import {type ComponentType, useEffect, useState} from 'react';

/**
 * Loads a heavy extra, such as a chart, after the first paint. Null until
 * then, and for good if a browser cannot fetch it, so the screen must work
 * without it.
 */
export function useDeferred<Props>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> | null {
  const [loaded, setLoaded] = useState<ComponentType<Props> | null>(null);
  useEffect(() => {
    const timer = setTimeout(async () => {
      const component = await load().catch(() => null);
      setLoaded(() => component);
    });
    return () => clearTimeout(timer);
  }, [load]);
  return loaded;
}
