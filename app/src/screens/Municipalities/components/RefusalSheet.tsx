import {cityLabel} from '@guiche/core/municipalities/label';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/atoms/Button';
import {Text} from '@/components/atoms/Text';
import {Banner} from '@/components/molecules/Banner';
import {Sheet} from '@/components/molecules/Sheet';
import {problemText, withCityPhone} from '@/i18n/messages';
import type {CityLinker, LinkAttempt} from '../use-link-city';

export function RefusalSheet({
  attempt: {city, error},
  link,
  dismiss,
}: CityLinker & {attempt: LinkAttempt}): ReactElement | null {
  const {t} = useTranslation(['cities', 'common']);
  if (!error) return null;
  const {code} = error;
  const final = code === 'no_record' || code === 'municipality_unavailable';
  return (
    <Sheet visible title={cityLabel(city)} onClose={dismiss}>
      <Banner tone="danger" message={problemText(error)} />
      {final ? (
        <>
          <Text tone="secondary">
            {withCityPhone(t(`refusal.${code}`), city.profile)}
          </Text>
          <Button label={t('refusal.understood')} onPress={dismiss} />
        </>
      ) : (
        <Button label={t('common:retry')} onPress={() => link(city)} />
      )}
    </Sheet>
  );
}
