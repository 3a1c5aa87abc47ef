import type {SignatureRequest} from '@guiche/core/api/records';
import {signatureStateAt} from '@guiche/core/records/signature-state';
import {useNavigation} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowCard} from '@/components/molecules/RowCard';
import {RecordList} from '@/components/organisms/RecordList';
import {useAppSelector} from '@/hooks/store';
import {spoken} from '@/i18n/format';
import {selectNow} from '@/store/clock/selectors';
import {StateBadge} from './StateBadge';

export function SignatureList({
  municipalityId,
}: {
  municipalityId?: string;
}): ReactElement {
  const {t} = useTranslation('signatures');
  const navigation = useNavigation();
  const now = useAppSelector(selectNow);
  const pendingFirst = useCallback(
    (records: SignatureRequest[]) => {
      const current = records.map(one => ({
        ...one,
        state: signatureStateAt(one, new Date(now)),
      }));
      return [
        ...current.filter(one => one.state === 'pending'),
        ...current.filter(one => one.state !== 'pending'),
      ];
    },
    [now],
  );
  return (
    <RecordList
      collection="signatures"
      municipalityId={municipalityId}
      select={pendingFirst}
      empty={{icon: 'draw', title: t('none'), message: t('noneHint')}}
      renderItem={item => (
        <RowCard
          icon="draw"
          title={item.title}
          subtitle={item.taxpayer.name}
          bold={item.state === 'pending'}
          label={spoken(
            item.title,
            item.taxpayer.name,
            t(`state.${item.state}`),
          )}
          onPress={() =>
            navigation.navigate('Signature', {signatureId: item.id})
          }>
          <StateBadge state={item.state} />
        </RowCard>
      )}
    />
  );
}
