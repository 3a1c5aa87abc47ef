import {type ReactElement, useImperativeHandle, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {IconButton} from '../atoms/IconButton';
import {Field, type Props as FieldProps} from './Field';

interface Props extends FieldProps {
  /** What was last typed. It may lag behind the field, and cannot set it. */
  value: string;
  onChangeText: (text: string) => void;
}

/** Holds its own text, so a letter shows without waiting for a render. */
export function SearchField({value, ref, ...field}: Props): ReactElement {
  const {t} = useTranslation();
  const [initial] = useState(value);
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput);

  function clear(): void {
    input.current?.clear();
    field.onChangeText('');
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
      trailing={
        value !== '' && (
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
}
