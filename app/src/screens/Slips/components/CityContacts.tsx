import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '@/components/atoms/IconTile';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import {useCityLabel} from '@/components/organisms/use-city-label';
import {useAppSelector} from '@/hooks/store';
import {useTheme} from '@/theme/theme';
import {selectProfile} from '../selectors';
import {contactLines} from '../wording';

export function CityContacts({
  municipalityId,
}: {
  municipalityId: string;
}): ReactElement {
  const {t} = useTranslation('slips');
  const {cramped} = useTheme();
  const city = useCityLabel(municipalityId);
  const lines = contactLines(
    useAppSelector(state => selectProfile(state, municipalityId)),
  );
  return (
    <Stack row align="flex-start">
      {!cramped && <IconTile name="call" />}
      <Stack grow gap="xs">
        <Text variant="strong">{t('contact.title', {city})}</Text>
        {(lines.length > 0 ? lines : [t('contact.none')]).map(line => (
          <Text key={line} selectable variant="small" tone="secondary">
            {line}
          </Text>
        ))}
      </Stack>
    </Stack>
  );
}
