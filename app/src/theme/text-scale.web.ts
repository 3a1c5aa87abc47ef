import type {TextProps, TextStyle} from 'react-native';
import {BROWSER_FONT_SIZE, size} from './tokens';

/** Of a bold tabular digit, in ems. */
const CHARACTER_WIDTH = 0.58;
/** The most that paddings and a button take from a line. */
const LINE_MARGINS = 64;

/** React Native's types know only numbers. */
const css = (length: string): number => length as unknown as number;

/** Only `rem` follows a browser's text size. */
export function textLength(length: number): number {
  return css(`${length / BROWSER_FONT_SIZE}rem`);
}

export const scaled = textLength;

export function capText(base: TextStyle, multiplier: number): TextStyle {
  const cap = (rem: unknown): number => {
    const most = parseFloat(String(rem)) * BROWSER_FONT_SIZE * multiplier;
    return css(`min(${rem}, ${most}px)`);
  };
  return {fontSize: cap(base.fontSize), lineHeight: cap(base.lineHeight)};
}

export function oneLine(
  base: TextStyle,
  text: string,
  growth?: number,
): TextProps {
  const {fontSize} = growth ? capText(base, growth) : base;
  const line = `(min(100vw, ${size.column}px) - ${LINE_MARGINS}px)`;
  const fitting = `${line} / ${text.length * CHARACTER_WIDTH}`;
  return {style: {fontSize: css(`min(${fontSize}, ${fitting})`)}};
}
