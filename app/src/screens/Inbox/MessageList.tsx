import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/molecules/Banner';
import {RecordList} from '@/components/organisms/RecordList';
import {MessageCard} from './MessageCard';

export function MessageList(): ReactElement {
  const {t} = useTranslation('messages');
  return (
    <RecordList
      collection="messages"
      empty={{icon: 'mail', title: t('none'), message: t('noneHint')}}
      header={<Banner message={t('legalEffect')} />}
      renderItem={item => <MessageCard message={item} />}
    />
  );
}
