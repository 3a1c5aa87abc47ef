import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowCard} from '@/components/molecules/RowCard';
import {RecordList} from '@/components/organisms/RecordList';

export function CertificateList({
  municipalityId,
}: {
  municipalityId?: string;
}): ReactElement {
  const {t} = useTranslation('certificates');
  return (
    <RecordList
      collection="certificates"
      municipalityId={municipalityId}
      empty={{icon: 'verified', title: t('none'), message: t('noneHint')}}
      renderItem={item => (
        <RowCard
          icon="verified"
          title={t(`type.${item.type}`)}
          subtitle={t(`state.${item.state}`)}
        />
      )}
    />
  );
}
