import type * as z from 'zod';
import {SetupError} from './setup-error';

/** Reads settings, naming every one that is missing or wrong. */
export function readEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv = process.env,
): z.output<Schema> {
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({path, message}) => {
    const name = String(path[0]);
    return name in given ? `  ${name}: ${message}` : `  ${name} is not set`;
  });
  throw new SetupError(['Check these settings:', ...lines].join('\n'));
}
