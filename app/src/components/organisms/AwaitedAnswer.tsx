import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Answer} from '@/hooks/answer';
import {useOnline} from '@/hooks/sync';
import {problemText} from '@/i18n/messages';
import {Banner} from '../molecules/Banner';
import {Loading} from '../molecules/Loading';

interface Props {
  answer: Answer<unknown>;
  offlineText: string;
}

/** Stands where an answer will be: loading, offline or failed. */
export function AwaitedAnswer({answer, offlineText}: Props): ReactElement {
  const {t} = useTranslation();
  const online = useOnline();
  if (!online) return <Banner icon="cloud-off" message={offlineText} />;
  if (!answer.error) return <Loading />;
  return (
    <Banner
      tone="danger"
      message={problemText(answer.error)}
      action={{label: t('retry'), onPress: answer.retry}}
    />
  );
}
