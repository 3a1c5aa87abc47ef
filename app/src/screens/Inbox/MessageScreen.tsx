import type {Message} from '@guiche/core/api/records';
import {useIsFocused} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@/components/atoms/Card';
import {Text} from '@/components/atoms/Text';
import {Fact} from '@/components/molecules/Fact';
import {Screen} from '@/components/molecules/Screen';
import {AwaitedAnswer} from '@/components/organisms/AwaitedAnswer';
import {MissingRecord} from '@/components/organisms/MissingRecord';
import {useCityLabel} from '@/components/organisms/use-city-label';
import {useAnswer} from '@/hooks/answer';
import {useCityInstant} from '@/hooks/city-instant';
import {useFacade} from '@/hooks/services';
import {useAppSelector, useAppDispatch} from '@/hooks/store';
import {formatDay} from '@/i18n/format';
import type {ScreenProps} from '@/navigation/types';
import {papersFacade} from '@/services/facades/papers';
import {selectRecord} from '@/store/records/selectors';
import {recordSaved} from '@/store/records/slice';
import {Attachments} from './Attachments';

export function MessageScreen({route}: ScreenProps<'Message'>): ReactElement {
  const {t} = useTranslation('messages');
  const message = useAppSelector(state =>
    selectRecord(state, 'messages', route.params.messageId),
  );
  if (!message) return <MissingRecord title={t('one')} collection="messages" />;
  return (
    <Screen title={t('one')}>
      <Letter message={message} />
    </Screen>
  );
}

function Letter({message}: {message: Message}): ReactElement {
  const {t} = useTranslation('messages');
  const when = useCityInstant(message.municipalityId);
  // Opening has legal effect, so a screen that is out of sight must not do it.
  const inSight = useIsFocused();
  const {body, readAt, deemedServedOn} = message;
  const city = useCityLabel(message.municipalityId);
  const readInTime = !!readAt && readAt < (deemedServedOn ?? '');
  return (
    <>
      <Card>
        <Text variant="heading" heading={2}>
          {message.subject}
        </Text>
        <Fact label={t('from')} value={city} />
        <Fact label={t('to')} value={message.taxpayer.name} />
        <Fact label={t('sentAt')} value={when(message.sentAt)} />
        {!!readAt && <Fact label={t('readAt')} value={when(readAt)} />}
        {!!deemedServedOn && !readInTime && (
          <Text variant="small" tone="secondary">
            {t('servedUnlessRead', {day: formatDay(deemedServedOn)})}
          </Text>
        )}
      </Card>
      {body === null ? (
        inSight && <Opening id={message.id} />
      ) : (
        <Card>
          <Text selectable>{body}</Text>
        </Card>
      )}
      {message.attachments.length > 0 && <Attachments message={message} />}
    </>
  );
}

function Opening({id}: {id: string}): ReactElement {
  const {t} = useTranslation('messages');
  const dispatch = useAppDispatch();
  const papers = useFacade(papersFacade);
  const open = useCallback(async () => {
    const opened = await papers.readMessage(id);
    if (opened.ok)
      dispatch(recordSaved({collection: 'messages', record: opened.value}));
    return opened;
  }, [dispatch, papers, id]);
  return <AwaitedAnswer answer={useAnswer(open)} offlineText={t('offline')} />;
}
