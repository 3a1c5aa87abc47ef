import {useEffect, useState} from 'react';
import {BROWSER_FONT_SIZE, isCramped} from './tokens';

/** A browser has no event for its text size, so a box of one `rem` is watched. */
export function useCramped(): boolean {
  const [cramped, setCramped] = useState(false);
  useEffect(() => {
    const gauge = document.body.appendChild(document.createElement('div'));
    gauge.style.cssText =
      'position: fixed; visibility: hidden; width: 100vw; height: 1rem';
    const observer = new ResizeObserver(() => {
      const {offsetWidth, offsetHeight} = gauge;
      setCramped(isCramped(offsetWidth, offsetHeight / BROWSER_FONT_SIZE));
    });
    observer.observe(gauge);
    return () => {
      observer.disconnect();
      gauge.remove();
    };
  }, []);
  return cramped;
}
