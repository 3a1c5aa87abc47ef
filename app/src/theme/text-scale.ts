import {PixelRatio, type TextProps, type TextStyle} from 'react-native';

/** The phone scales font sizes and line heights by itself. */
export function textLength(length: number): number {
  return length;
}

/** A length that grows with the citizen's text size. */
export function scaled(length: number): number {
  return length * PixelRatio.getFontScale();
}

/** The phone applies `maxFontSizeMultiplier` by itself. */
export function capText(_base: TextStyle, _multiplier: number): TextStyle {
  return {};
}

/** Props that shrink a text until it fits on one line. */
export function oneLine(
  _base: TextStyle,
  _text: string,
  _growth?: number,
): TextProps {
  return {numberOfLines: 1, adjustsFontSizeToFit: true};
}
