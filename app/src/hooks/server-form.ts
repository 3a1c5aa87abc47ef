import {useRef} from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type * as z from 'zod';
import {problemText} from '@/i18n/messages';
import type {ApiError, ErrorCode, Result} from '@/services/result';
import {schemaResolver} from './schema-resolver';

interface Options<Typed extends FieldValues, Read> {
  schema: z.ZodType<Read, Typed>;
  /** In the order of the screen, which the keyboard's Next follows. */
  blank: Typed;
  /** The field that each of the server's refusals is about. */
  blame?: Partial<Record<ErrorCode, Path<Typed>>>;
  /** Said when no answer came, if a repeat of what did arrive would be refused. */
  unanswered?: string;
  send(values: Read): Promise<Result<unknown> | void>;
}

/** The server may have acted all the same. */
export function isUnanswered({code}: ApiError): boolean {
  return code === 'offline' || code === 'timeout';
}

/** A form checked by core's schema, then by the server. Typed text stays. */
export function useServerForm<
  Typed extends FieldValues,
  Read extends FieldValues,
>({schema, blank, blame, unanswered, send}: Options<Typed, Read>) {
  const form = useForm<Typed, unknown, Read>({
    resolver: schemaResolver(schema),
    defaultValues: blank as DefaultValues<Typed>,
  });
  const names = Object.keys(blank) as Path<Typed>[];
  const sending = useRef(false);

  function show(error: ApiError): void {
    const blamed = blame?.[error.code];
    const codes = blamed ? {[blamed]: error.code} : (error.fields ?? {});
    const wrong = names.filter(name => name in codes);
    wrong.forEach((name, at) =>
      form.setError(name, {message: codes[name]}, {shouldFocus: at === 0}),
    );
    if (wrong.length === 0 && error.code !== 'superseded') {
      form.setError('root', {
        message: (isUnanswered(error) && unanswered) || problemText(error),
      });
    }
  }

  async function submit(): Promise<void> {
    // Enter can be pressed twice before the button shows as busy.
    if (sending.current) return;
    sending.current = true;
    await form
      .handleSubmit(async values => {
        const result = await send(values);
        if (result && !result.ok) show(result.error);
      })()
      .finally(() => (sending.current = false));
  }

  function field(name: Path<Typed>) {
    const next = names[names.indexOf(name) + 1];
    return {
      control: form.control,
      name,
      enterKeyHint: next ? 'next' : 'go',
      submitBehavior: 'submit',
      // The same, as a browser knows it.
      blurOnSubmit: false,
      onSubmitEditing: () => (next ? form.setFocus(next) : void submit()),
    } as const;
  }

  const {isSubmitting: busy, isDirty, errors} = form.formState;
  const problem = errors.root?.message;
  return {form, field, submit, busy, isDirty, problem};
}
