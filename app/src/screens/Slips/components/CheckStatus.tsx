import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '@/components/atoms/Icon';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import {TextAction} from '@/components/molecules/TextAction';
import {useCityInstant} from '@/hooks/city-instant';
import {useOnline} from '@/hooks/sync';
import {size} from '@/theme/tokens';
import type {SlipCheck} from '../use-slip-check';

interface Props {
  check: SlipCheck;
  municipalityId: string;
}

/** Says whether what is on screen is the city's word as of now. */
export function CheckStatus({
  check,
  municipalityId,
}: Props): ReactElement | null {
  const {t} = useTranslation('slips');
  const instant = useCityInstant(municipalityId);
  const online = useOnline();
  const {checking, last} = check;
  if (!online) return null;
  const failed = !checking && last?.ok === false;
  const checked = !checking && last?.ok;
  const text = checked
    ? t('check.done', {when: instant(last.value)})
    : t(failed ? 'check.failed' : 'check.running');
  return (
    <Stack gap="sm">
      <Stack row gap="sm">
        <Icon
          name={failed ? 'sync-problem' : 'verified-user'}
          tone={checked ? 'paid' : 'secondary'}
          size={size.iconSmall}
        />
        <Text variant="label" tone="secondary">
          {text}
        </Text>
      </Stack>
      {failed && <TextAction label={t('check.again')} onPress={check.run} />}
    </Stack>
  );
}
