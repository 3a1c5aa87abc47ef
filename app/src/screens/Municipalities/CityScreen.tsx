import {cityLabel} from '@guiche/core/municipalities/label';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@/components/molecules/Screen';
import {MissingRecord} from '@/components/organisms/MissingRecord';
import {useAppSelector} from '@/hooks/store';
import {TabBar} from '@/navigation/TabBar';
import type {CityTabParams, ScreenProps} from '@/navigation/types';
import {selectLink} from '@/store/account/selectors';
import {cityTabs} from './city-tabs';
import {StandingStrip} from './components/StandingStrip';
import {StarButton} from './components/StarButton';

const Tabs = createBottomTabNavigator<CityTabParams>();
const NAMES = Object.keys(cityTabs) as (keyof CityTabParams)[];

export function CityScreen({route}: ScreenProps<'City'>): ReactElement {
  const {t} = useTranslation('cities');
  const {municipalityId} = route.params;
  const link = useAppSelector(state => selectLink(state, municipalityId));
  if (!link) return <MissingRecord title={t('city')} collection="debts" />;

  return (
    <Screen
      title={cityLabel(link.municipality)}
      actions={<StarButton link={link} />}
      scroll={false}
      ownsBottom>
      <StandingStrip municipalityId={municipalityId} />
      <Tabs.Navigator
        key={municipalityId}
        backBehavior="none"
        screenOptions={{headerShown: false}}
        tabBar={props => (
          <TabBar {...props} scrolls label={t('tabs.label')} tabs={cityTabs} />
        )}>
        {NAMES.map(name => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{title: t(`tabs.${name}`)}}>
            {() => {
              const Tab = cityTabs[name].load();
              return <Tab municipalityId={municipalityId} />;
            }}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </Screen>
  );
}
