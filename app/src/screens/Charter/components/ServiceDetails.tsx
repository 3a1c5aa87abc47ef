import {parseRichText} from '@guiche/core/charter/rich-text';
import type {CharterService} from '@guiche/core/charter/schema';
import {
  COMMITMENTS_SHOWN,
  deadlineText,
  feeText,
} from '@guiche/core/charter/wording';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@/components/atoms/Card';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import {Section} from '@/components/molecules/Section';
import {formatDay} from '@/i18n/format';
import {useCharterWords} from '../use-charter';
import {ChannelList} from './ChannelList';
import {Checklist} from './Checklist';
import {Blocks, RichText} from './RichText';

interface Props {
  municipalityId: string;
  cityName: string;
  service: CharterService;
}

function Entry({name, text}: {name: string; text: string}): ReactElement {
  return (
    <Stack gap="none">
      <Text variant="smallStrong" tone="secondary">
        {name}
      </Text>
      <RichText text={text} />
    </Stack>
  );
}

export function ServiceDetails({
  municipalityId,
  cityName,
  service,
}: Props): ReactElement {
  const {t} = useTranslation('charter');
  const words = useCharterWords();
  const {requirements, steps, channels, department, updatedOn} = service;
  const notStated = <Text tone="secondary">{words.notStated}</Text>;
  return (
    <Stack gap="xl">
      <Stack gap="sm">
        {!!service.category && (
          <Text variant="smallStrong" tone="accent">
            {service.category}
          </Text>
        )}
        <Text variant="title" heading={2}>
          {service.title}
        </Text>
        <RichText text={service.description} />
      </Stack>
      <Card>
        <Entry
          name={t('service.deadline')}
          text={deadlineText(service.deadline, words)}
        />
        <Entry name={t('service.fee')} text={feeText(service, words)} />
        {!!department && (
          <Entry name={t('service.department')} text={department} />
        )}
      </Card>
      <Section title={t('service.requirements')}>
        {requirements.length > 0 ? (
          <Checklist
            municipalityId={municipalityId}
            serviceId={service.id}
            requirements={requirements}
          />
        ) : (
          notStated
        )}
      </Section>
      <Section title={t('service.steps')}>
        {steps.length > 0 ? (
          <Card>
            <Blocks
              blocks={[
                {kind: 'list', start: 1, items: steps.map(parseRichText)},
              ]}
            />
          </Card>
        ) : (
          notStated
        )}
      </Section>
      <Section title={t('service.channels')}>
        {channels.length > 0 ? (
          <ChannelList channels={channels} cityName={cityName} />
        ) : (
          notStated
        )}
      </Section>
      <Section title={t('service.commitments')}>
        <Card>
          {COMMITMENTS_SHOWN.map(name => (
            <Entry
              key={name}
              name={words.commitments[name]}
              text={service[name] ?? words.notStated}
            />
          ))}
        </Card>
      </Section>
      {!!updatedOn && (
        <Text variant="small" tone="secondary">
          {t('service.updatedOn', {day: formatDay(updatedOn)})}
        </Text>
      )}
    </Stack>
  );
}
