import {useFocusEffect} from '@react-navigation/native';
import {type Ref, useCallback, useRef} from 'react';
import type {View} from 'react-native';

function enter(screen: HTMLElement, last: HTMLElement | null): void {
  last?.focus({preventScroll: true});
  if (screen.contains(document.activeElement)) return;
  const title = screen.querySelector('h1');
  title?.setAttribute('tabindex', '-1');
  title?.focus({preventScroll: true});
}

/** Focuses a screen's title when it opens, and what was last used on return. */
export function useScreenFocus(): Ref<View> {
  const view = useRef<View>(null);
  const last = useRef<HTMLElement>(null);
  useFocusEffect(
    useCallback(() => {
      const screen = view.current as unknown as HTMLElement;
      const remember = ({target}: FocusEvent): void => {
        last.current = target as HTMLElement;
      };
      // A page that has just loaded starts at its top already.
      if (navigator.userActivation.hasBeenActive) enter(screen, last.current);
      screen.addEventListener('focusin', remember);
      return () => screen.removeEventListener('focusin', remember);
    }, []),
  );
  return view;
}
