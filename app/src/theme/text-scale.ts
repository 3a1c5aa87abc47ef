import {PixelRatio} from 'react-native';

/** The phone scales font sizes and line heights by itself. */
export function textLength(length: number): number {
  return length;
}

/** A length that grows with the citizen's text size. */
export function scaled(length: number): number {
  return length * PixelRatio.getFontScale();
}
