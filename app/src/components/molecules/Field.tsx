import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useId,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, type TextInputProps, View} from 'react-native';
import type {IconName} from '@/theme/icons';
import {makeStyles, useTheme} from '@/theme/theme';
import {radius, size, space} from '@/theme/tokens';
import {typography} from '@/theme/typography';
import {Icon} from '../atoms/Icon';
import {IconButton} from '../atoms/IconButton';
import {Stack} from '../atoms/Stack';
import {Text} from '../atoms/Text';

export interface Props extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  icon?: IconName;
  error?: string;
  hint?: string;
  secret?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  icon,
  error,
  hint,
  secret,
  trailing,
  onFocus,
  onBlur,
  style,
  ...input
}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors, cramped} = useTheme();
  const styles = useStyles();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const note = error || hint;
  return (
    <Stack gap="xs">
      {!hideLabel && <Text variant="smallStrong">{label}</Text>}
      <View
        style={[
          styles.box,
          !!error && styles.wrong,
          focused && styles.focused,
        ]}>
        {icon && !cramped && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          secureTextEntry={secret && !revealed}
          {...(secret && {autoCapitalize: 'none', autoCorrect: false})}
          placeholderTextColor={colors.secondary}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
          {...input}
        />
        {secret && (
          <IconButton
            icon={revealed ? 'visibility-off' : 'visibility'}
            label={t(revealed ? 'hideTyping' : 'showTyping')}
            tone="secondary"
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
      {!!note && (
        <Text
          key={error ? 'error' : 'hint'}
          id={noteId}
          role={error ? 'alert' : undefined}
          variant="small"
          tone={error ? 'overdue' : 'secondary'}>
          {note}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({colors}) => ({
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    gap: space.sm,
    borderRadius: radius.field,
    borderWidth: size.hairline,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  wrong: {borderColor: colors.overdue},
  focused: {
    borderColor: colors.focus,
    boxShadow: `0 0 0 ${size.ring}px ${colors.focus}`,
  },
  input: {
    // A line height would push iOS's text off the middle of the box.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingVertical: space.md,
    paddingRight: space.sm,
    color: colors.text,
  },
}));
