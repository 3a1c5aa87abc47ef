import type {Message} from '@guiche/core/api/records';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '@/components/atoms/Badge';
import {Text} from '@/components/atoms/Text';
import {RowCard} from '@/components/molecules/RowCard';
import {useCityLabel} from '@/components/organisms/use-city-label';
import {useCityInstant} from '@/hooks/city-instant';
import {dotted, formatDay, spoken} from '@/i18n/format';

export function MessageCard({message}: {message: Message}): ReactElement {
  const {t} = useTranslation('messages');
  const navigation = useNavigation();
  const {id, municipalityId, subject, taxpayer, readAt, deemedServedOn} =
    message;
  const when = useCityInstant(municipalityId);
  const origin = dotted(useCityLabel(municipalityId), when(message.sentAt));
  const state = t(readAt ? 'read' : 'unread');
  const deadline =
    !readAt &&
    deemedServedOn &&
    t('servedOn', {day: formatDay(deemedServedOn)});
  return (
    <RowCard
      icon={readAt ? 'drafts' : 'mail'}
      title={subject}
      subtitle={origin}
      detail={taxpayer.name}
      bold={!readAt}
      label={spoken(subject, origin, taxpayer.name, state, deadline)}
      onPress={() => navigation.navigate('Message', {messageId: id})}>
      <Badge tone={readAt ? 'canceled' : 'pending'} label={state} />
      {!!deadline && (
        <Text variant="small" tone="pending">
          {deadline}
        </Text>
      )}
    </RowCard>
  );
}
