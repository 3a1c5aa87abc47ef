import {formatDay} from '@guiche/core/dates/day';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/atoms/Button';
import {RowCard} from '@/components/molecules/RowCard';
import {OfflineReason} from '@/components/organisms/OfflineReason';
import {RecordList} from '@/components/organisms/RecordList';
import {useAppSelector} from '@/hooks/store';
import {useOnline} from '@/hooks/sync';
import {dotted} from '@/i18n/format';
import {selectRecordsById} from '@/store/records/selectors';

export function CertificateList({
  municipalityId,
}: {
  municipalityId: string;
}): ReactElement {
  const {t} = useTranslation('certificates');
  const navigation = useNavigation();
  const online = useOnline();
  const relationships = useAppSelector(state =>
    selectRecordsById(state, 'relationships'),
  );
  return (
    <RecordList
      collection="certificates"
      municipalityId={municipalityId}
      empty={{icon: 'verified', title: t('none'), message: t('noneHint')}}
      header={
        <>
          <Button
            icon="add"
            label={t('request')}
            disabled={!online}
            onPress={() =>
              navigation.navigate('CertificateRequest', {municipalityId})
            }
          />
          <OfflineReason />
        </>
      }
      renderItem={item => (
        <RowCard
          icon="verified"
          title={t(`type.${item.type}`)}
          subtitle={relationships.get(item.relationshipId)?.label}
          detail={dotted(
            t(`state.${item.state}`),
            item.validUntil &&
              t('validUntil', {day: formatDay(item.validUntil)}),
          )}
          onPress={() =>
            navigation.navigate('Certificate', {certificateId: item.id})
          }
        />
      )}
    />
  );
}
