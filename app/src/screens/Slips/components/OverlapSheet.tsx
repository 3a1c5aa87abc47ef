import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {Button} from '@/components/atoms/Button';
import {Text} from '@/components/atoms/Text';
import {Banner} from '@/components/molecules/Banner';
import {Sheet} from '@/components/molecules/Sheet';
import {useAppSelector} from '@/hooks/store';
import type {ApiError} from '@/services/result';
import {selectRecord} from '@/store/records/selectors';
import {SlipCard} from './SlipCard';

interface Props {
  error: ApiError;
  busy: boolean;
  onOpen: (slipId: string) => void;
  onReplace: () => void;
  onClose: () => void;
}

export function OverlapSheet(props: Props): ReactElement {
  const {slipIds = [], heldByOther} = props.error;
  const {t} = useTranslation('slips');
  const slips = useAppSelector(
    state => slipIds.flatMap(id => selectRecord(state, 'slips', id) ?? []),
    shallowEqual,
  );
  const [onlyId] = slipIds.length === 1 ? slipIds : [];

  return (
    <Sheet visible title={t('overlap.title')} onClose={props.onClose}>
      {slipIds.length > 0 && (
        <Text>{t('overlap.own', {count: slipIds.length})}</Text>
      )}
      {heldByOther && <Text>{t('overlap.other')}</Text>}
      {slips.map(slip => (
        <SlipCard key={slip.id} slip={slip} onOpen={props.onOpen} />
      ))}
      {onlyId && (
        <Button
          label={t('overlap.open')}
          onPress={() => props.onOpen(onlyId)}
        />
      )}
      <Banner
        tone="warning"
        message={t(heldByOther ? 'overlap.warnOther' : 'overlap.warnOwn')}
      />
      <Button
        variant="secondary"
        label={t('overlap.replace')}
        busy={props.busy}
        onPress={props.onReplace}
      />
    </Sheet>
  );
}
