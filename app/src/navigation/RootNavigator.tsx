import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {enableScreens} from 'react-native-screens';
import {TopStrip} from '@/components/organisms/TopStrip';
import {useAppSelector} from '@/hooks/store';
import {selectPhase} from '@/store/session/selectors';
import {useReducedMotion} from '@/theme/reduced-motion';
import {useTheme} from '@/theme/theme';
import {motion} from '@/theme/tokens';
import {routesDuring} from './features';
import {linkingFor} from './linking';
import {navigationRef} from './ref';
import type {RootParams} from './types';

// Off by default in a browser, where hidden tabs would stay within Tab's reach.
enableScreens();

const Stack = createNativeStackNavigator<RootParams>();

export function RootNavigator(): ReactElement {
  const {t} = useTranslation();
  const {dark, colors} = useTheme();
  const still = useReducedMotion();
  const phase = useAppSelector(selectPhase);
  const routes = useMemo(() => routesDuring(phase), [phase]);
  const linking = useMemo(() => linkingFor(routes), [routes]);
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return {...base, colors: {...base.colors, background: colors.page}};
  }, [dark, colors]);

  return (
    <>
      <TopStrip />
      <NavigationContainer
        ref={navigationRef}
        linking={linking}
        theme={theme}
        documentTitle={{formatter: () => t('appName')}}>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            animation: still ? 'none' : 'simple_push',
            animationDuration: motion.transition,
          }}>
          {/* The key closes screens that two phases share when the phase changes. */}
          <Stack.Group navigationKey={phase}>
            {routes.map(([name, {load}]) => (
              <Stack.Screen key={name} name={name} getComponent={load} />
            ))}
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </>
  );
}
