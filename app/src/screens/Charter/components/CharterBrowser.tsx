import {type ReactElement, startTransition, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SearchField} from '@/components/molecules/SearchField';
import {space} from '@/theme/tokens';
import {ServiceList} from './ServiceList';

export function CharterBrowser({
  municipalityId,
}: {
  municipalityId: string;
}): ReactElement {
  const {t} = useTranslation('charter');
  const [query, setQuery] = useState('');
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('search')}
          placeholder={t('searchHint')}
          value={query}
          // The letter shows at once; results follow, and yield to the next.
          onChangeText={text => startTransition(() => setQuery(text))}
        />
      </View>
      <ServiceList municipalityId={municipalityId} query={query} />
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
});
