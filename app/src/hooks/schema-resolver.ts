import type {
  FieldError,
  FieldErrors,
  FieldValues,
  Resolver,
} from 'react-hook-form';
import type * as z from 'zod';

/**
 * Gives each field of a flat form its first problem. With Metro,
 * `@hookform/resolvers` would bundle a second copy of React Hook Form.
 */
export function schemaResolver<Typed extends FieldValues, Read>(
  schema: z.ZodType<Read, Typed>,
): Resolver<Typed, unknown, Read> {
  return typed => {
    const read = schema.safeParse(typed);
    if (read.success) return {values: read.data, errors: {}};
    const errors: Record<string, FieldError> = {};
    for (const {path, code, message} of read.error.issues) {
      errors[String(path[0] ?? 'root')] ??= {type: code, message};
    }
    return {values: {}, errors: errors as FieldErrors<Typed>};
  };
}
