import * as z from 'zod';
import {readPhone} from '../documents/phone';
import {readCpf} from '../documents/tax-id';

// Messages are stable codes that the app translates beside the field.

/** A transform that gives what `read` makes of the text, or refuses it. */
export function readOr(read: (typed: string) => string | null, fault: string) {
  return (typed: string, context: z.RefinementCtx): string => {
    const value = read(typed);
    if (value === null) context.addIssue(typed.trim() ? fault : 'required');
    return value ?? z.NEVER;
  };
}

function readAs(read: (typed: string) => string | null, code: string) {
  return z.string('required').max(40, code).transform(readOr(read, code));
}

/** Typed text. PostgreSQL cannot hold NUL, so it is refused here. */
export function typedText(maxLength: number): z.ZodString {
  return z
    .string('required')
    .trim()
    .max(maxLength, 'too_long')
    .refine(text => !text.includes('\0'), 'invalid');
}

export const cpfField = readAs(readCpf, 'cpf_invalid');
export const phoneField = readAs(readPhone, 'phone_invalid');
export const emailField = typedText(254)
  .toLowerCase()
  .min(1, 'required')
  .pipe(z.email('email_invalid'));
export const nameField = typedText(200)
  .overwrite(name => name.replace(/\s+/g, ' '))
  .min(1, 'required')
  .regex(/\S \S/, 'name_incomplete');
export const newPasswordField = z
  .string('required')
  .min(8, 'password_short')
  .max(200, 'too_long');
export const passwordField = z
  .string('required')
  .min(1, 'required')
  .max(200, 'too_long');

/** A code from an e-mail, a carnê or the counter, however it was spaced. */
export const codeField = typedText(40)
  .overwrite(code => code.replace(/[\s.-]/g, '').toUpperCase())
  .min(1, 'required');

export const ibgeCode = z.string().regex(/^\d{7}$/, 'invalid');
export const recordId = z
  .string()
  .min(1)
  .max(200)
  .refine(id => !id.includes('\0'), 'invalid');
export const day = z.iso.date();
export const instant = z.iso.datetime({offset: true});
export const cents = z.int().min(0).max(99_999_999_999);
export const sha256 = z.string().regex(/^[0-9a-f]{64}$/);
