import {digitsOf} from '@guiche/core/text/fold';
import {type ReactElement, useState} from 'react';
import {
  useController,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform, View, type TextInputProps} from 'react-native';
import {CodeField} from 'react-native-confirmation-code-field';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import {fieldText} from '@/i18n/messages';
import {makeStyles} from '@/theme/theme';
import {radius, size, space} from '@/theme/tokens';
import {typography} from '@/theme/typography';

const DIGITS = 6;

type Props<Typed extends FieldValues, Read> = TextInputProps &
  Pick<UseControllerProps<Typed, never, Read>, 'control'> &
  Pick<UseControllerProps<Typed>, 'name'>;

/** An e-mailed code, typed or pasted with whatever came around it. */
export function CodeInput<Typed extends FieldValues, Read>({
  control,
  name,
  ...input
}: Props<Typed, Read>): ReactElement {
  const {t} = useTranslation('account');
  const styles = useStyles();
  const {field, fieldState} = useController({control, name});
  const [focused, setFocused] = useState(false);
  // The library marks no cell once all are full.
  const active = focused && Math.min(field.value.length, DIGITS - 1);
  const error = fieldState.error?.message;
  return (
    <Stack gap="xs">
      <Text variant="smallStrong">{t('field.code')}</Text>
      <CodeField
        {...input}
        ref={field.ref}
        aria-label={t('field.code')}
        aria-invalid={!!error}
        value={field.value}
        onChangeText={text => field.onChange(digitsOf(text).slice(0, DIGITS))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        cellCount={DIGITS}
        // The library's own limit would cut a pasted "123 456" short.
        maxLength={undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        rootStyle={styles.cells}
        textInputStyle={Platform.OS === 'web' ? styles.unseen : undefined}
        renderCell={({index, symbol}) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.cell,
              !!error && styles.wrong,
              index === active && styles.focused,
            ]}>
            <Text variant="title" tabular maxFontSizeMultiplier={1.5}>
              {symbol}
            </Text>
          </View>
        )}
      />
      {!!error && (
        <Text role="alert" variant="small" tone="overdue">
          {fieldText(error)}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({colors}) => ({
  cells: {gap: space.sm},
  // The library leaves it faint and tiny, for iOS's sake; a browser zooms in.
  unseen: {opacity: 0, fontSize: typography.body.fontSize},
  cell: {
    flex: 1,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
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
}));
