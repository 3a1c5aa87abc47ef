import type {Route, RouteInput, RouteOutput} from '@guiche/core/contract/route';
import type {
  SocketEventName,
  SocketPayload,
} from '@guiche/core/realtime/events';
import type {Backend} from '@/services/backend';
import type {LineHandlers} from '@/services/realtime/channel';
import {failure, success, type Failure} from '@/services/result';
import type {WireRequest} from '@/services/transport';

export {failure as refusal};

type Reply<R extends Route> = RouteOutput<R> | Failure;
type Answer<R extends Route> = (
  input: RouteInput<R>,
) => Reply<R> | Promise<Reply<R>>;

/** Answers what a test scripts; any other call is refused as `not_found`. */
export interface ScriptedBackend extends Backend {
  requests: WireRequest[];
  answer<R extends Route>(route: R, answer: Answer<R>): void;
  callsTo<R extends Route>(route: R): RouteInput<R>[];
  emit<Name extends SocketEventName>(
    name: Name,
    payload: SocketPayload<Name>,
  ): void;
  dropSocket(): void;
}

const isFailure = (reply: unknown): reply is Failure =>
  (reply as Failure | undefined)?.ok === false;

export function createScriptedBackend(): ScriptedBackend {
  const answers = new Map<Route, (input: never) => unknown>();
  const requests: WireRequest[] = [];
  const lines = new Set<LineHandlers>();

  return {
    requests,
    async wire(request) {
      requests.push(request);
      const answer = answers.get(request.route);
      if (!answer) return failure('not_found');
      const reply = await answer(request.input as never);
      return isFailure(reply) ? reply : success(reply);
    },
    async dial(_, line) {
      lines.add(line);
      line.onOpen();
      return () => lines.delete(line);
    },
    answer: (route, answer) => answers.set(route, answer),
    callsTo: route =>
      requests
        .filter(request => request.route === route)
        .map(({input}) => input as never),
    emit: (name, payload) => lines.forEach(line => line.onEvent(name, payload)),
    dropSocket: () => lines.forEach(line => line.onClose()),
  };
}
