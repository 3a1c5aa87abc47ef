import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles} from '@/theme/theme';
import {radius, space} from '@/theme/tokens';
import {Mark} from '../atoms/Mark';
import {Text} from '../atoms/Text';
import {BackButton} from './BackButton';
import {Page} from './Page';
import {useScreenFocus} from './screen-focus';

interface Props {
  title: string;
  subtitle?: string;
  back?: boolean | (() => void);
  children: ReactNode;
}

export function HeroScreen({
  title,
  subtitle,
  back,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <View ref={useScreenFocus()} style={styles.screen}>
      <Page contentStyle={styles.content}>
        <View style={styles.hero}>
          {!!back && (
            <View style={styles.back}>
              <BackButton
                tone="onNavy"
                onPress={back === true ? undefined : back}
              />
            </View>
          )}
          <Mark />
          <Text variant="display" tone="onNavy" heading={1} center>
            {title}
          </Text>
          {!!subtitle && (
            <Text tone="onNavyMuted" center>
              {subtitle}
            </Text>
          )}
        </View>
        <View style={[styles.sheet, {paddingBottom: space.xl + bottom}]}>
          {children}
        </View>
      </Page>
    </View>
  );
}

const useStyles = makeStyles(({colors, dark, cramped}) => ({
  screen: {flex: 1, backgroundColor: colors.navy},
  content: {flexGrow: 1},
  hero: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: cramped ? space.sm : space.xl,
    paddingVertical: space.xxl,
  },
  back: {position: 'absolute', top: space.xs, left: space.xs},
  sheet: {
    flexGrow: 1,
    gap: space.lg,
    paddingTop: space.xl,
    paddingHorizontal: cramped ? space.sm : space.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: dark ? colors.page : colors.card,
  },
}));
