import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {IconName} from '@/theme/icons';
import type {Tone} from '@/theme/palette';
import {space} from '@/theme/tokens';
import {Button} from '../atoms/Button';
import {IconTile} from '../atoms/IconTile';
import {Stack} from '../atoms/Stack';
import {Text} from '../atoms/Text';
import type {Action} from './action';

export interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
}: Props): ReactElement {
  return (
    <Stack align="center" gap="lg" style={styles.box}>
      <IconTile name={icon} tone={tone} large />
      <Stack gap="xs" align="center" style={styles.texts}>
        <Text variant="subheading" heading={2} center>
          {title}
        </Text>
        {!!message && (
          <Text variant="small" tone="secondary" center>
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {paddingVertical: space.xl, paddingHorizontal: space.sm},
  texts: {alignSelf: 'stretch'},
});
