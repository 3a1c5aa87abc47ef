import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useReducedMotion} from '@/theme/reduced-motion';
import {makeStyles} from '@/theme/theme';
import {BAR_TEXT_SCALE, radius, size, space} from '@/theme/tokens';
import {IconButton} from '../atoms/IconButton';
import {Stack} from '../atoms/Stack';
import {Text} from '../atoms/Text';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({visible, ...rest}: Props): ReactElement | null {
  return visible ? <OpenSheet {...rest} /> : null;
}

function OpenSheet({
  title,
  onClose,
  children,
}: Omit<Props, 'visible'>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={[styles.sheet, {paddingBottom: bottom}]}>
          <Stack row gap="none" justify="space-between" style={styles.header}>
            <Text
              variant="heading"
              heading={1}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </Stack>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({colors, gutter}) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: size.column,
    maxHeight: '88%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: {
    paddingTop: space.md,
    paddingLeft: gutter,
    paddingRight: gutter - space.sm,
  },
  body: {
    paddingHorizontal: gutter,
    paddingTop: space.sm,
    paddingBottom: space.lg,
    gap: space.lg,
  },
}));
