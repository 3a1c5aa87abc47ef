import type {Debt} from '@guiche/core/api/records';
import {
  memo,
  type ReactElement,
  type RefObject,
  use,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '@/components/atoms/Icon';
import {Touchable} from '@/components/atoms/Touchable';
import {SkipToFooter} from '@/components/molecules/SkipToFooter';
import {makeStyles} from '@/theme/theme';
import {size, space} from '@/theme/tokens';
import {type Selection, SelectionContext} from '../use-selection';

interface Props {
  debt: Debt;
  label: string;
}

const Box = memo(function Box(props: {
  label: string;
  checked: boolean;
  blocked: boolean;
  toggle: RefObject<() => void>;
}) {
  const {label, checked, blocked, toggle} = props;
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
        onPress={() => toggle.current()}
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
export function DebtCheckbox({debt, label}: Props): ReactElement | null {
  const selection = use(SelectionContext);
  // A press shows at once, until the list's selection has caught up with it.
  const [press, setPress] = useState<{on: Selection; checked: boolean}>();
  // Passed by reference, so that a tick redraws only the boxes that change.
  const toggle = useRef(() => {});
  useLayoutEffect(() => {
    if (!selection) return;
    toggle.current = () =>
      setPress({on: selection, checked: selection.toggle(debt)});
  });
  if (!selection) return null;
  const checked = press?.on === selection ? press.checked : selection.has(debt);
  const blocked = !selection.admits(debt);
  return (
    <Box label={label} checked={checked} blocked={blocked} toggle={toggle} />
  );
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
