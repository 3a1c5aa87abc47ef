import type {Link} from '@guiche/core/api/municipalities';
import {sortLinks} from '@guiche/core/municipalities/order';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '@/components/molecules/Row';
import {RowGroup} from '@/components/molecules/RowGroup';
import {Section} from '@/components/molecules/Section';
import {useAppSelector} from '@/hooks/store';
import {useCityRow} from '@/screens/Municipalities/use-city-row';
import {selectLinks} from '@/store/account/selectors';

/** Every favourite is shown; other cities fill the list up to this many. */
const ROWS = 3;

function CityRow({link}: {link: Link}): ReactElement {
  const row = useCityRow(link);
  return <Row {...row} icon={link.favorite ? 'star' : 'location-city'} />;
}

export function FavouriteCities(): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const links = sortLinks(useAppSelector(selectLinks));
  const shown = links.filter((link, index) => link.favorite || index < ROWS);
  const seeAll = {
    label: t('allCities'),
    onPress: () => navigation.navigate('Main', {screen: 'Cities'}),
  };
  return (
    <Section
      title={t('cities')}
      action={shown.length < links.length ? seeAll : undefined}>
      <RowGroup>
        {shown.map(link => (
          <CityRow key={link.id} link={link} />
        ))}
      </RowGroup>
    </Section>
  );
}
