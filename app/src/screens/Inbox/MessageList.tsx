import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowCard} from '@/components/molecules/RowCard';
import {RecordList} from '@/components/organisms/RecordList';

export function MessageList({
  municipalityId,
}: {
  municipalityId?: string;
}): ReactElement {
  const {t} = useTranslation('messages');
  return (
    <RecordList
      collection="messages"
      municipalityId={municipalityId}
      empty={{icon: 'mail', title: t('none'), message: t('noneHint')}}
      renderItem={item => (
        <RowCard
          icon="mail"
          title={item.subject}
          subtitle={item.taxpayer.name}
          bold={!item.readAt}
          detail={t(item.readAt ? 'read' : 'unread')}
        />
      )}
    />
  );
}
