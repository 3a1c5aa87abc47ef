import type {Message} from '@guiche/core/api/records';
import {formatDay} from '@guiche/core/dates/day';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '@/components/atoms/Badge';
import {RowCard} from '@/components/molecules/RowCard';
import {useCityLabel} from '@/components/organisms/use-city-label';
import {useCityInstant} from '@/hooks/city-instant';
import {dotted, spoken} from '@/i18n/format';

export function MessageCard({message}: {message: Message}): ReactElement {
  const {t} = useTranslation('messages');
  const navigation = useNavigation();
  const {id, municipalityId, subject, taxpayer, readAt} = message;
  const when = useCityInstant(municipalityId);
  const origin = dotted(useCityLabel(municipalityId), when(message.sentAt));
  const servedOn = message.deemedServedOn;
  const state = readAt
    ? t('read')
    : dotted(
        t('unread'),
        servedOn && t('servedOn', {day: formatDay(servedOn)}),
      );
  return (
    <RowCard
      icon={readAt ? 'drafts' : 'mail'}
      title={subject}
      subtitle={origin}
      detail={taxpayer.name}
      bold={!readAt}
      label={spoken(subject, origin, taxpayer.name, state)}
      onPress={() => navigation.navigate('Message', {messageId: id})}>
      <Badge tone={readAt ? 'canceled' : 'pending'} label={state} />
    </RowCard>
  );
}
