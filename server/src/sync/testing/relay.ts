import {once} from 'node:events';
import {createServer, type IncomingMessage} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';

interface Answer {
  status: number;
  body: string | Uint8Array;
  type?: string;
}

/** Gives the answer to send, or null to drop the connection. */
export type Mischief = (
  forward: () => Promise<Answer>,
) => Promise<Answer | null>;

export interface Held {
  /** Resolves once the real platform has answered. */
  reached: Promise<unknown>;
  release(): void;
}

/** Patterns match `METHOD /path?query`. */
export interface Relay {
  origin: string;
  answer(pattern: RegExp, status: number, body: unknown): void;
  tamper<Json>(pattern: RegExp, change: (json: Json) => unknown): void;
  /** Lets the platform act, and loses its answer. */
  loseAnswers(pattern: RegExp): void;
  /** Keeps back the answers of the next calls. */
  hold(pattern: RegExp, calls?: number): Held;
  /** Returns the way to end it early. */
  misbehave(pattern: RegExp, mischief: Mischief, calls?: number): () => void;
  behave(): void;
  close(): Promise<void>;
}

async function forwardTo(
  origin: string,
  request: IncomingMessage,
  sent: string,
): Promise<Answer> {
  const {authorization = '', 'content-type': type} = request.headers;
  const response = await fetch(origin + request.url, {
    method: request.method,
    headers: {authorization, ...(type && {'content-type': type})},
    body: sent || undefined,
  });
  return {
    status: response.status,
    type: response.headers.get('content-type') ?? undefined,
    body: new Uint8Array(await response.arrayBuffer()),
  };
}

export function whileListed<Result>(
  list: string[],
  entry: string,
  work: Promise<Result>,
): Promise<Result> {
  list.push(entry);
  return work.finally(() => list.splice(list.indexOf(entry), 1));
}

/** A platform that misbehaves on request, in front of the real one. */
export async function startRelay(
  platformOrigin: string,
  /** Kept as the calls that the platform has yet to answer. */
  inFlight: string[] = [],
): Promise<Relay> {
  let rules: {pattern: RegExp; calls: number; mischief: Mischief}[] = [];
  const gate = new EventTarget();
  const add: Relay['misbehave'] = (pattern, mischief, calls = Infinity) => {
    const rule = {pattern, mischief, calls};
    rules.unshift(rule);
    return () => void (rule.calls = 0);
  };

  const server = createServer(async (request, response) => {
    const line = `${request.method} ${request.url}`;
    const rule = rules.find(one => one.calls > 0 && one.pattern.test(line));
    if (rule) rule.calls -= 1;
    const sent = await text(request).catch(() => '');
    const forward = (): Promise<Answer> =>
      whileListed(inFlight, line, forwardTo(platformOrigin, request, sent));
    const answer = await (rule?.mischief(forward) ?? forward()).catch(
      () => null,
    );
    if (!answer) return void response.destroy();
    const headers = {'content-type': answer.type ?? 'application/json'};
    response.writeHead(answer.status, headers).end(answer.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function behave(): void {
    rules = [];
    gate.dispatchEvent(new Event('all'));
  }

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    behave,
    misbehave: add,
    answer: (pattern, status, body) =>
      add(pattern, async () => ({status, body: JSON.stringify(body)})),
    tamper: (pattern, change) =>
      add(pattern, async forward => {
        const {status, body} = await forward();
        const json = JSON.parse(Buffer.from(body).toString());
        return {status, body: JSON.stringify(change(json))};
      }),
    loseAnswers: pattern => add(pattern, forward => forward().then(() => null)),
    hold(pattern, calls = 1) {
      const own = new EventTarget();
      const released = Promise.race([once(own, 'release'), once(gate, 'all')]);
      const mischief: Mischief = async forward => {
        const answer = await forward();
        own.dispatchEvent(new Event('reached'));
        return released.then(() => answer);
      };
      add(pattern, mischief, calls);
      return {
        reached: once(own, 'reached'),
        release: () => void own.dispatchEvent(new Event('release')),
      };
    },
    async close() {
      behave();
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
