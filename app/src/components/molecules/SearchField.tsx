import {
  memo,
  type ReactElement,
  startTransition,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {IconButton} from '../atoms/IconButton';
import {Field, type Props as FieldProps} from './Field';

interface Props extends Omit<FieldProps, 'value'> {
  onChangeText: (text: string) => void;
}

/** Holds its own text, so a letter shows without waiting for a render. */
export const SearchField = memo(function SearchField({
  defaultValue = '',
  onChangeText,
  ref,
  ...field
}: Props): ReactElement {
  const {t} = useTranslation();
  // A phone would overwrite the text with a later, lagging default.
  const [initial] = useState(defaultValue);
  const [filled, setFilled] = useState(initial !== '');
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput);

  function change(text: string): void {
    startTransition(() => setFilled(text !== ''));
    onChangeText(text);
  }

  function clear(): void {
    input.current?.clear();
    input.current?.focus();
    change('');
  }

  return (
    <Field
      ref={input}
      hideLabel
      icon="search"
      role="searchbox"
      placeholder={field.label}
      enterKeyHint="search"
      autoCorrect={false}
      autoCapitalize="none"
      maxLength={100}
      defaultValue={initial}
      onChangeText={change}
      trailing={
        filled && (
          <IconButton
            icon="close"
            tone="secondary"
            label={t('clear')}
            onPress={clear}
          />
        )
      }
      {...field}
    />
  );
});
