import type {ReactElement} from 'react';
import type {ColorName} from '@/theme/palette';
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
    <Stack accessible row wrap gap="sm" justify="space-between">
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
