import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {Card} from '@/components/atoms/Card';
import {Text} from '@/components/atoms/Text';
import {Row} from '@/components/molecules/Row';
import {RowCard} from '@/components/molecules/RowCard';
import {RowGroup} from '@/components/molecules/RowGroup';
import {Screen} from '@/components/molecules/Screen';
import {Section} from '@/components/molecules/Section';
import {showToast} from '@/components/molecules/toast';
import {useServerInfo} from '@/hooks/server-info';

const HELD = [
  ['account', 'badge'],
  ['device', 'smartphone'],
  ['records', 'receipt-long'],
  ['access', 'history'],
  ['protocol', 'description'],
] as const;

const TOPICS = ['shared', 'protection', 'rights'] as const;

function Contact(): ReactElement {
  const {t} = useTranslation('privacy');
  const server = useServerInfo();
  if (!server) return <Text tone="secondary">{t('contact.unknown')}</Text>;
  const write = (): void =>
    void Linking.openURL(`mailto:${server.privacyEmail}`).catch(() =>
      showToast(t('contact.noMailApp'), 'error'),
    );
  return (
    <RowCard
      icon="mail-outline"
      title={server.operatorName}
      subtitle={t('contact.officer')}
      detail={server.privacyEmail}
      onPress={write}
    />
  );
}

export function PrivacyScreen(): ReactElement {
  const {t} = useTranslation('privacy');
  return (
    <Screen title={t('title')}>
      <Section title={t('held.title')}>
        <RowGroup>
          {HELD.map(([name, icon]) => (
            <Row
              key={name}
              icon={icon}
              title={t(`held.${name}.what`)}
              subtitle={t(`held.${name}.why`)}>
              <Text variant="small" tone="accent">
                {t(`held.${name}.until`)}
              </Text>
            </Row>
          ))}
        </RowGroup>
      </Section>
      {TOPICS.map(topic => (
        <Section key={topic} title={t(`${topic}.title`)}>
          <Card>
            <Text variant="small">{t(`${topic}.text`)}</Text>
          </Card>
        </Section>
      ))}
      <Section title={t('contact.title')}>
        <Contact />
      </Section>
    </Screen>
  );
}
