import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServerInfo} from '@/hooks/server-info';
import {makeStyles} from '@/theme/theme';
import {space} from '@/theme/tokens';
import {Text} from '../atoms/Text';

/** Keeps every screen clear of the status bar, and marks the demo. */
export function TopStrip(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const server = useServerInfo();
  return (
    <View style={[styles.statusBar, {paddingTop: top}]}>
      {server?.demo && (
        <View style={styles.demo}>
          <Text variant="tab" tone="onAmber" center>
            {t('demo')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  statusBar: {backgroundColor: colors.navy},
  demo: {padding: space.xs, backgroundColor: colors.amber},
}));
