import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TabScreen} from '@/components/organisms/TabScreen';
import {MessageList} from './MessageList';

export function InboxScreen(): ReactElement {
  const {t} = useTranslation('messages');
  return (
    <TabScreen title={t('title')} scroll={false}>
      <MessageList />
    </TabScreen>
  );
}
