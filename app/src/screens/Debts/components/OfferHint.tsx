import type {Debt} from '@guiche/core/api/records';
import {openOffersOf} from '@guiche/core/debts/next-bill';
import {formatCents} from '@guiche/core/money/cents';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TextAction} from '@/components/molecules/TextAction';
import {useAppSelector} from '@/hooks/store';
import {selectTodayByCity} from '@/store/clock/selectors';
import {selectRecords} from '@/store/records/selectors';
import {space} from '@/theme/tokens';

/** Whoever ticks every instalment would pay more than the cota única asks. */
export function OfferHint({debts}: {debts: Debt[]}): ReactElement | null {
  const {t} = useTranslation('debts');
  const navigation = useNavigation();
  const offers = useAppSelector(state => selectRecords(state, 'offers'));
  const calendar = useAppSelector(selectTodayByCity);
  const offer = openOffersOf(offers, debts, calendar).find(
    ({savingCents}) => savingCents > 0,
  );
  const debtId = offer?.debtIds[0];
  if (!offer || !debtId) return null;
  return (
    <View style={styles.room}>
      <TextAction
        label={t('offer.hint', {amount: formatCents(offer.savingCents)})}
        onPress={() => navigation.navigate('Debt', {debtId})}
      />
    </View>
  );
}

// Keeps its target clear of the button below.
const styles = StyleSheet.create({room: {paddingVertical: space.xs}});
