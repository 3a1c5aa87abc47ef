import type {Municipality} from '@guiche/core/api/municipalities';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Skeleton} from '@/components/atoms/Skeleton';
import {Text} from '@/components/atoms/Text';
import {Banner} from '@/components/molecules/Banner';
import {RowGroup} from '@/components/molecules/RowGroup';
import {useCitySearch} from '@/hooks/city-search';
import {problemText} from '@/i18n/messages';

const SHOWN = 8;

interface Props {
  text: string;
  renderCity(city: Municipality): ReactElement;
}

export function CityResults({text, renderCity}: Props): ReactElement | null {
  const {t} = useTranslation(['account', 'common']);
  const {cities, loading, error, retry} = useCitySearch(text);
  if (error) {
    const action = {label: t('common:retry'), onPress: retry};
    return (
      <Banner tone="warning" message={problemText(error)} action={action} />
    );
  }
  if (cities.length === 0) {
    if (loading) return <Skeleton />;
    return text.trim() ? <Banner message={t('cities.none')} /> : null;
  }
  return (
    <>
      <RowGroup>{cities.slice(0, SHOWN).map(renderCity)}</RowGroup>
      {cities.length > SHOWN && (
        <Text variant="small" tone="secondary">
          {t('cities.more')}
        </Text>
      )}
    </>
  );
}
