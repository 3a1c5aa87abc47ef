import type {ComponentProps, ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormField} from '@/components/molecules/FormField';
import {FIELD_KINDS} from '../field-kinds';

type Props<Typed extends FieldValues, Read> = Omit<
  ComponentProps<typeof FormField<Typed, Read>>,
  'label'
> & {kind: keyof typeof FIELD_KINDS; label?: string};

export function AccountField<Typed extends FieldValues, Read>({
  kind,
  ...field
}: Props<Typed, Read>): ReactElement {
  const {t} = useTranslation('account');
  return (
    <FormField
      label={t(`field.${kind}`)}
      hint={kind === 'newPassword' ? t('field.passwordHint') : undefined}
      {...FIELD_KINDS[kind]}
      {...field}
    />
  );
}
