import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '@/theme/palette';
import {space} from '@/theme/tokens';
import {Stack} from '../atoms/Stack';
import {Text} from '../atoms/Text';

interface Props {
  label: string;
  value: string;
  strong?: boolean;
  tone?: ColorName;
}

export function Fact({label, value, strong, tone}: Props): ReactElement {
  return (
    <Stack
      accessible
      row
      wrap
      gap="none"
      justify="space-between"
      style={styles.fact}>
      <Text
        variant={strong ? 'strong' : 'small'}
        tone={strong ? 'text' : 'secondary'}>
        {label}
      </Text>
      <Text variant={strong ? 'subheading' : 'smallStrong'} tone={tone} tabular>
        {value}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({fact: {columnGap: space.lg}});
