import {InteractionManager, type ViewStyle} from 'react-native';

// Without a deadline the next rows wait for an idle callback, which Chromium
// can withhold until the next touch.
InteractionManager.setDeadline(8);

/** A flex column measures every row again when one is added; blocks do not. */
export const listFlow = {display: 'block'} as unknown as ViewStyle;
