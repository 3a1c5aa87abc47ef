import {barcodeOfLine} from '@guiche/core/payments/barcode';
import {lineGroups, spokenLine} from '@guiche/core/payments/format-line';
import {ITF_QUIET_ZONE, ITF_WIDTH, itfPath} from '@guiche/core/payments/itf';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Button} from '@/components/atoms/Button';
import {Card} from '@/components/atoms/Card';
import {Text} from '@/components/atoms/Text';
import {makeStyles, useTheme} from '@/theme/theme';
import {radius, size, space} from '@/theme/tokens';

const VIEW_BOX = `${-ITF_QUIET_ZONE} 0 ${ITF_WIDTH + 2 * ITF_QUIET_ZONE} 1`;

interface Props {
  line: string;
  copied: boolean;
  onCopy: () => void;
}

export function LineCard({line, copied, onCopy}: Props): ReactElement {
  const {t} = useTranslation('slips');
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <Card>
      <Text variant="subheading" heading={2}>
        {t('line.title')}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t('line.label', {digits: spokenLine(line)})}
        style={styles.groups}>
        {lineGroups(line).map((group, place) => (
          <Text key={place} variant="strong" tabular>
            {group}
          </Text>
        ))}
      </View>
      <View
        accessible
        role="img"
        aria-label={t('line.bars')}
        style={styles.paper}>
        <Svg
          width="100%"
          height={size.control}
          viewBox={VIEW_BOX}
          preserveAspectRatio="none">
          <Path d={itfPath(barcodeOfLine(line))} fill={colors.ink} />
        </Svg>
      </View>
      <Button
        variant="secondary"
        icon={copied ? 'check' : 'content-copy'}
        label={t(copied ? 'line.copied' : 'line.copy')}
        onPress={onCopy}
      />
    </Card>
  );
}

const useStyles = makeStyles(({colors}) => ({
  groups: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    rowGap: space.xs,
  },
  paper: {
    paddingVertical: space.md,
    borderRadius: radius.field,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.paper,
  },
}));
