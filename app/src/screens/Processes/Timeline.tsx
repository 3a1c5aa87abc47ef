import type {Process} from '@guiche/core/api/records';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '@/components/atoms/Card';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import {useCityInstant} from '@/hooks/city-instant';
import {makeStyles} from '@/theme/theme';
import {radius, size, space} from '@/theme/tokens';

export function Timeline({process}: {process: Process}): ReactElement {
  const {t} = useTranslation('processes');
  const styles = useStyles();
  const when = useCityInstant(process.municipalityId);
  const latestFirst = [...process.movements]
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .reverse();
  if (latestFirst.length === 0)
    return <Text tone="secondary">{t('noMovements')}</Text>;
  return (
    <Card role="list" gap="lg">
      {latestFirst.map(({at, text}, index) => (
        <View key={index} accessible role="listitem" style={styles.movement}>
          {index < latestFirst.length - 1 && <View style={styles.thread} />}
          <View style={[styles.dot, index === 0 && styles.latest]} />
          <Stack gap="xs">
            <Text variant="small" tone="secondary">
              {when(at)}
            </Text>
            <Text variant={index === 0 ? 'strong' : 'small'}>{text}</Text>
          </Stack>
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({colors}) => ({
  movement: {paddingLeft: space.xl},
  thread: {
    position: 'absolute',
    top: space.sm,
    bottom: -space.xl,
    left: (size.dot - size.ring) / 2,
    width: size.ring,
    backgroundColor: colors.hairline,
  },
  dot: {
    position: 'absolute',
    top: size.dot / 2,
    left: 0,
    width: size.dot,
    height: size.dot,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  latest: {
    backgroundColor: colors.amber,
    boxShadow: `0 0 0 ${space.xs}px ${colors.tile}`,
  },
}));
