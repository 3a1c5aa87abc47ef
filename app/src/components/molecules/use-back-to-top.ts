import {useEffect, useEffectEvent, useRef} from 'react';
import type {ScrollViewProps} from 'react-native';

/** Calls `toTop` when `contents` changes. Returns the view's `onScroll`. */
export function useBackToTop(
  contents: unknown,
  toTop: () => void,
): ScrollViewProps['onScroll'] {
  const scrolled = useRef(false);
  // Scrolling forces a layout, even to where the view already is.
  const goBack = useEffectEvent(() => scrolled.current && toTop());
  useEffect(() => void goBack(), [contents]);
  return event => {
    scrolled.current = event.nativeEvent.contentOffset.y > 0;
  };
}
