import type {ReactElement} from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import {fieldText} from '@/i18n/messages';
import {Field, type Props as FieldProps} from './Field';

interface Props<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Rewrites the text on leaving the field, when it cannot fight the cursor. */
  tidy?: (text: string) => string;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  tidy,
  ...rest
}: Props<Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  const code = fieldState.error?.message;
  return (
    <Field
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={() => {
        if (tidy && field.value) field.onChange(tidy(field.value));
        field.onBlur();
      }}
      error={code && fieldText(code)}
      {...rest}
    />
  );
}
