import {isPayable} from '@guiche/core/debts/calendar';
import type {DebtGroup} from '@guiche/core/debts/groups';
import {formatCents} from '@guiche/core/money/cents';
import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import {TextAction} from '@/components/molecules/TextAction';
import {useAppSelector} from '@/hooks/store';
import {dotted, formatMonth} from '@/i18n/format';
import {selectTodayByCity} from '@/store/clock/selectors';
import {space} from '@/theme/tokens';
import {useSelected, useSelection} from '../use-selection';

export const GroupHeader = memo(function GroupHeader({
  group,
}: {
  group: DebtGroup;
}) {
  const {t} = useTranslation('debts');
  const selection = useSelection();
  const calendar = useAppSelector(selectTodayByCity);
  // "Select all" is offered only when all of them can share a slip.
  const together = useMemo(() => {
    const payable = group.debts.filter(debt => isPayable(debt, calendar));
    const cities = new Set(payable.map(debt => debt.municipalityId));
    return cities.size === 1 ? payable : [];
  }, [group, calendar]);
  const {standing, debts, amountCents} = group;
  const title =
    standing === 'pending' ? formatMonth(group.id) : t(`status.${standing}`);
  const verb = useSelected(({has}) => together.every(has)) ? 'remove' : 'add';

  return (
    <Stack row wrap justify="space-between" style={styles.header}>
      <Stack gap="none" style={styles.texts}>
        <Text
          variant="subheading"
          heading={2}
          tone={standing === 'overdue' ? 'overdue' : 'text'}>
          {title}
        </Text>
        <Text variant="small" tone="secondary" tabular>
          {dotted(t('count', {count: debts.length}), formatCents(amountCents))}
        </Text>
      </Stack>
      {together.length > 1 && (
        <TextAction
          label={t(`selection.${verb}All`)}
          spokenLabel={`${t(`selection.${verb}All`)}: ${title}`}
          onPress={() => selection[verb](together)}
        />
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  header: {paddingTop: space.sm, paddingBottom: space.xs},
  texts: {maxWidth: '100%'},
});
