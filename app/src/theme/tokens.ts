export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radius = {
  chip: 6,
  field: 10,
  card: 16,
  sheet: 24,
  round: 999,
} as const;

export const size = {
  hairline: 1,
  ring: 2,
  indicator: 3,
  dot: 10,
  iconSmall: 18,
  icon: 24,
  iconLarge: 32,
  chip: 36,
  tile: 44,
  touch: 48,
  control: 52,
  tabBar: 60,
  mark: 64,
  emblem: 72,
  skeleton: 88,
  /** The narrowest that a block of text gets before its neighbour wraps. */
  textBlock: 112,
  donut: 136,
  /** Leaves the next pill of a strip in sight on the narrowest phone. */
  pillText: 200,
  qr: 240,
  /** The app's width on a desktop. */
  column: 440,
} as const;

/** For a target with no padding, whose focus ring would cover its text. */
export const ringRoom = {
  margin: -space.sm,
  padding: space.sm,
  borderRadius: radius.field,
} as const;

export const motion = {press: 100, transition: 220, pressScale: 0.97} as const;

/** How far text grows in a pinned bar, which must leave room for the body. */
export const BAR_TEXT_SCALE = 1.3;

/** Headings grow to this size and no further, so that a long word still fits. */
export const LARGEST_HEADING = 30;

export const BROWSER_FONT_SIZE = 16;

/** True when the text is so large that a line holds about twenty letters. */
export function isCramped(screenWidth: number, textScale: number): boolean {
  return Math.min(screenWidth, size.column) / textScale <= 260;
}

export const opacity = {disabled: 0.45, faint: 0.6} as const;

export type Space = keyof typeof space;
