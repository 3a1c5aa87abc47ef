import type {Route} from '@guiche/core/contract/route';
import type {FastifyRequest} from 'fastify';
import {
  admit,
  SESSION_SQL,
  tokenHashOf,
  type SessionRow,
} from '../accounts/authenticate';
import type {ServerContext} from '../context';

// The hottest reads find the session and the answer in a single statement.

/** The SQL for the id of the bound caller; null for anyone else. */
export const CALLER_ID = `(case when s.state = 'bound' then s."userId" end)`;

export type CitizenQuery<Row> = (
  context: ServerContext,
  request: FastifyRequest,
  values: unknown[],
) => Promise<Row>;

/** Prepares a one-row `select` that uses CALLER_ID, with its values from $2. */
export function citizenQuery<Row>(
  name: string,
  select: string,
): CitizenQuery<Row> {
  const text = `select * from (${SESSION_SQL}) s left join lateral (${select}) answer on true`;
  return async (context, request, values) => {
    const [row] = await context.database.query<SessionRow & Row>(
      text,
      [tokenHashOf(request), ...values],
      name,
    );
    admit(context, request, row);
    return row as Row;
  };
}

/** For a route whose handler authenticates, by running a `citizenQuery`. */
export function checkedByQuery<R extends Route>(
  route: R,
): Omit<R, 'access'> & {access: 'public'} {
  return {...route, access: 'public'};
}
