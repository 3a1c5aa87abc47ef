import type {Debt} from '@guiche/core/api/records';
import {selectionObstacleOf} from '@guiche/core/debts/selection';
import {type ReactElement, use} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '@/components/atoms/Icon';
import {Touchable} from '@/components/atoms/Touchable';
import {useAppSelector} from '@/hooks/store';
import {selectTodayByCity} from '@/store/clock/selectors';
import {makeStyles} from '@/theme/theme';
import {size} from '@/theme/tokens';
import {SelectionContext} from '../use-selection';

interface Props {
  debt: Debt;
  label: string;
}

/** A box that cannot be ticked still answers a press, with the reason. */
export function DebtCheckbox({debt, label}: Props): ReactElement | null {
  const {t} = useTranslation('debts');
  const styles = useStyles();
  const selection = use(SelectionContext);
  const calendar = useAppSelector(selectTodayByCity);
  if (!selection) return null;
  const checked = selection.has(debt);
  const blocked = selectionObstacleOf(debt, selection.debts, calendar) !== null;
  const unticked = blocked ? 'block' : 'check-box-outline-blank';
  return (
    <Touchable
      role="checkbox"
      label={t('selection.select', {debt: label})}
      checked={checked}
      feedback="tint"
      onPress={() => selection[checked ? 'remove' : 'add']([debt])}
      style={[styles.box, checked && styles.checked]}>
      <Icon
        name={checked ? 'check-box' : unticked}
        tone={checked ? 'primary' : 'outline'}
      />
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  box: {
    width: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: size.hairline,
    borderColor: colors.hairline,
  },
  checked: {backgroundColor: colors.tile},
}));
