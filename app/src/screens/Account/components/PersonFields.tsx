import type {ComponentProps, ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AccountField} from './AccountField';

export const BLANK_PERSON = {
  cpf: '',
  name: '',
  email: '',
  phone: '',
  password: '',
};

interface Props<Typed extends FieldValues, Read> {
  field(
    name: keyof typeof BLANK_PERSON,
  ): Omit<ComponentProps<typeof AccountField<Typed, Read>>, 'kind'>;
}

export function PersonFields<Typed extends FieldValues, Read>({
  field,
}: Props<Typed, Read>): ReactElement {
  const {t} = useTranslation('account');
  return (
    <>
      <AccountField kind="cpf" {...field('cpf')} />
      <AccountField kind="name" {...field('name')} />
      <AccountField
        kind="email"
        hint={t('field.emailHint')}
        {...field('email')}
      />
      <AccountField kind="phone" {...field('phone')} />
      <AccountField
        kind="newPassword"
        label={t('field.password')}
        {...field('password')}
      />
    </>
  );
}
