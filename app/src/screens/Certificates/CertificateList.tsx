import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/atoms/Button';
import {OfflineReason} from '@/components/organisms/OfflineReason';
import {RecordList} from '@/components/organisms/RecordList';
import {useOnline} from '@/hooks/sync';
import {CertificateCard} from './CertificateCard';

export function CertificateList({
  municipalityId,
}: {
  municipalityId: string;
}): ReactElement {
  const {t} = useTranslation('certificates');
  const navigation = useNavigation();
  const online = useOnline();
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
      renderItem={item => <CertificateCard certificate={item} />}
    />
  );
}
