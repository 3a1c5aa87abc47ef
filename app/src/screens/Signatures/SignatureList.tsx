import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowCard} from '@/components/molecules/RowCard';
import {RecordList} from '@/components/organisms/RecordList';

export function SignatureList({
  municipalityId,
}: {
  municipalityId?: string;
}): ReactElement {
  const {t} = useTranslation('signatures');
  return (
    <RecordList
      collection="signatures"
      municipalityId={municipalityId}
      empty={{icon: 'draw', title: t('none'), message: t('noneHint')}}
      renderItem={item => (
        <RowCard
          icon="draw"
          title={item.title}
          subtitle={item.taxpayer.name}
          detail={t(`state.${item.state}`)}
        />
      )}
    />
  );
}
