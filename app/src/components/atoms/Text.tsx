import type {ReactElement} from 'react';
import {StyleSheet, Text as NativeText, type TextProps} from 'react-native';
import type {ColorName} from '@/theme/palette';
import {capText} from '@/theme/text-scale';
import {useTheme} from '@/theme/theme';
import {GROWTH, type TextVariant, typography} from '@/theme/typography';

export interface Props extends TextProps {
  variant?: TextVariant;
  tone?: ColorName;
  center?: boolean;
  heading?: 1 | 2 | 3;
  tabular?: boolean;
}

const styles = StyleSheet.create({
  ...typography,
  fit: {flexShrink: 1, minWidth: 0, maxWidth: '100%'},
  center: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});

/** Lets a line end between a city and its state, as in Campinas/SP. */
const breakable = (text: string): string =>
  text.replace(/\/(?=[A-Z]{2}\b)/g, '/\u200B');

export function Text({
  variant = 'body',
  tone = 'text',
  center,
  heading,
  tabular,
  style,
  maxFontSizeMultiplier = GROWTH[variant],
  children,
  ...rest
}: Props): ReactElement {
  const {colors, cramped} = useTheme();
  return (
    <NativeText
      {...(heading && {role: 'heading', 'aria-level': heading})}
      allowFontScaling={variant !== 'tab'}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        styles[variant],
        styles.fit,
        center && styles.center,
        tabular && styles.tabular,
        {color: colors[tone]},
        !!maxFontSizeMultiplier &&
          capText(typography[variant], maxFontSizeMultiplier),
        style,
      ]}
      {...rest}>
      {cramped && typeof children === 'string' ? breakable(children) : children}
    </NativeText>
  );
}
