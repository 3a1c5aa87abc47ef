import type {Slip} from '@guiche/core/api/records';
import {
  SLIP_STANDINGS,
  type SlipStanding,
} from '@guiche/core/payments/slip-standing';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';
import {Text} from '@/components/atoms/Text';
import {Screen} from '@/components/molecules/Screen';
import {CachedList} from '@/components/organisms/CachedList';
import {useAppSelector} from '@/hooks/store';
import type {ScreenProps} from '@/navigation/types';
import {selectRecords} from '@/store/records/selectors';
import type {RootState} from '@/store/types';
import {space} from '@/theme/tokens';
import {SlipCard} from './components/SlipCard';
import {selectStanding} from './selectors';

/** A state's heading, then its slips. */
type Entry = SlipStanding | Slip;

const soonestFirst = (a: Slip, b: Slip): number =>
  a.dueDate.localeCompare(b.dueDate);
const newestFirst = (a: Slip, b: Slip): number =>
  Date.parse(b.paidAt ?? b.issuedAt) - Date.parse(a.paidAt ?? a.issuedAt);

function selectEntries(state: RootState): Entry[] {
  const slips = selectRecords(state, 'slips');
  return SLIP_STANDINGS.flatMap(standing => {
    const group = slips
      .filter(slip => selectStanding(state, slip) === standing)
      .sort(standing === 'payable' ? soonestFirst : newestFirst);
    return group.length > 0 ? [standing, ...group] : [];
  });
}

export function SlipsScreen({navigation}: ScreenProps<'Slips'>): ReactElement {
  const {t} = useTranslation('slips');
  const entries = useAppSelector(selectEntries, shallowEqual);
  const open = (slipId: string): void => navigation.navigate('Slip', {slipId});
  const toDebts = (): void => navigation.popTo('Main', {screen: 'Debts'});

  return (
    <Screen title={t('list.title')} scroll={false}>
      <CachedList
        collection="slips"
        items={entries}
        keyOf={entry => (typeof entry === 'string' ? entry : entry.id)}
        renderItem={entry =>
          typeof entry === 'string' ? (
            <Text variant="subheading" heading={2} style={styles.heading}>
              {t(`list.${entry}`)}
            </Text>
          ) : (
            <SlipCard slip={entry} onOpen={open} />
          )
        }
        empty={{
          icon: 'receipt-long',
          title: t('list.emptyTitle'),
          message: t('list.emptyMessage'),
          action: {label: t('list.emptyAction'), onPress: toDebts},
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({heading: {marginTop: space.md}});
