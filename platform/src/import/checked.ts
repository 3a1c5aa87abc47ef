import type * as z from 'zod';
import {Unreadable} from './problems';

/** The shared schemas speak in the codes that the app translates. */
const IN_WORDS: Record<string, string> = {
  required: 'is missing, or is not text',
  too_long: 'is too long',
  invalid: 'is not valid',
  email_invalid: 'is not an e-mail address',
  'Invalid ISO date': 'is not a date such as 2027-01-31',
  'Invalid ISO datetime': 'is not a time such as 2027-01-31T14:30:00-03:00',
};

/** The parsed input, or its first fault with the field that holds it. */
export function checked<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const {message = '', path = []} = result.error.issues[0] ?? {};
  const field = path.join('.') || undefined;
  throw new Unreadable(`${IN_WORDS[message] ?? message}.`, field);
}
