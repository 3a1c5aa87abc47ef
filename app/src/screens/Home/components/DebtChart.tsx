import type {StatusTotal} from '@guiche/core/debts/totals';
import {formatCents} from '@guiche/core/money/cents';
import type {DebtStatus} from '@guiche/core/records/taxes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '@/components/atoms/Amount';
import {Card} from '@/components/atoms/Card';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import {Touchable} from '@/components/atoms/Touchable';
import {EmptyState} from '@/components/molecules/EmptyState';
import {Section} from '@/components/molecules/Section';
import {useDeferred} from '@/components/use-deferred';
import {formatPercent, spoken} from '@/i18n/format';
import {scaled} from '@/theme/text-scale';
import {useTheme} from '@/theme/theme';
import {BAR_TEXT_SCALE, radius, ringRoom, size, space} from '@/theme/tokens';
import type {Overview} from '../selectors';
import {useOpenDebts} from '../use-open-debts';

const SLICES = [
  {status: 'paid', color: 'paid'},
  {status: 'pending', color: 'amber'},
  {status: 'canceled', color: 'outline'},
] as const;

const loadDonut = () => import('./Donut').then(({Donut}) => Donut);

function LegendRow(props: {
  status: DebtStatus;
  color: string;
  total: StatusTotal;
}): ReactElement {
  const {t} = useTranslation('debts');
  const openDebts = useOpenDebts();
  const {cents, tenths} = props.total;
  const name = t(`status.${props.status}`);
  return (
    <Touchable
      label={spoken(name, formatPercent(tenths), formatCents(cents))}
      onPress={() => openDebts(props.status)}
      style={styles.legendRow}>
      <View style={[styles.dot, {backgroundColor: props.color}]} />
      <Stack grow gap="none">
        <Stack row wrap gap="xs" justify="space-between">
          <Text variant="small" tone="secondary">
            {name}
          </Text>
          <Text variant="small" tone="secondary" tabular>
            {formatPercent(tenths)}
          </Text>
        </Stack>
        <Amount cents={cents} />
      </Stack>
    </Touchable>
  );
}

function Chart({
  overview: {totals, count},
}: {
  overview: Overview;
}): ReactElement {
  const {t} = useTranslation(['home', 'debts']);
  const {colors} = useTheme();
  const Donut = useDeferred(loadDonut);
  const slices = SLICES.map(({status, color}) => ({
    status,
    color: colors[color],
    value: totals[status].cents,
  }));
  const shares = SLICES.map(
    ({status}) =>
      `${t(`debts:status.${status}`)} ${formatPercent(totals[status].tenths)}`,
  ).join('; ');
  return (
    <Stack row wrap gap="lg" justify="center">
      <View
        accessible
        role="img"
        aria-label={t('chart', {count, shares})}
        style={styles.donut}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {Donut && <Donut slices={slices} />}
        </View>
        <Text variant="title" tabular maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {count}
        </Text>
        <Text variant="tab" tone="secondary">
          {t('debts', {count})}
        </Text>
      </View>
      <Stack gap="none" style={styles.legend}>
        {slices.map(({status, color}) => (
          <LegendRow
            key={status}
            status={status}
            color={color}
            total={totals[status]}
          />
        ))}
      </Stack>
    </Stack>
  );
}

export function DebtChart({overview}: {overview: Overview}): ReactElement {
  const {t} = useTranslation(['home', 'debts']);
  return (
    <Section title={t('summary')}>
      <Card>
        {overview.count > 0 ? (
          <Chart overview={overview} />
        ) : (
          <EmptyState
            icon="task-alt"
            tone="paid"
            title={t('debts:none.title')}
            message={t('debts:none.message')}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  donut: {
    width: size.donut,
    height: size.donut,
    alignItems: 'center',
    justifyContent: 'center',
  },
  legend: {flexGrow: 1, flexShrink: 1, flexBasis: scaled(size.donut)},
  legendRow: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    ...ringRoom,
    marginVertical: 0,
    paddingVertical: space.xs,
  },
  dot: {width: size.dot, height: size.dot, borderRadius: radius.round},
});
