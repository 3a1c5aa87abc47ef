import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowCard} from '@/components/molecules/RowCard';
import {RecordList} from '@/components/organisms/RecordList';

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
          detail={item.step}
          onPress={() => navigation.navigate('Process', {processId: item.id})}
        />
      )}
    />
  );
}
