import {type DebtFilter, filterDebts} from '@guiche/core/debts/filter';
import {sumCents} from '@guiche/core/money/cents';
import {type ReactElement, useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Amount} from '@/components/atoms/Amount';
import {Button} from '@/components/atoms/Button';
import {IconButton} from '@/components/atoms/IconButton';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import {Footer} from '@/components/molecules/Footer';
import {hideToast} from '@/components/molecules/toast';
import {useCityLabel} from '@/components/organisms/use-city-label';
import {useAppSelector} from '@/hooks/store';
import {dotted} from '@/i18n/format';
import {useIssueSlip} from '@/screens/Slips/use-issue-slip';
import {BAR_TEXT_SCALE, space} from '@/theme/tokens';
import {selectLedger} from '../selectors';
import {useSelected, useSelection} from '../use-selection';
import {OfferHint} from './OfferHint';

interface Props {
  filter: Partial<DebtFilter>;
}

export function SelectionBar({filter}: Props): ReactElement {
  const {t} = useTranslation('debts');
  const {issue, issuing, disabledReason, dialog} = useIssueSlip();
  const selection = useSelection();
  const debts = useSelected(({debts}) => debts());
  const ledger = useAppSelector(selectLedger);
  const city = useCityLabel(debts[0]?.municipalityId ?? '');
  const hidden = debts.length - filterDebts(debts, filter, ledger).length;
  // The bar comes just after the first tick, but its sum is never behind.
  const any = useDeferredValue(debts.length > 0) && debts.length > 0;

  function issueSelected(): void {
    // A refused tick's reason would stay over the slip's header.
    hideToast();
    const debtIds = selection.debts().map(debt => debt.id);
    if (debtIds.length > 0) void issue({debtIds});
  }

  return (
    <>
      {(any || !!disabledReason) && (
        <Footer>
          {any && (
            <Stack row gap="sm">
              <Stack
                accessible
                grow
                gap="none"
                role="status"
                aria-live="polite">
                <Text
                  variant="small"
                  tone="secondary"
                  maxFontSizeMultiplier={BAR_TEXT_SCALE}>
                  {dotted(
                    t('selection.count', {count: debts.length}),
                    city,
                    hidden > 0 && t('selection.hidden', {count: hidden}),
                  )}
                </Text>
                <Amount variant="title" cents={sumCents(debts)} />
              </Stack>
              <Stack style={styles.clear}>
                <IconButton
                  icon="close"
                  tone="secondary"
                  label={t('selection.clear')}
                  onPress={() => selection.remove(selection.debts())}
                />
              </Stack>
            </Stack>
          )}
          {any && <OfferHint debts={debts} />}
          <Button
            icon="pix"
            label={t('issue')}
            busy={issuing}
            disabled={!!disabledReason}
            onPress={issueSelected}
          />
          {!!disabledReason && (
            <Text
              variant="small"
              tone="secondary"
              center
              maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {disabledReason}
            </Text>
          )}
        </Footer>
      )}
      {dialog}
    </>
  );
}

const styles = StyleSheet.create({clear: {marginRight: -space.sm}});
