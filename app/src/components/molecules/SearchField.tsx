import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../atoms/IconButton';
import {Field, type Props as FieldProps} from './Field';

interface Props extends FieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Field
      hideLabel
      icon="search"
      role="searchbox"
      placeholder={props.label}
      enterKeyHint="search"
      autoCorrect={false}
      autoCapitalize="none"
      maxLength={100}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close"
            tone="secondary"
            label={t('clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
