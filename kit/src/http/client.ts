import {jsonOf, refusalIn} from '@guiche/core/contract/answers';
import {Refusal} from '@guiche/core/contract/problem';
import {
  TIMEOUT_MS,
  urlOf,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@guiche/core/contract/route';
import {Agent, request} from 'undici';
import {requireHttps} from '../tls/loopback';
import {verifiedTls} from '../tls/trust';

export const MAX_ANSWER_BYTES = 25 * 1024 * 1024;

export interface ClientSettings {
  baseUrl: string;
  /** What the operator calls `baseUrl`, for the message that refuses it. */
  settingName: string;
  headers?: Record<string, string>;
  privateCa?: string;
  timeoutMs?: number;
}

export type Call = <R extends Route>(
  route: R,
  input: RouteInput<R>,
  headers?: Record<string, string>,
) => Promise<RouteOutput<R>>;

interface Answer {
  status: number;
  contentType: string;
  bytes: Buffer;
}

const agents = new Map<string | undefined, Agent>();

function agentFor(privateCa: string | undefined): Agent {
  const agent =
    agents.get(privateCa) ??
    new Agent({
      connect: verifiedTls(privateCa),
      maxResponseSize: MAX_ANSWER_BYTES,
    });
  agents.set(privateCa, agent);
  return agent;
}

function refusalOf({status, bytes}: Answer): Refusal {
  const code = status >= 500 ? 'platform_unreachable' : 'platform_invalid';
  const detail = `HTTP ${status} without a known problem code`;
  return refusalIn(bytes.toString()) ?? new Refusal(code, {detail});
}

function outputOf({response}: Route, answer: Answer): unknown {
  if (answer.status >= 300) throw refusalOf(answer);
  if (!response) {
    // A proxy's page also comes with 200, and must not pass for "done".
    if (answer.status === 204) return undefined;
    const detail = `HTTP ${answer.status} instead of 204`;
    throw new Refusal('platform_invalid', {detail});
  }
  if (response === 'file') {
    return {name: 'file', contentType: answer.contentType, bytes: answer.bytes};
  }
  const parsed = response.safeParse(jsonOf(answer.bytes.toString()));
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues
    .slice(0, 5)
    .map(({path, message}) => `${path.join('.') || 'body'}: ${message}`);
  throw new Refusal('platform_invalid', {detail: faults.join('; ')});
}

/**
 * Calls core's routes over verified TLS, following no redirect. Every failure
 * is a Refusal: the other side's own, platform_unreachable or platform_invalid.
 */
export function createClient(settings: ClientSettings): Call {
  const {href} = requireHttps(settings.baseUrl, settings.settingName);
  const base = href.replace(/\/$/, '');

  async function exchange(
    route: Route,
    input: Parameters<typeof urlOf>[1] & {body?: unknown},
    headers: Record<string, string> | undefined,
  ): Promise<Answer> {
    const answer = await request(base + urlOf(route, input), {
      method: route.method,
      dispatcher: agentFor(settings.privateCa),
      signal: AbortSignal.timeout(settings.timeoutMs ?? TIMEOUT_MS),
      headers: {
        ...(route.body && {'content-type': 'application/json'}),
        ...settings.headers,
        ...headers,
      },
      body: route.body && JSON.stringify(input.body),
    });
    return {
      status: answer.statusCode,
      contentType: String(
        answer.headers['content-type'] ?? 'application/octet-stream',
      ),
      bytes: Buffer.from(await answer.body.arrayBuffer()),
    };
  }

  return async (route, input, headers) => {
    const answer = await exchange(route, input as never, headers).catch(
      (error: NodeJS.ErrnoException) => {
        const detail = typeof error.code === 'string' ? error.code : error.name;
        throw new Refusal('platform_unreachable', {detail});
      },
    );
    return outputOf(route, answer) as never;
  };
}
