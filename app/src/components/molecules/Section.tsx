import type {ReactElement, ReactNode} from 'react';
import {Stack} from '../atoms/Stack';
import {Text} from '../atoms/Text';
import type {Action} from './action';
import {TextAction} from './TextAction';

interface Props {
  title: string;
  action?: Action;
  children?: ReactNode;
}

export function Section({title, action, children}: Props): ReactElement {
  return (
    <Stack>
      <Stack row wrap justify="space-between">
        <Text variant="subheading" heading={2}>
          {title}
        </Text>
        {action && <TextAction {...action} />}
      </Stack>
      {children}
    </Stack>
  );
}
