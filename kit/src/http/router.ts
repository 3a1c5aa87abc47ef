import {Refusal} from '@guiche/core/contract/problem';
import type {
  Access,
  FileContent,
  Route,
  RouteOutput,
  RouteRequest,
} from '@guiche/core/contract/route';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import type * as z from 'zod';

/** An answer already in its final form, such as JSON that the database built. */
export class RawJson {
  constructor(readonly text: string | Uint8Array) {}
}

type Callers = Partial<Record<Access, unknown>>;

/** For each kind of access: who is calling, or a Refusal. */
export type Authenticators<C extends Callers> = {
  [A in keyof C]: (request: FastifyRequest) => Promise<C[A]>;
};

export type Handler<R extends Route, Caller> = (
  call: RouteRequest<R> & {
    caller: Caller;
    request: FastifyRequest;
    reply: FastifyReply;
  },
) => Promise<RouteOutput<R> | RawJson>;

export type Serve<C extends Callers> = <R extends Route & {access: keyof C}>(
  route: R,
  handler: Handler<R, C[R['access']]>,
) => void;

/** Checks input, naming each refused field. */
export function checkInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const {path, message} of result.error.issues.slice(0, 20)) {
    fields[path.join('.') || 'body'] ??= message;
  }
  throw new Refusal('invalid_request', {fields});
}

function checkParams(schema: z.ZodType, params: unknown): unknown {
  const result = schema.safeParse(params);
  // A malformed id is answered like anyone else's.
  if (!result.success) throw new Refusal('not_found');
  return result.data;
}

function sendFile(reply: FastifyReply, file: FileContent): FastifyReply {
  const name = encodeURIComponent(file.name).replace(/['()*]/g, '_');
  return reply
    .type(file.contentType)
    .header('content-disposition', `attachment; filename*=UTF-8''${name}`)
    .header('x-content-type-options', 'nosniff')
    .send(file.bytes);
}

function send(
  reply: FastifyReply,
  {response}: Route,
  output: unknown,
): FastifyReply {
  if (output instanceof RawJson) {
    return reply.type('application/json; charset=utf-8').send(output.text);
  }
  if (!response) return reply.code(204).send();
  if (response === 'file') return sendFile(reply, output as FileContent);
  // Parsing drops whatever the contract does not name, so no column can leak.
  return reply.send(response.parse(output));
}

/** Serves core's route declarations: authenticate, check, handle, answer. */
export function createRouter<C extends Callers>(
  app: FastifyInstance,
  prefix: string,
  authenticators: Authenticators<C>,
): Serve<C> {
  return (route, handler) => {
    app.route({
      method: route.method,
      url: prefix + route.path,
      async handler(request, reply) {
        reply.header('cache-control', 'no-store');
        const call = {
          caller: await authenticators[route.access](request),
          params: route.params && checkParams(route.params, request.params),
          query: route.query && checkInput(route.query, request.query),
          body: route.body && checkInput(route.body, request.body),
          request,
          reply,
        };
        return send(reply, route, await handler(call as never));
      },
    });
  };
}

export function bearerOf(request: FastifyRequest): string | undefined {
  return /^Bearer (\S{1,200})$/i.exec(request.headers.authorization ?? '')?.[1];
}
