import {type ReactElement, useDeferredValue, useState} from 'react';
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
  const [text, setText] = useState('');
  // The letter shows at once; the results follow, and give way to the next.
  const query = useDeferredValue(text);
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('search')}
          placeholder={t('searchHint')}
          value={text}
          onChangeText={setText}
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
