import type {ProblemCode, ProblemExtras} from '@guiche/core/contract/problem';

/** `superseded`: the session changed while the call was in flight. */
export type ErrorCode =
  ProblemCode | 'offline' | 'timeout' | 'invalid_answer' | 'superseded';

export type ApiError = {code: ErrorCode} & ProblemExtras;
export type Failure = {ok: false; error: ApiError};
export type Result<T> = {ok: true; value: T} | Failure;

export function success<T>(value: T): Result<T> {
  return {ok: true, value};
}

export function failure(code: ErrorCode, extras?: ProblemExtras): Failure {
  return {ok: false, error: {...extras, code}};
}
