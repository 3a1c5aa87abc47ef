import {pino, type DestinationStream, type Logger} from 'pino';

export type {Logger};

interface LoggedError {
  type: string;
  code?: unknown;
  message?: string;
  stack?: string;
  cause?: LoggedError;
}

const OWN_MESSAGES = ['Refusal', 'SetupError'];

/**
 * Other libraries' messages quote what they were given (a query's values, a
 * recipient), so a log keeps only their type, code and stack frames.
 */
function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return {type: typeof error};
  const {stack = '', message} = error;
  const frames = stack.slice(stack.indexOf(message) + message.length);
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: OWN_MESSAGES.includes(error.name) ? message : undefined,
    stack: frames.match(/^ +at .*$/gm)?.join('\n'),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** JSON logs. Give each line a message, and ids rather than personal data. */
export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({level, serializers: {err: describeError}}, destination);
}
