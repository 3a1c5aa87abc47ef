import type {DebtFilter} from '@guiche/core/debts/filter';
import {formatTaxId, isCompany} from '@guiche/core/documents/tax-id';
import {cityLabel} from '@guiche/core/municipalities/label';
import {sortLinks} from '@guiche/core/municipalities/order';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PickerChip} from '@/components/molecules/PickerChip';
import {useAppSelector} from '@/hooks/store';
import {selectLinks} from '@/store/account/selectors';
import {selectTaxpayers} from '../selectors';

export interface Props {
  /** The city that the whole screen is about, which leaves none to choose. */
  municipalityId?: string;
  filter: Partial<DebtFilter>;
  onFilter: (change: Partial<DebtFilter>) => void;
  onNavy?: boolean;
}

/** The city and taxpayer filters, each only when there is a choice to make. */
export function ScopeChips(props: Props): ReactElement {
  const {filter, onFilter, onNavy} = props;
  const {t} = useTranslation('debts');
  const links = useAppSelector(selectLinks);
  const taxpayers = useAppSelector(selectTaxpayers);
  return (
    <>
      {!props.municipalityId &&
        (links.length > 1 || !!filter.municipalityId) && (
          <PickerChip
            onNavy={onNavy}
            label={t('filter.city')}
            allLabel={t('filter.anyCity')}
            placeholder={onNavy ? t('filter.anyCity') : undefined}
            options={sortLinks(links).map(link => ({
              value: link.municipalityId,
              label: cityLabel(link.municipality),
            }))}
            value={filter.municipalityId ?? null}
            onChange={municipalityId => onFilter({municipalityId})}
          />
        )}
      {(taxpayers.length > 1 || !!filter.taxpayer) && (
        <PickerChip
          onNavy={onNavy}
          label={t('filter.taxpayer')}
          allLabel={t('filter.anyTaxpayer')}
          options={taxpayers.map(({document, name}) => ({
            value: document,
            label: name,
            detail: isCompany(document) ? formatTaxId(document) : undefined,
          }))}
          value={filter.taxpayer ?? null}
          onChange={taxpayer => onFilter({taxpayer})}
        />
      )}
    </>
  );
}
