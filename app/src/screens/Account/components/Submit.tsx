import type {ComponentProps, ReactElement} from 'react';
import {Button} from '@/components/atoms/Button';
import {Banner} from '@/components/molecules/Banner';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  form: {submit(): void; busy: boolean; problem?: string};
}

/** A refusal about no one field shows here, where the citizen is looking. */
export function Submit({form, ...button}: Props): ReactElement {
  return (
    <>
      {!!form.problem && <Banner tone="danger" message={form.problem} />}
      <Button {...button} busy={form.busy} onPress={() => form.submit()} />
    </>
  );
}
