import type {Debt} from '@guiche/core/api/records';
import {
  type DebtFilter,
  filterDebts,
  NO_FILTER,
} from '@guiche/core/debts/filter';
import {type DebtGroup, groupDebts} from '@guiche/core/debts/groups';
import {type ReactElement, type ReactNode, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Props as EmptyProps} from '@/components/molecules/EmptyState';
import {CachedList} from '@/components/organisms/CachedList';
import {useAppSelector} from '@/hooks/store';
import {selectRecords} from '@/store/records/selectors';
import {selectLedger} from '../selectors';
import {DebtCard} from './DebtCard';
import {DebtFilters} from './DebtFilters';
import {GroupHeader} from './GroupHeader';
import {SelectionBar} from './SelectionBar';
import {SelectionProvider} from './SelectionProvider';

interface Props {
  /** The city that the whole screen is about. */
  municipalityId?: string;
  filter: Partial<DebtFilter>;
  /** Without it the filter is fixed, and has no chips. */
  onFilter?: (change: Partial<DebtFilter>) => void;
  header?: ReactNode;
}

function renderEntry(entry: DebtGroup | Debt): ReactElement {
  return 'debts' in entry ? (
    <GroupHeader group={entry} />
  ) : (
    <DebtCard debt={entry} />
  );
}

/** Debts by due date, with their filters, the selection and "Issue slip". */
export function DebtBrowser(props: Props): ReactElement {
  const {municipalityId, filter, onFilter} = props;
  const {t} = useTranslation('debts');
  const ledger = useAppSelector(selectLedger);
  const all = useAppSelector(state =>
    selectRecords(state, 'debts', municipalityId),
  );
  const entries = useMemo(
    () =>
      groupDebts(filterDebts(all, filter, ledger), ledger.calendar).flatMap(
        group => [group, ...group.debts],
      ),
    [all, filter, ledger],
  );

  const filterable = onFilter && all.length > 0;
  const empty: EmptyProps = filterable
    ? {
        icon: 'search-off',
        title: t('noMatch.title'),
        message: t('noMatch.message'),
        action: {
          label: t('noMatch.action'),
          onPress: () => onFilter(NO_FILTER),
        },
      }
    : {
        icon: 'task-alt',
        tone: 'paid',
        title: t('none.title'),
        message: t('none.message'),
      };

  return (
    <SelectionProvider>
      <CachedList
        collection="debts"
        municipalityId={municipalityId ?? filter.municipalityId ?? undefined}
        items={entries}
        renderItem={renderEntry}
        topWhen={JSON.stringify(filter)}
        empty={empty}
        header={
          <>
            {props.header}
            {filterable && (
              <DebtFilters
                municipalityId={municipalityId}
                filter={filter}
                onFilter={onFilter}
              />
            )}
          </>
        }
      />
      <SelectionBar filter={filter} />
    </SelectionProvider>
  );
}
