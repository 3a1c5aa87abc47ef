import type {CharterService} from '@guiche/core/charter/schema';
import {categoriesOf} from '@guiche/core/charter/services';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '@/components/atoms/Chip';
import {Stack} from '@/components/atoms/Stack';
import {PickerChip} from '@/components/molecules/PickerChip';
import {ALL_SERVICES, type Shelf} from '../use-shelf';

interface Props {
  services: CharterService[];
  shelf: Shelf;
  onChange: (shelf: Shelf) => void;
}

export function ShelfChips({services, shelf, onChange}: Props): ReactElement {
  const {t} = useTranslation('charter');
  const categories = useMemo(() => categoriesOf(services), [services]);
  return (
    <Stack row wrap gap="sm">
      {categories.length > 0 && (
        <PickerChip
          label={t('category')}
          allLabel={t('allCategories')}
          options={categories.map(({name, count}) => ({
            value: name,
            label: name,
            detail: t('count', {count}),
          }))}
          value={shelf.kind === 'all' ? shelf.category : null}
          onChange={category => onChange({kind: 'all', category})}
        />
      )}
      {(['saved', 'recent'] as const).map(kind => (
        <Chip
          key={kind}
          label={t(kind)}
          selected={shelf.kind === kind}
          onPress={() => onChange(shelf.kind === kind ? ALL_SERVICES : {kind})}
        />
      ))}
    </Stack>
  );
}
