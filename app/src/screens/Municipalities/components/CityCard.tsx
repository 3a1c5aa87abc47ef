import type {Link} from '@guiche/core/api/municipalities';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '@/components/atoms/Card';
import {IconButton} from '@/components/atoms/IconButton';
import {Stack} from '@/components/atoms/Stack';
import {Row} from '@/components/molecules/Row';
import {scaled} from '@/theme/text-scale';
import {size, space} from '@/theme/tokens';
import {useCityRow} from '../use-city-row';
import {StarButton} from './StarButton';

interface Props {
  link: Link;
  /** A browser ends a swipe with a click, which must not open the city. */
  held: boolean;
  onUnlink: () => void;
}

export function CityCard({link, held, onUnlink}: Props): ReactElement {
  const {t} = useTranslation('cities');
  const row = useCityRow(link);
  return (
    <Card flush style={styles.card}>
      <View style={styles.row}>
        <Row {...row} accessory={false} disabled={held} />
      </View>
      <Stack row gap="none">
        <StarButton link={link} />
        <IconButton
          icon="link-off"
          tone="secondary"
          label={t('unlink.button', {city: row.title})}
          onPress={onUnlink}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingRight: space.xs,
  },
  row: {flexGrow: 1, flexShrink: 1, flexBasis: scaled(size.donut)},
});
