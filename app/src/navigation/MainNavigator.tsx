import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '@/hooks/store';
import {selectRecords} from '@/store/records/selectors';
import type {RootState} from '@/store/types';
import {mainTabs} from './main-tabs';
import {TabBar} from './TabBar';
import type {TabParams} from './types';

const Tabs = createBottomTabNavigator<TabParams>();
const NAMES = Object.keys(mainTabs) as (keyof TabParams)[];

function selectUnreadCount(state: RootState): number {
  return selectRecords(state, 'messages').filter(({readAt}) => !readAt).length;
}

export function MainNavigator(): ReactElement {
  const {t} = useTranslation();
  const unread = useAppSelector(selectUnreadCount);
  const inboxBadge = unread > 0 && {
    tabBarBadge: unread,
    tabBarAccessibilityLabel: t('tabs.unread', {
      tab: t('tabs.Inbox'),
      count: unread,
    }),
  };
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{headerShown: false}}
      tabBar={props => (
        <TabBar {...props} label={t('tabs.label')} tabs={mainTabs} />
      )}>
      {NAMES.map(name => (
        <Tabs.Screen
          key={name}
          name={name}
          getComponent={mainTabs[name].load}
          options={{
            title: t(`tabs.${name}`),
            ...(name === 'Inbox' && inboxBadge),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
