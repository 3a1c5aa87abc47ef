import {formatDay} from '@guiche/core/dates/day';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '@/components/atoms/Text';
import {RowCard} from '@/components/molecules/RowCard';
import {RecordList} from '@/components/organisms/RecordList';
import {dotted} from '@/i18n/format';

export function MessageList({
  municipalityId,
}: {
  municipalityId?: string;
}): ReactElement {
  const {t} = useTranslation('messages');
  const navigation = useNavigation();
  return (
    <RecordList
      collection="messages"
      municipalityId={municipalityId}
      empty={{icon: 'mail', title: t('none'), message: t('noneHint')}}
      header={
        <Text variant="small" tone="secondary">
          {t('legalEffect')}
        </Text>
      }
      renderItem={item => (
        <RowCard
          icon={item.readAt ? 'drafts' : 'mail'}
          title={item.subject}
          subtitle={item.taxpayer.name}
          bold={!item.readAt}
          detail={dotted(
            t(item.readAt ? 'read' : 'unread'),
            !item.readAt &&
              item.deemedServedOn &&
              t('servedOn', {day: formatDay(item.deemedServedOn)}),
          )}
          onPress={() => navigation.navigate('Message', {messageId: item.id})}
        />
      )}
    />
  );
}
