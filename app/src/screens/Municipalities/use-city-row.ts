import type {Link} from '@guiche/core/api/municipalities';
import {totalsOf} from '@guiche/core/debts/totals';
import {isOverdue} from '@guiche/core/debts/standing';
import {formatCents} from '@guiche/core/money/cents';
import {cityLabel} from '@guiche/core/municipalities/label';
import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Props as RowProps} from '@/components/molecules/Row';
import {useAppSelector} from '@/hooks/store';
import {dotted, spoken} from '@/i18n/format';
import {selectToday} from '@/store/clock/selectors';
import {selectRecords, selectRecordsLoaded} from '@/store/records/selectors';
import {selectStaleLinks} from '@/store/sync/selectors';

/** A linked city's name and what is owed there; a press opens it. */
export function useCityRow(link: Link): RowProps {
  const {t} = useTranslation('cities');
  const navigation = useNavigation();
  const {municipalityId: id} = link;
  const debts = useAppSelector(state => selectRecords(state, 'debts', id));
  const loaded = useAppSelector(state =>
    selectRecordsLoaded(state, 'debts', id),
  );
  const today = useAppSelector(state => selectToday(state, id));
  const stale = useAppSelector(selectStaleLinks).includes(link);
  const {count, cents, late} = useMemo(
    () => ({
      ...totalsOf(debts).pending,
      late: debts.filter(debt => isOverdue(debt, today)).length,
    }),
    [debts, today],
  );
  const owed =
    count > 0 ? t('owed', {amount: formatCents(cents)}) : t('nothingOwed');

  const title = cityLabel(link.municipality);
  const subtitle = loaded ? owed : t('notLoaded');
  const detail = dotted(
    late > 0 && t('late', {count: late}),
    stale && t('stale'),
  );
  return {
    title,
    subtitle,
    detail,
    label: spoken(title, subtitle, detail, link.favorite && t('isFavorite')),
    onPress: () => navigation.navigate('City', {municipalityId: id}),
  };
}
