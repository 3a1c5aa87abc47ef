import type {Link} from '@guiche/core/api/municipalities';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '@/components/atoms/Card';
import {IconButton} from '@/components/atoms/IconButton';
import {Row} from '@/components/molecules/Row';
import {space} from '@/theme/tokens';
import {useCityRow} from '../use-city-row';
import {StarButton} from './StarButton';

interface Props {
  link: Link;
  onUnlink: () => void;
}

export function CityCard({link, onUnlink}: Props): ReactElement {
  const {t} = useTranslation('cities');
  const row = useCityRow(link);
  return (
    <Card flush style={styles.card}>
      <View style={styles.row}>
        <Row {...row} accessory={false} />
      </View>
      <StarButton link={link} />
      <IconButton
        icon="link-off"
        tone="secondary"
        label={t('unlink.button', {city: row.title})}
        onPress={onUnlink}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', paddingRight: space.xs},
  row: {flex: 1},
});
