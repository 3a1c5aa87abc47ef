import {formatCents} from '@guiche/core/money/cents';
import type {ReactElement} from 'react';
import {oneLine} from '@/theme/text-scale';
import {GROWTH, typography} from '@/theme/typography';
import {type Props as TextProps, Text} from './Text';

/** Shrinks rather than wraps: digits split across lines read as another sum. */
export function Amount({
  cents,
  variant = 'strong',
  style,
  ...rest
}: TextProps & {cents: number}): ReactElement {
  const text = formatCents(cents);
  const fit = oneLine(typography[variant], text, GROWTH[variant]);
  return (
    <Text
      variant={variant}
      tabular
      {...fit}
      {...rest}
      style={[fit.style, style]}>
      {text}
    </Text>
  );
}
