import type {CityCharter} from '@guiche/core/api/charter';
import type {CharterService} from '@guiche/core/charter/schema';
import {hasOnlyStopWords} from '@guiche/core/charter/search/words';
import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, type View} from 'react-native';
import {Button} from '@/components/atoms/Button';
import {Text} from '@/components/atoms/Text';
import {EmptyState} from '@/components/molecules/EmptyState';
import {listKeyboard} from '@/components/molecules/list-keyboard';
import {Loading} from '@/components/molecules/Loading';
import {Section} from '@/components/molecules/Section';
import {useBackToTop} from '@/components/molecules/use-back-to-top';
import type {ApiError} from '@/services/result';
import {makeStyles} from '@/theme/theme';
import {space} from '@/theme/tokens';
import {useFindings} from '../use-findings';
import {useRowLimit} from '../use-row-limit';
import {useRowProps} from '../use-row-props';
import {CityContacts} from './CityContacts';
import {KeptCopyNotice} from './KeptCopyNotice';
import {ServiceRow} from './ServiceRow';

interface Props {
  municipalityId: string;
  charter: CityCharter;
  error: ApiError | null;
  query: string;
}

/** Left on the button, a keyboard's focus would skip the rows it added. */
const takeFocus = (row: View | null): void => row?.focus();

/** Not a FlatList, which would measure every row again at each key. */
export function ServiceResults({
  municipalityId,
  charter,
  error,
  query,
}: Props): ReactElement | null {
  const {t} = useTranslation('charter');
  const styles = useStyles();
  const {findings, indexing} = useFindings(charter, query);
  const {limit, firstAdded, typing, showMore} = useRowLimit(query);
  const rowProps = useRowProps(municipalityId);
  const view = useRef<ScrollView>(null);
  const onScroll = useBackToTop(query, () =>
    view.current?.scrollTo({y: 0, animated: false}),
  );
  if (!findings) return null;

  const {services, suggestions, highlight} = findings;
  // Keyed by place, since rewriting a row beats replacing it.
  const row = (service: CharterService, at: number): ReactElement => (
    <ServiceRow
      key={at}
      ref={at === firstAdded ? takeFocus : undefined}
      service={service}
      pieces={highlight(service.title)}
      {...rowProps}
    />
  );
  const none = services.length === 0;
  const pending = indexing
    ? 'indexing'
    : none && hasOnlyStopWords(query) && 'keepTyping';
  return (
    <ScrollView
      ref={view}
      onScroll={onScroll}
      scrollEventThrottle={50}
      {...listKeyboard}
      contentContainerStyle={styles.content}>
      {error && <KeptCopyNotice error={error} />}
      <Text variant="small" tone="secondary" aria-live="polite">
        {pending ? t(pending) : t('count', {count: services.length})}
      </Text>
      {services.slice(0, limit).map(row)}
      {!typing && services.length > limit && (
        <Button variant="secondary" label={t('more')} onPress={showMore} />
      )}
      {none && indexing && <Loading />}
      {none && !pending && (
        <EmptyState
          icon="search-off"
          title={t('noMatch.title')}
          message={t('noMatch.message')}
        />
      )}
      {!pending && suggestions.length > 0 && (
        <Section title={t('suggestions')}>{suggestions.map(row)}</Section>
      )}
      {!pending && (none || !typing) && <CityContacts city={charter.city} />}
    </ScrollView>
  );
}

const useStyles = makeStyles(({gutter}) => ({
  content: {
    gap: space.sm,
    paddingHorizontal: gutter,
    paddingTop: space.md,
    paddingBottom: space.lg,
  },
}));
