import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '@/components/atoms/Icon';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import {makeStyles} from '@/theme/theme';
import {radius, size, space} from '@/theme/tokens';

const STEPS = ['open', 'paste', 'check'] as const;

export function PixSteps(): ReactElement {
  const {t} = useTranslation('slips');
  const styles = useStyles();
  return (
    <Stack accessible role="alert" gap="sm" style={styles.box}>
      <Stack row gap="sm">
        <Icon name="check-circle" tone="paid" />
        <Text variant="strong">{t('pix.copied')}</Text>
      </Stack>
      {STEPS.map((step, index) => (
        <Stack key={step} row gap="sm" align="flex-start">
          <View style={styles.number}>
            <Text variant="smallStrong" center>
              {index + 1}
            </Text>
          </View>
          <Text variant="small">{t(`pix.steps.${step}`)}</Text>
        </Stack>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({colors}) => ({
  box: {
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.paidTint,
  },
  number: {
    minWidth: size.icon,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
