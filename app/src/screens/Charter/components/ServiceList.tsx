import type {CharterService} from '@guiche/core/charter/schema';
import {contactChannels} from '@guiche/core/charter/services';
import {useNavigation} from '@react-navigation/native';
import {
  Fragment,
  memo,
  type ReactElement,
  useCallback,
  useMemo,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import {Banner} from '@/components/molecules/Banner';
import {List} from '@/components/molecules/List';
import {Section} from '@/components/molecules/Section';
import {problemText} from '@/i18n/messages';
import {space} from '@/theme/tokens';
import {useCharter, useCharterWords} from '../use-charter';
import {useFindings} from '../use-findings';
import {usePause} from '../use-pause';
import {ALL_SERVICES, useShelf} from '../use-shelf';
import {ChannelList} from './ChannelList';
import {ServiceRow} from './ServiceRow';
import {ShelfChips} from './ShelfChips';

/** What fits above a keyboard. The rest is drawn when typing pauses. */
const ROWS_WHILE_TYPING = 5;

const placeOf = (_: unknown, at: number): string => String(at);

interface Props {
  municipalityId: string;
  query: string;
}

export const ServiceList = memo(function ServiceList({
  municipalityId,
  query,
}: Props): ReactElement {
  const {t} = useTranslation('charter');
  const navigation = useNavigation();
  const {charter, error, refreshing, refresh} = useCharter(municipalityId);
  const [shelf, setShelf] = useState(ALL_SERVICES);
  const shelved = useShelf(municipalityId, charter, shelf);
  const {findings, indexing} = useFindings(charter, query);
  const words = useCharterWords();
  const paused = usePause(query);
  const contacts = useMemo(
    () => (charter ? contactChannels(charter.city.contacts) : []),
    [charter],
  );
  const open = useCallback(
    (serviceId: string) =>
      navigation.navigate('CharterService', {municipalityId, serviceId}),
    [navigation, municipalityId],
  );

  const services = findings?.services ?? shelved;
  const unfinished = !!findings && indexing;
  const emptiness = findings ? 'noMatch' : (`empty.${shelf.kind}` as const);
  const row = (service: CharterService): ReactElement => (
    <ServiceRow
      service={service}
      pieces={findings?.highlight(service.title)}
      words={words}
      onOpen={open}
    />
  );
  const header = charter && (
    <>
      {error && (
        <Banner
          tone="warning"
          icon="cloud-off"
          message={error.code === 'offline' ? t('offline') : problemText(error)}
        />
      )}
      {!findings && (
        <ShelfChips
          services={charter.services}
          shelf={shelf}
          onChange={setShelf}
        />
      )}
      <Text variant="small" tone="secondary" aria-live="polite">
        {unfinished ? t('indexing') : t('count', {count: services.length})}
      </Text>
    </>
  );
  const footer = charter &&
    (paused || services.length === 0) &&
    !unfinished && (
      <Stack gap="lg" style={styles.footer}>
        {!!findings?.suggestions.length && (
          <Section title={t('suggestions')}>
            {findings.suggestions.map(service => (
              <Fragment key={service.id}>{row(service)}</Fragment>
            ))}
          </Section>
        )}
        {contacts.length > 0 && (
          <Section title={t('contact')}>
            <ChannelList channels={contacts} cityName={charter.city.name} />
          </Section>
        )}
      </Stack>
    );
  return (
    <List
      items={paused ? services : services.slice(0, ROWS_WHILE_TYPING)}
      renderItem={row}
      // Results change at each key, and rewriting a row beats replacing it.
      keyOf={findings && placeOf}
      topWhen={findings ? query : shelf}
      loading={!charter || unfinished}
      error={!charter && error ? problemText(error) : null}
      onRetry={refresh}
      onRefresh={refresh}
      refreshing={refreshing}
      header={header}
      footer={footer}
      empty={{
        icon: findings ? 'search-off' : 'menu-book',
        title: t(`${emptiness}.title`),
        message: t(`${emptiness}.message`),
      }}
    />
  );
});

const styles = StyleSheet.create({footer: {paddingTop: space.lg}});
