import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '@/components/atoms/Badge';
import {RowCard} from '@/components/molecules/RowCard';
import {RecordList} from '@/components/organisms/RecordList';
import {spoken} from '@/i18n/format';

export function ProcessList({
  municipalityId,
}: {
  municipalityId?: string;
}): ReactElement {
  const {t} = useTranslation('processes');
  const navigation = useNavigation();
  return (
    <RecordList
      collection="processes"
      municipalityId={municipalityId}
      empty={{icon: 'account-tree', title: t('none'), message: t('noneHint')}}
      renderItem={item => (
        <RowCard
          icon="account-tree"
          title={item.subject}
          subtitle={item.number}
          label={spoken(item.subject, item.number, item.step)}
          onPress={() => navigation.navigate('Process', {processId: item.id})}>
          <Badge tone="canceled" label={item.step} />
        </RowCard>
      )}
    />
  );
}
