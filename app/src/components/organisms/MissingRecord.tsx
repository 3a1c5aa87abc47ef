import type {Collection} from '@guiche/core/records/collections';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../molecules/Screen';
import {CachedList} from './CachedList';

interface Props {
  title: string;
  collection: Collection;
}

/** A detail screen whose record is still loading, failed to, or is gone. */
export function MissingRecord({title, collection}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={title} scroll={false}>
      <CachedList
        collection={collection}
        items={[]}
        renderItem={() => null}
        empty={{
          icon: 'search-off',
          title: t('missing.title'),
          message: t('missing.message'),
        }}
      />
    </Screen>
  );
}
