import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {useCardStyles} from '@/components/atoms/Card';
import {IconTile} from '@/components/atoms/IconTile';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import {Touchable} from '@/components/atoms/Touchable';
import {Section} from '@/components/molecules/Section';
import {useAppSelector} from '@/hooks/store';
import {spoken} from '@/i18n/format';
import {scaled} from '@/theme/text-scale';
import {size, space} from '@/theme/tokens';
import {selectCounters} from '../selectors';

const COUNTERS = [
  {name: 'slips', icon: 'qr-code-2', route: 'Slips'},
  {name: 'processes', icon: 'account-tree', route: 'Processes'},
  {name: 'registrations', icon: 'home-work', route: 'Relationships'},
  {name: 'signatures', icon: 'draw', route: 'Signatures'},
] as const;

export function Counters(): ReactElement {
  const {t} = useTranslation('home', {keyPrefix: 'counters'});
  const navigation = useNavigation();
  const card = useCardStyles();
  const counts = useAppSelector(selectCounters, shallowEqual);
  return (
    <Section title={t('title')}>
      <Stack row wrap align="stretch">
        {COUNTERS.map(({name, icon, route}) => {
          const note =
            name === 'slips'
              ? t('payable', {count: counts.payableSlips})
              : t(`${name}Note`);
          return (
            <Touchable
              key={name}
              label={spoken(`${t(name)}: ${counts[name]}`, note)}
              onPress={() => navigation.navigate(route)}
              style={[card.card, card.padded, styles.cell]}>
              <IconTile name={icon} />
              <View>
                <Text variant="strong">{t(name)}</Text>
                <Text variant="title" tabular style={styles.count}>
                  {counts[name]}
                </Text>
                <Text variant="small" tone="secondary">
                  {note}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({
  // Read after its name, and drawn beside the tile above it.
  count: {
    position: 'absolute',
    right: 0,
    bottom: '100%',
    marginBottom: space.lg + space.xs,
  },
  cell: {flexGrow: 1, flexShrink: 1, flexBasis: scaled(size.donut)},
});
