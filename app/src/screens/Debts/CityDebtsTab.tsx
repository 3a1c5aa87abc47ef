import {NO_FILTER} from '@guiche/core/debts/filter';
import {type ReactElement, useState} from 'react';
import {DebtBrowser} from './components/DebtBrowser';

export function CityDebtsTab({
  municipalityId,
}: {
  municipalityId: string;
}): ReactElement {
  const [filter, setFilter] = useState(NO_FILTER);
  return (
    <DebtBrowser
      municipalityId={municipalityId}
      filter={filter}
      onFilter={change => setFilter({...filter, ...change})}
    />
  );
}
