import {formatCents} from '@guiche/core/money/cents';
import type {ReactElement} from 'react';
import {type Props as TextProps, Text} from './Text';

/** Enlarged text must not split an amount's digits across lines. */
const LARGEST_SCALE = 1.5;

export function Amount({
  cents,
  variant = 'strong',
  ...rest
}: TextProps & {cents: number}): ReactElement {
  return (
    <Text
      variant={variant}
      tabular
      maxFontSizeMultiplier={variant === 'display' ? LARGEST_SCALE : undefined}
      {...rest}>
      {formatCents(cents)}
    </Text>
  );
}
