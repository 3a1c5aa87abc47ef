import type {Municipality} from '@guiche/core/api/municipalities';
import {cityLabel} from '@guiche/core/municipalities/label';
import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '@/components/atoms/Badge';
import {Spinner} from '@/components/atoms/Spinner';
import {Text} from '@/components/atoms/Text';
import {Banner} from '@/components/molecules/Banner';
import {List} from '@/components/molecules/List';
import {RowCard} from '@/components/molecules/RowCard';
import {Screen} from '@/components/molecules/Screen';
import {SearchField} from '@/components/molecules/SearchField';
import {useCitySearch} from '@/hooks/city-search';
import {useAppSelector} from '@/hooks/store';
import {useOnline} from '@/hooks/sync';
import {spoken} from '@/i18n/format';
import {problemText} from '@/i18n/messages';
import type {ScreenProps} from '@/navigation/types';
import {selectLinks} from '@/store/account/selectors';
import {ProofSheet} from './components/ProofSheet';
import {RefusalSheet} from './components/RefusalSheet';
import {useLinkCity} from './use-link-city';

const TONES = {
  linked: 'canceled',
  available: 'paid',
  unavailable: 'canceled',
} as const;

export function LinkCityScreen({
  navigation,
}: ScreenProps<'LinkCity'>): ReactElement {
  const {t} = useTranslation('cities');
  const [text, setText] = useState('');
  const online = useOnline();
  const focused = useIsFocused();
  const links = useAppSelector(selectLinks);
  const search = useCitySearch(text);
  const {attempt, link, dismiss} = useLinkCity(() => {
    if (navigation.isFocused()) navigation.goBack();
  });

  function renderCity(city: Municipality): ReactElement {
    const linked = links.some(each => each.municipalityId === city.id);
    const open = city.available ? 'available' : 'unavailable';
    const state = linked ? 'linked' : open;
    const busy = attempt?.busy && attempt.city.id === city.id;
    return (
      <RowCard
        icon="location-city"
        title={cityLabel(city)}
        label={spoken(cityLabel(city), t(`link.${state}`))}
        accessory={busy ? <Spinner /> : undefined}
        disabled={!online && !linked}
        onPress={() =>
          linked
            ? navigation.navigate('City', {municipalityId: city.id})
            : link(city)
        }>
        <Badge tone={TONES[state]} label={t(`link.${state}`)} />
      </RowCard>
    );
  }

  const Outcome = attempt?.proof ? ProofSheet : RefusalSheet;
  return (
    <Screen title={t('link.title')} scroll={false}>
      <List
        items={search.cities}
        renderItem={renderCity}
        loading={search.loading}
        error={search.error && problemText(search.error)}
        onRetry={search.retry}
        empty={{
          icon: 'search-off',
          title: t('link.noMatch'),
          message: t('link.noMatchHint'),
        }}
        header={
          <>
            {!online && (
              <Banner
                tone="warning"
                icon="cloud-off"
                message={t('link.offline')}
              />
            )}
            <Text variant="small" tone="secondary">
              {t('link.intro')}
            </Text>
            <SearchField
              label={t('link.search')}
              defaultValue={text}
              onChangeText={setText}
            />
          </>
        }
      />
      {attempt && focused && (
        <Outcome attempt={attempt} link={link} dismiss={dismiss} />
      )}
    </Screen>
  );
}
