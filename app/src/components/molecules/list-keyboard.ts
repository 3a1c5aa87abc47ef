import {Platform, type ScrollViewProps} from 'react-native';

/** How a scrolling list behaves under a search field. */
export const listKeyboard = {
  keyboardShouldPersistTaps: 'handled',
  // A browser takes any scroll for a drag, also the one that new results cause.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
  automaticallyAdjustKeyboardInsets: true,
} satisfies ScrollViewProps;
