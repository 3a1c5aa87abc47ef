import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles} from '@/theme/theme';
import {BAR_TEXT_SCALE, size, space} from '@/theme/tokens';
import {Text} from '../atoms/Text';
import {BackButton} from './BackButton';
import {Footer} from './Footer';
import {Page} from './Page';
import type {Refreshable} from './refresh-control';
import {useScreenFocus} from './screen-focus';

interface Props extends Refreshable {
  title: string;
  actions?: ReactNode;
  footer?: ReactNode;
  /** False when the body is a list, which scrolls by itself. */
  scroll?: boolean;
  /** The body ends in a bar of its own that clears the home indicator. */
  ownsBottom?: boolean;
  onBack?: () => void;
  children: ReactNode;
}

export function Screen({
  title,
  actions,
  footer,
  scroll = true,
  ownsBottom,
  onBack,
  children,
  ...refresh
}: Props): ReactElement {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <View ref={useScreenFocus()} style={styles.screen}>
      <View style={styles.header}>
        <BackButton onPress={onBack} />
        <Text
          variant="subheading"
          heading={1}
          center
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={styles.title}>
          {title}
        </Text>
        <View style={styles.actions}>{actions}</View>
      </View>
      <View style={styles.screen}>
        {scroll ? <Page {...refresh}>{children}</Page> : children}
      </View>
      {!!footer && <Footer>{footer}</Footer>}
      {!ownsBottom && (
        <View style={[!!footer && styles.bar, {height: bottom}]} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.page},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  title: {flex: 1},
  actions: {minWidth: size.touch, flexDirection: 'row'},
  bar: {backgroundColor: colors.card},
}));
