import {codeField} from '@guiche/core/contract/fields';
import {cityLabel} from '@guiche/core/municipalities/label';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/atoms/Button';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import {Field} from '@/components/molecules/Field';
import {DemoMailbox} from '@/screens/Account/components/DemoMailbox';
import {Sheet} from '@/components/molecules/Sheet';
import {fieldText, problemText, withCityPhone} from '@/i18n/messages';
import type {CityLinker, LinkAttempt} from '../use-link-city';

export function ProofSheet({
  attempt: {city, proof, busy, error},
  link,
  dismiss,
}: CityLinker & {attempt: LinkAttempt}): ReactElement {
  const {t} = useTranslation('cities', {keyPrefix: 'proof'});
  const [typed, setTyped] = useState('');
  const [fault, setFault] = useState<string>();

  function submit(): void {
    const code = codeField.safeParse(typed);
    setFault(code.error?.issues[0]?.message);
    if (code.success) void link(city, code.data);
  }

  return (
    <Sheet visible title={t('title')} onClose={dismiss}>
      <Stack gap="sm">
        <Text>
          {t(proof?.codeSent ? 'sent' : 'notSent', {city: cityLabel(city)})}
        </Text>
        <Text variant="small" tone="secondary">
          {withCityPhone(
            t(proof?.codeSent ? 'otherWays' : 'ways'),
            city.profile,
          )}
        </Text>
      </Stack>
      {proof?.codeSent && <DemoMailbox />}
      <Field
        label={t('code')}
        icon="key"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="one-time-code"
        error={fault ? fieldText(fault) : error && problemText(error)}
      />
      <Stack gap="xs">
        <Button label={t('confirm')} busy={busy} onPress={submit} />
        {proof?.codeSent && (
          <Button
            variant="ghost"
            label={t('resend')}
            onPress={() => link(city)}
          />
        )}
      </Stack>
    </Sheet>
  );
}
