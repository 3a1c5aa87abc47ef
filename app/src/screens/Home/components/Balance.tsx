import {formatCents} from '@guiche/core/money/cents';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Amount} from '@/components/atoms/Amount';
import {Icon} from '@/components/atoms/Icon';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import {Touchable} from '@/components/atoms/Touchable';
import {ChipRow} from '@/components/molecules/ChipRow';
import {useAppDispatch, useAppSelector} from '@/hooks/store';
import {spoken} from '@/i18n/format';
import {ScopeChips} from '@/screens/Debts/components/ScopeChips';
import {filterChanged} from '@/screens/Debts/filter-slice';
import {selectDebtFilter} from '@/screens/Debts/selectors';
import {ringRoom, size, space} from '@/theme/tokens';
import type {Overview} from '../selectors';
import {useOpenDebts} from '../use-open-debts';

function PendingTotal({overview}: {overview: Overview}): ReactElement {
  const {t} = useTranslation('home');
  const openDebts = useOpenDebts();
  const {overdue, totals} = overview;
  const late = overdue.count > 0;
  const note = t('overdue', {
    count: overdue.count,
    amount: formatCents(overdue.cents),
  });
  return (
    <Touchable
      label={spoken(t('balance'), formatCents(totals.pending.cents), note)}
      onPress={() => openDebts('pending')}
      style={styles.total}>
      <Text variant="small" tone="onNavyMuted">
        {t('balance')}
      </Text>
      <Amount variant="display" tone="onNavy" cents={totals.pending.cents} />
      <Stack row gap="xs">
        <Icon
          name={late ? 'error-outline' : 'check-circle'}
          tone={late ? 'amber' : 'onNavyMuted'}
          size={size.iconSmall}
        />
        <Text variant="small" tone={late ? 'amber' : 'onNavyMuted'} tabular>
          {note}
        </Text>
      </Stack>
    </Touchable>
  );
}

/** What is owed, in the navy header, over the filters that it follows. */
export function Balance({overview}: {overview: Overview | null}): ReactElement {
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectDebtFilter);
  return (
    <Stack gap="sm">
      {overview && <PendingTotal overview={overview} />}
      <ChipRow>
        <ScopeChips
          onNavy
          filter={filter}
          onFilter={change => dispatch(filterChanged(change))}
        />
      </ChipRow>
    </Stack>
  );
}

const styles = StyleSheet.create({
  total: {...ringRoom, gap: space.xs},
});
