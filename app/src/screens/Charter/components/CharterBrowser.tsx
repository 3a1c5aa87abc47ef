import {type ReactElement, startTransition, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SearchField} from '@/components/molecules/SearchField';
import {space} from '@/theme/tokens';
import {useCharter} from '../use-charter';
import {ServiceResults} from './ServiceResults';
import {ServiceShelf} from './ServiceShelf';

export function CharterBrowser({
  municipalityId,
}: {
  municipalityId: string;
}): ReactElement {
  const {t} = useTranslation('charter');
  const {charter, ...loading} = useCharter(municipalityId);
  const [query, setQuery] = useState('');
  // The letter shows at once; results follow, and yield to the next.
  const search = useCallback(
    (text: string) => startTransition(() => setQuery(text.trim())),
    [],
  );
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('search')}
          placeholder={t('searchHint')}
          onChangeText={search}
        />
      </View>
      {/* Hidden, not removed, so clearing the search returns to the same row. */}
      <View style={charter && query ? styles.hidden : styles.shown}>
        <ServiceShelf
          municipalityId={municipalityId}
          charter={charter}
          {...loading}
        />
      </View>
      {charter && (
        <ServiceResults
          municipalityId={municipalityId}
          charter={charter}
          error={loading.error}
          query={query}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  shown: {flex: 1},
  hidden: {display: 'none'},
});
