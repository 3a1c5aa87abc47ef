import {memo, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '@/components/atoms/Text';
import {List} from '@/components/molecules/List';
import {problemText} from '@/i18n/messages';
import type {OpenedCharter} from '../use-charter';
import {useRowProps} from '../use-row-props';
import {ALL_SERVICES, useShelf} from '../use-shelf';
import {CityContacts} from './CityContacts';
import {KeptCopyNotice} from './KeptCopyNotice';
import {ServiceRow} from './ServiceRow';
import {ShelfChips} from './ShelfChips';

interface Props extends OpenedCharter {
  municipalityId: string;
}

/** The charter to browse: all of it, a category, or the saved or recent. */
export const ServiceShelf = memo(function ServiceShelf({
  municipalityId,
  charter,
  error,
  refreshing,
  refresh,
}: Props): ReactElement {
  const {t} = useTranslation('charter');
  const [shelf, setShelf] = useState(ALL_SERVICES);
  const services = useShelf(municipalityId, charter, shelf);
  const rowProps = useRowProps(municipalityId);
  const header = charter && (
    <>
      {error && <KeptCopyNotice error={error} />}
      <ShelfChips
        services={charter.services}
        shelf={shelf}
        onChange={setShelf}
      />
      <Text variant="small" tone="secondary" aria-live="polite">
        {t('count', {count: services.length})}
      </Text>
    </>
  );
  return (
    <List
      items={services}
      renderItem={service => <ServiceRow service={service} {...rowProps} />}
      topWhen={shelf}
      loading={!charter}
      error={!charter && error ? problemText(error) : null}
      onRetry={refresh}
      onRefresh={refresh}
      refreshing={refreshing}
      header={header}
      footer={charter && <CityContacts city={charter.city} />}
      empty={{
        icon: 'menu-book',
        title: t(`empty.${shelf.kind}.title`),
        message: t(`empty.${shelf.kind}.message`),
      }}
    />
  );
});
