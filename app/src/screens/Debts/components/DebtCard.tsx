import type {Debt} from '@guiche/core/api/records';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {Amount} from '@/components/atoms/Amount';
import {Badge} from '@/components/atoms/Badge';
import {Card} from '@/components/atoms/Card';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import {Touchable} from '@/components/atoms/Touchable';
import {scaled} from '@/theme/text-scale';
import {makeStyles} from '@/theme/theme';
import {size, space} from '@/theme/tokens';
import {useDebtFacts} from '../use-debt-facts';
import {DebtCheckbox} from './DebtCheckbox';

export const DebtCard = memo(function DebtCard({debt}: {debt: Debt}) {
  const navigation = useNavigation();
  const {details, badge, label} = useDebtFacts(debt);
  const styles = useStyles();
  const pending = debt.status === 'pending';
  return (
    <Card flush style={styles.card}>
      {pending && <DebtCheckbox debt={debt} label={label} />}
      <Touchable
        label={label}
        feedback="tint"
        onPress={() => navigation.navigate('Debt', {debtId: debt.id})}
        style={styles.body}>
        <Stack row wrap gap="xs" align="flex-start">
          <Text variant="strong" style={styles.title}>
            {debt.description}
          </Text>
          <Amount
            cents={debt.amountCents}
            tone={pending ? 'text' : 'secondary'}
          />
        </Stack>
        <Text variant="small" tone="secondary">
          {details}
        </Text>
        <Badge {...badge} />
      </Touchable>
    </Card>
  );
});

const useStyles = makeStyles(({cramped}) => ({
  card: {flexDirection: cramped ? 'column' : 'row'},
  body: {flex: cramped ? undefined : 1, gap: space.xs, padding: space.md},
  title: {
    flexGrow: 1,
    flexBasis: scaled(size.textBlock),
    marginRight: space.sm,
  },
}));
