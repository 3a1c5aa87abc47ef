import {useFonts} from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import {StatusBar} from 'expo-status-bar';
import {type ReactElement, type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useColorScheme, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {i18n} from '@/i18n/i18n';
import {fonts} from '@/theme/fonts';
import {stylePage} from '@/theme/page-style';
import {shadows} from '@/theme/palette';
import {
  ReducedMotionContext,
  useSystemReducedMotion,
} from '@/theme/reduced-motion';
import {useCramped} from '@/theme/text-room';
import {makeStyles, ThemeContext, themeFor} from '@/theme/theme';
import {size} from '@/theme/tokens';
import {KeyboardProvider} from '../molecules/keyboard';
import {ToastHost} from '../molecules/ToastHost';
import {ErrorBoundary} from './ErrorBoundary';

interface Props {
  onError?: (error: Error) => void;
  children: ReactNode;
}

function Column({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.desk}>
      <View role="main" style={styles.column}>
        {children}
      </View>
    </View>
  );
}

export function AppFrame({onError, children}: Props): ReactElement {
  const theme = themeFor(useColorScheme() === 'dark', useCramped());
  const {language} = useTranslation('common', {i18n}).i18n;
  const [fontsLoaded, fontError] = useFonts(fonts);
  const ready = fontsLoaded || fontError !== null;

  useEffect(() => stylePage(theme, language), [theme, language]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <ThemeContext value={theme}>
      <ReducedMotionContext value={useSystemReducedMotion()}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="light" />
            <Column>
              <ErrorBoundary onError={onError}>
                {ready && children}
              </ErrorBoundary>
              <ToastHost />
            </Column>
          </KeyboardProvider>
        </SafeAreaProvider>
      </ReducedMotionContext>
    </ThemeContext>
  );
}

const useStyles = makeStyles(({colors}) => ({
  desk: {flex: 1, alignItems: 'center', backgroundColor: colors.desk},
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    overflow: 'hidden',
    backgroundColor: colors.page,
    boxShadow: shadows.raised,
  },
}));
