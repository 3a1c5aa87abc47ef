import {requestDeletion} from '@guiche/core/api/account';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/atoms/Button';
import {Card} from '@/components/atoms/Card';
import {Text} from '@/components/atoms/Text';
import {Banner} from '@/components/molecules/Banner';
import {ConfirmDialog} from '@/components/molecules/ConfirmDialog';
import {Row} from '@/components/molecules/Row';
import {RowGroup} from '@/components/molecules/RowGroup';
import {Screen} from '@/components/molecules/Screen';
import {Section} from '@/components/molecules/Section';
import {showToast} from '@/components/molecules/toast';
import {useQuestion} from '@/hooks/question';
import {isUnanswered, useServerForm} from '@/hooks/server-form';
import {useFacade} from '@/hooks/services';
import {useAppDispatch} from '@/hooks/store';
import {AccountField} from '@/screens/Account/components/AccountField';
import {Submit} from '@/screens/Account/components/Submit';
import {newUuid} from '@/services/device/random';
import {accountFacade} from '@/services/facades/account';
import {wipe} from '@/store/session/thunks';
import {useExport} from './use-export';

const OUTCOMES = [
  ['erased', 'delete-outline'],
  ['cityKeeps', 'account-balance'],
  ['weKeep', 'history'],
] as const;

function DeletionForm(): ReactElement {
  const {t} = useTranslation('privacy');
  const dispatch = useAppDispatch();
  const account = useFacade(accountFacade);
  const erasing = useQuestion();
  const form = useServerForm({
    schema: requestDeletion.body,
    blank: {password: ''},
    blame: {wrong_password: 'password'},
    async send(body) {
      if (!(await erasing.ask())) return;
      const answer = await account.requestDeletion(body);
      if (!answer.ok) {
        // A toast outlives this screen, which closes if the request did arrive.
        if (isUnanswered(answer.error))
          showToast(t('deletion.unanswered'), 'error');
        return answer;
      }
      // A new device id, so that nothing ties a later account to this one.
      const next = {receipt: answer.value, deviceId: newUuid()};
      await dispatch(wipe({phase: 'deleted', ...next}));
    },
  });
  return (
    <Card gap="lg">
      <AccountField kind="password" {...form.field('password')} />
      <Submit form={form} variant="danger" label={t('deletion.action')} />
      <ConfirmDialog
        {...erasing.dialog}
        destructive
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('deletion.confirm')}
      />
    </Card>
  );
}

export function DeleteDataScreen(): ReactElement {
  const {t} = useTranslation('privacy');
  const {busy, download} = useExport();
  return (
    <Screen title={t('deletion.screen')}>
      <RowGroup>
        {OUTCOMES.map(([name, icon]) => (
          <Row
            key={name}
            icon={icon}
            title={t(`deletion.${name}.title`)}
            subtitle={t(`deletion.${name}.text`)}
          />
        ))}
      </RowGroup>
      <Banner
        tone="warning"
        title={t('deletion.stillOwed.title')}
        message={t('deletion.stillOwed.text')}
      />
      <Section title={t('export.first')}>
        <Text variant="small" tone="secondary">
          {t('export.about')}
        </Text>
        <Button
          variant="secondary"
          icon="download"
          label={t('export.action')}
          busy={busy}
          onPress={download}
        />
      </Section>
      <Section title={t('deletion.prove')}>
        <DeletionForm />
      </Section>
    </Screen>
  );
}
