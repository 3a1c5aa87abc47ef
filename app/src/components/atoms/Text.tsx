import type {ReactElement} from 'react';
import {StyleSheet, Text as NativeText, type TextProps} from 'react-native';
import type {ColorName} from '@/theme/palette';
import {capText} from '@/theme/text-scale';
import {useTheme} from '@/theme/theme';
import {type TextVariant, typography} from '@/theme/typography';

export interface Props extends TextProps {
  variant?: TextVariant;
  tone?: ColorName;
  center?: boolean;
  heading?: 1 | 2 | 3;
  tabular?: boolean;
}

const styles = StyleSheet.create({
  ...typography,
  fit: {flexShrink: 1, maxWidth: '100%'},
  center: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});

export function Text({
  variant = 'body',
  tone = 'text',
  center,
  heading,
  tabular,
  style,
  ...rest
}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <NativeText
      {...(heading && {role: 'heading', 'aria-level': heading})}
      allowFontScaling={variant !== 'tab'}
      style={[
        styles[variant],
        styles.fit,
        center && styles.center,
        tabular && styles.tabular,
        {color: colors[tone]},
        !!rest.maxFontSizeMultiplier &&
          capText(typography[variant], rest.maxFontSizeMultiplier),
        style,
      ]}
      {...rest}
    />
  );
}
