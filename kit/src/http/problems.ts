import {isRefusal, Refusal} from '@guiche/core/contract/problem';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';

function refusalFor(error: unknown, request: FastifyRequest): Refusal {
  if (isRefusal(error)) return error;
  const {statusCode = 500, code} = error as FastifyError;
  if (statusCode === 404) return new Refusal('not_found');
  if (statusCode === 413) {
    const limit = request.routeOptions.bodyLimit;
    return new Refusal('too_large', {detail: `The limit is ${limit} bytes.`});
  }
  if (statusCode < 500 && code?.startsWith('FST_')) {
    return new Refusal('invalid_request', {detail: (error as Error).message});
  }
  request.log.error({err: error}, 'request failed');
  return new Refusal('internal_error');
}

export function sendProblem(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const problem = refusalFor(error, request).toProblem();
  if (problem.retryAfterSeconds) {
    reply.header('retry-after', problem.retryAfterSeconds);
  }
  void reply
    .code(problem.status)
    .type('application/problem+json')
    .header('cache-control', 'no-store')
    .header('x-request-id', request.id)
    .send(JSON.stringify(problem));
}

export function sendNotFound(
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  sendProblem(new Refusal('not_found'), request, reply);
}
