import type {Ref} from 'react';
import type {View} from 'react-native';

/** A phone's navigator moves the focus between screens by itself. */
export function useScreenFocus(): Ref<View> {
  return null;
}
