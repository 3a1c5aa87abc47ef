import {cityLabel} from '@guiche/core/municipalities/label';
import {useState, type ReactElement} from 'react';
import {
  useController,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Stack} from '@/components/atoms/Stack';
import {ChoiceRow} from '@/components/molecules/ChoiceRow';
import {SearchField} from '@/components/molecules/SearchField';
import {fieldText} from '@/i18n/messages';
import {CityResults} from './CityResults';

type Props<Typed extends FieldValues, Read> = Pick<
  UseControllerProps<Typed, never, Read>,
  'control'
> &
  Pick<UseControllerProps<Typed>, 'name'>;

export function CityChoice<Typed extends FieldValues, Read>({
  control,
  name,
}: Props<Typed, Read>): ReactElement {
  const {t} = useTranslation('account');
  const [text, setText] = useState('');
  const {field, fieldState} = useController({control, name});
  const code = fieldState.error?.message;
  return (
    <Stack>
      <SearchField
        ref={field.ref}
        label={t('recover.city')}
        hideLabel={false}
        placeholder={t('cities.search')}
        defaultValue={text}
        onChangeText={setText}
        error={code && (field.value ? fieldText(code) : t('recover.noCity'))}
      />
      <CityResults
        text={text}
        renderCity={city => (
          <ChoiceRow
            key={city.id}
            kind="radio"
            title={cityLabel(city)}
            subtitle={city.available ? undefined : t('cities.unavailable')}
            disabled={!city.available}
            checked={city.id === field.value}
            onChange={() => field.onChange(city.id)}
          />
        )}
      />
    </Stack>
  );
}
