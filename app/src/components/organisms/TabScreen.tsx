import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles} from '@/theme/theme';
import {BAR_TEXT_SCALE, radius, space} from '@/theme/tokens';
import {IconButton} from '../atoms/IconButton';
import {Stack} from '../atoms/Stack';
import {Text} from '../atoms/Text';
import {Footer} from '../molecules/Footer';
import {Page} from '../molecules/Page';
import type {Refreshable} from '../molecules/refresh-control';
import {useScreenFocus} from '../molecules/screen-focus';

interface Props extends Refreshable {
  title: string;
  subtitle?: string;
  /** Drawn inside the navy, under the title. */
  header?: ReactNode;
  footer?: ReactNode;
  /** False when the body is a list, which scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
}

export function TabScreen({
  title,
  subtitle,
  header,
  footer,
  scroll = true,
  children,
  ...refresh
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const top = (
    <View style={styles.header}>
      <Stack row gap="sm">
        <Stack grow gap="none">
          <Text
            variant="title"
            tone="onNavy"
            heading={1}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {title}
          </Text>
          {!!subtitle && (
            <Text
              variant="small"
              tone="onNavyMuted"
              maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {subtitle}
            </Text>
          )}
        </Stack>
        <View style={styles.settings}>
          <IconButton
            icon="settings"
            tone="onNavy"
            label={t('settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
      </Stack>
      {header}
    </View>
  );
  return (
    <View ref={useScreenFocus()} style={styles.screen}>
      {scroll ? (
        <Page {...refresh} contentStyle={styles.content}>
          {top}
          <View style={styles.body}>{children}</View>
        </Page>
      ) : (
        <>
          {top}
          <View style={styles.screen}>{children}</View>
        </>
      )}
      {!!footer && <Footer>{footer}</Footer>}
    </View>
  );
}

const useStyles = makeStyles(({colors, gutter}) => ({
  screen: {flex: 1, backgroundColor: colors.page},
  header: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.navy,
  },
  settings: {marginRight: -space.sm},
  content: {paddingBottom: space.sm},
  body: {paddingVertical: space.lg, paddingHorizontal: gutter, gap: space.xl},
}));
