import type {Route, RouteInput, RouteOutput} from '@guiche/core/contract/route';
import {failure, type ErrorCode, type Result} from './result';

export interface WireRequest {
  route: Route;
  input: {
    params?: Record<string, unknown>;
    query?: Record<string, unknown>;
    body?: unknown;
  };
  headers: Record<string, string>;
}

/** One attempt at one call. It never throws. */
export type Wire = (request: WireRequest) => Promise<Result<unknown>>;

export interface CallOptions {
  /** Makes a write safe to repeat, so it is retried like a read. */
  idempotencyKey?: string;
  /** The call ends the session itself, so its answer may arrive after that. */
  endsSession?: boolean;
}

export type Call = <R extends Route>(
  route: R,
  input: RouteInput<R>,
  options?: CallOptions,
) => Promise<Result<RouteOutput<R>>>;

export type SessionRefusal = 'unauthenticated' | 'device_inactive';

export interface SessionAccess {
  credentials(): {token: string | null; deviceId: string};
  onRefused(code: SessionRefusal): void;
}

const RETRY_DELAYS_MS = [250, 750];
// A timeout has already cost 15 s, so the citizen decides whether to go on.
const WORTH_RETRYING: ErrorCode[] = ['offline', 'internal_error'];

export function createTransport(wire: Wire, session: SessionAccess): Call {
  return async (route, input, {idempotencyKey, endsSession} = {}) => {
    const {token, deviceId} = session.credentials();
    const signed = token !== null && route.access !== 'public';
    const headers = {
      'x-device-id': deviceId,
      ...(signed && {authorization: `Bearer ${token}`}),
      ...(idempotencyKey && {'idempotency-key': idempotencyKey}),
    };
    const request = {route, input, headers} as WireRequest;
    const isSuperseded = (): boolean => session.credentials().token !== token;
    const repeatable = route.method === 'GET' || idempotencyKey !== undefined;

    let result = await wire(request);
    for (const delay of repeatable ? RETRY_DELAYS_MS : []) {
      if (result.ok || !WORTH_RETRYING.includes(result.error.code)) break;
      await new Promise(resume => setTimeout(resume, delay));
      if (isSuperseded()) break;
      result = await wire(request);
    }

    if (isSuperseded()) {
      return endsSession ? (result as never) : failure('superseded');
    }
    const code = result.ok ? null : result.error.code;
    if (signed && (code === 'unauthenticated' || code === 'device_inactive')) {
      session.onRefused(code);
    }
    return result as never;
  };
}
