import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {Card} from '@/components/atoms/Card';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import {makeStyles, useTheme} from '@/theme/theme';
import {radius, size, space} from '@/theme/tokens';

/** Four modules of the coarsest code that a slip can have. */
const QUIET_ZONE = space.xl;

interface Props {
  code: string;
  children: ReactNode;
}

export function QrCard({code, children}: Props): ReactElement {
  const {t} = useTranslation('slips');
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="subheading" heading={2}>
          {t('qr.title')}
        </Text>
        <Text variant="small" tone="secondary">
          {t('qr.hint')}
        </Text>
      </Stack>
      <View
        accessible
        role="img"
        aria-label={t('qr.label')}
        style={styles.paper}>
        <QRCode
          value={code}
          ecl="M"
          size={size.qr - 2 * QUIET_ZONE}
          color={colors.ink}
          backgroundColor={colors.paper}
        />
      </View>
      <Stack gap="xs" style={styles.code}>
        <Text variant="label" tone="secondary">
          {t('pix.code')}
        </Text>
        <Text selectable variant="small">
          {code}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}

const useStyles = makeStyles(({colors}) => ({
  paper: {
    alignSelf: 'center',
    padding: QUIET_ZONE,
    borderRadius: radius.field,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.paper,
  },
  code: {
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
}));
