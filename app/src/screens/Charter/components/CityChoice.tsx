import {cityLabel} from '@guiche/core/municipalities/label';
import {fold} from '@guiche/core/text/fold';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '@/components/atoms/Text';
import {List} from '@/components/molecules/List';
import {RowCard} from '@/components/molecules/RowCard';
import {SearchField} from '@/components/molecules/SearchField';
import {useCitySearch} from '@/hooks/city-search';
import {useAppSelector} from '@/hooks/store';
import {problemText} from '@/i18n/messages';
import {selectKept} from '../slice';

/** The cities with a charter; with no server, those kept on the phone. */
export function CityChoice({
  onChoose,
}: {
  onChoose: (municipalityId: string) => void;
}): ReactElement {
  const {t} = useTranslation('charter');
  const [text, setText] = useState('');
  const {cities, loading, error, retry} = useCitySearch(text);
  const kept = useAppSelector(selectKept);
  const items: {id: string; name: string; state: string}[] = error
    ? kept.filter(({name}) => fold(name).includes(fold(text.trim())))
    : cities.filter(
        city => city.available && city.profile?.services.includes('charter'),
      );
  return (
    <List
      items={items}
      renderItem={city => (
        <RowCard
          icon="location-city"
          title={cityLabel(city)}
          onPress={() => onChoose(city.id)}
        />
      )}
      loading={loading}
      error={error && problemText(error)}
      onRetry={retry}
      header={
        <>
          <Text variant="small" tone="secondary">
            {t('cities.intro')}
          </Text>
          <SearchField
            label={t('cities.search')}
            defaultValue={text}
            onChangeText={setText}
          />
        </>
      }
      empty={{
        icon: 'search-off',
        title: t('cities.none'),
        message: t('cities.hint'),
      }}
    />
  );
}
