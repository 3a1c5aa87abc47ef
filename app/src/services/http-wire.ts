import {API_PREFIX} from '@guiche/core/api/prefix';
import {jsonOf, refusalIn} from '@guiche/core/contract/answers';
import {
  TIMEOUT_MS,
  urlOf,
  type FileContent,
  type Route,
} from '@guiche/core/contract/route';
import {failure, success, type Failure, type Result} from './result';
import type {WireRequest} from './transport';

function refusalOf(status: number, text: string): Failure {
  const refusal = refusalIn(text);
  if (refusal) return failure(refusal.code, refusal.extras);
  return failure(status >= 500 ? 'internal_error' : 'invalid_answer');
}

async function fileOf(answer: Response): Promise<FileContent> {
  const disposition = answer.headers.get('content-disposition') ?? '';
  const [, name = 'guiche'] = /filename\*=UTF-8''(.+)/.exec(disposition) ?? [];
  return {
    name: decodeURIComponent(name),
    contentType:
      answer.headers.get('content-type') ?? 'application/octet-stream',
    bytes: new Uint8Array(await answer.arrayBuffer()),
  };
}

async function resultOf(
  {response}: Route,
  answer: Response,
): Promise<Result<unknown>> {
  if (!answer.ok) return refusalOf(answer.status, await answer.text());
  if (response === 'file') return success(await fileOf(answer));
  const text = await answer.text();
  // A captive portal answers 200 to anything; only 204 acknowledges a write.
  if (!response) {
    return answer.status === 204
      ? success(undefined)
      : failure('invalid_answer');
  }
  const parsed = response.safeParse(jsonOf(text));
  return parsed.success ? success(parsed.data) : failure('invalid_answer');
}

export async function sendOverHttp(
  serverUrl: string,
  {route, input, headers}: WireRequest,
): Promise<Result<unknown>> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    const answer = await fetch(serverUrl + API_PREFIX + urlOf(route, input), {
      method: route.method,
      headers: {
        ...headers,
        ...(route.body && {'content-type': 'application/json'}),
      },
      body: route.body && JSON.stringify(input.body),
      redirect: 'error',
      signal: timeout.signal,
    });
    return await resultOf(route, answer);
  } catch {
    return failure(timeout.signal.aborted ? 'timeout' : 'offline');
  } finally {
    clearTimeout(timer);
  }
}
