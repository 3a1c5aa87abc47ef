import '@/i18n/i18n';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render} from '@testing-library/react-native';
import {isValidElement, type ComponentType, type ReactElement} from 'react';
import Toast from 'react-native-toast-message';
import {RuntimeProvider} from '@/hooks/services';
import {openApp, type AppOptions, type TestApp} from './open-app';
import {phone} from './phone';

const Stack = createNativeStackNavigator();

interface Options extends AppOptions {
  params?: object;
}

export interface RenderedScreen extends TestApp {
  /** Where the screen asked to go, oldest first. */
  navigations: {name: string; params?: object}[];
}

/** One screen over the real store, with a scripted server behind it. */
export async function renderScreen(
  ui: ReactElement | ComponentType<never>,
  {params, ...options}: Options = {},
): Promise<RenderedScreen> {
  const app = await openApp(options);
  app.services.realtime.open();
  phone.onClose(async () => app.services.realtime.close());
  const navigations: RenderedScreen['navigations'] = [];
  const Subject = isValidElement(ui) ? () => ui : (ui as ComponentType);
  render(
    <RuntimeProvider runtime={app}>
      <NavigationContainer
        onUnhandledAction={({type, payload}) => {
          const {name = type, params} = {...payload} as Record<string, never>;
          navigations.push({name, params});
        }}>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen
            name="Subject"
            component={Subject}
            initialParams={params}
          />
        </Stack.Navigator>
      </NavigationContainer>
      <Toast />
    </RuntimeProvider>,
  );
  await act(async () => {});
  return {...app, navigations};
}
