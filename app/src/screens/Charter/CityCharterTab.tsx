import type {ReactElement} from 'react';
import {CharterBrowser} from './components/CharterBrowser';

export function CityCharterTab({
  municipalityId,
}: {
  municipalityId: string;
}): ReactElement {
  return (
    <CharterBrowser key={municipalityId} municipalityId={municipalityId} />
  );
}
