import {problemSchema, Refusal} from './problem';

/** Undefined for text that is not JSON, such as a proxy's error page. */
export function jsonOf(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Null when the answer's body is not a problem with a known code. */
export function refusalIn(text: string): Refusal | null {
  const problem = problemSchema.safeParse(jsonOf(text));
  if (!problem.success) return null;
  const {code, type: _, title: __, status: ___, ...extras} = problem.data;
  return new Refusal(code, extras);
}
