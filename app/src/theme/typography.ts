import type {TextStyle} from 'react-native';
import {textLength} from './text-scale';
import {LARGEST_HEADING} from './tokens';

export const fontFamily = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

function style(
  weight: keyof typeof fontFamily,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return {
    fontFamily: fontFamily[weight],
    fontSize: textLength(fontSize),
    lineHeight: textLength(lineHeight),
    letterSpacing,
  };
}

export const typography = {
  display: style('bold', 28, 34, -0.5),
  title: style('bold', 22, 28, -0.3),
  heading: style('semibold', 20, 26, -0.2),
  subheading: style('semibold', 17, 22, -0.1),
  strong: style('semibold', 15, 20),
  body: style('regular', 16, 24),
  small: style('regular', 14, 20),
  smallStrong: style('semibold', 14, 20),
  label: style('semibold', 12, 16, 0.1),
  /** Five tabs share the width, so their labels keep one size. */
  tab: {fontFamily: fontFamily.semibold, fontSize: 11, lineHeight: 14},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The most that each heading grows. Other text follows the citizen's size. */
export const GROWTH: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: LARGEST_HEADING / 22,
  heading: LARGEST_HEADING / 20,
  subheading: LARGEST_HEADING / 17,
};
