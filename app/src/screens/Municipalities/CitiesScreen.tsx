import {sortLinks} from '@guiche/core/municipalities/order';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/atoms/Button';
import {CachedList} from '@/components/organisms/CachedList';
import {TabScreen} from '@/components/organisms/TabScreen';
import {useNoCities} from '@/components/organisms/use-cached-list';
import {useDeferred} from '@/components/use-deferred';
import {useAppSelector} from '@/hooks/store';
import {useOnline} from '@/hooks/sync';
import {selectLinks} from '@/store/account/selectors';
import {CityCard} from './components/CityCard';
import {useUnlink} from './use-unlink';

const loadSwipe = () =>
  import('./components/SwipeToUnlink').then(({SwipeToUnlink}) => SwipeToUnlink);

export function CitiesScreen(): ReactElement {
  const {t} = useTranslation('cities');
  const navigation = useNavigation();
  const online = useOnline();
  const links = sortLinks(useAppSelector(selectLinks));
  const noCities = useNoCities();
  const unlink = useUnlink();
  const Swipe = useDeferred(loadSwipe);

  return (
    <TabScreen
      title={t('title')}
      subtitle={t('subtitle')}
      scroll={false}
      footer={
        links.length > 0 && (
          <Button
            icon="add"
            label={t(online ? 'link.title' : 'link.offline')}
            disabled={!online}
            onPress={() => navigation.navigate('LinkCity')}
          />
        )
      }>
      <CachedList
        collection="debts"
        items={links}
        empty={noCities}
        renderItem={link => {
          const ask = (): void => unlink.ask(link);
          const card = (dragging: boolean): ReactElement => (
            <CityCard
              link={link}
              held={dragging || !!unlink.dialog}
              onUnlink={ask}
            />
          );
          return Swipe ? <Swipe onSwipe={ask}>{card}</Swipe> : card(false);
        }}
      />
      {unlink.dialog}
    </TabScreen>
  );
}
