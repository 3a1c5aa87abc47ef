import type {Debt} from '@guiche/core/api/records';
import {memo, type ReactElement, use} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '@/components/atoms/Icon';
import {Touchable} from '@/components/atoms/Touchable';
import {SkipToFooter} from '@/components/molecules/SkipToFooter';
import {makeStyles} from '@/theme/theme';
import {size, space} from '@/theme/tokens';
import {AdmitsContext, useSelected, useSelection} from '../use-selection';

interface Props {
  debt: Debt;
  label: string;
}

const Box = memo(function Box(props: Props & {blocked: boolean}) {
  const {debt, label, blocked} = props;
  const selection = useSelection();
  const checked = useSelected(({has}) => has(debt));
  const {t} = useTranslation('debts');
  const styles = useStyles();
  const unticked = blocked ? 'block' : 'check-box-outline-blank';
  return (
    <>
      <Touchable
        role="checkbox"
        label={t('selection.select', {debt: label})}
        checked={checked}
        feedback="tint"
        onPress={() =>
          selection[selection.has(debt) ? 'remove' : 'add']([debt])
        }
        style={[styles.box, checked && styles.checked]}>
        <Icon
          name={checked ? 'check-box' : unticked}
          tone={checked ? 'primary' : 'outline'}
        />
      </Touchable>
      {checked && <SkipToFooter label={t('selection.skip')} />}
    </>
  );
});

/** A box that cannot be ticked still answers a press, with the reason. */
export function DebtCheckbox(props: Props): ReactElement {
  const admits = use(AdmitsContext);
  return <Box {...props} blocked={!admits(props.debt)} />;
}

const useStyles = makeStyles(({colors, cramped}) => ({
  box: {
    justifyContent: 'center',
    borderColor: colors.hairline,
    ...(cramped
      ? {
          height: size.touch,
          paddingLeft: space.md,
          borderBottomWidth: size.hairline,
        }
      : {
          width: size.touch,
          alignItems: 'center',
          borderRightWidth: size.hairline,
        }),
  },
  checked: {backgroundColor: colors.tile},
}));
