import {Refusal} from '@guiche/core/contract/problem';
import {bearerOf, type Authenticators} from '@guiche/kit/http/router';
import {sha256Hex} from '@guiche/kit/secrets';
import type {FastifyRequest} from 'fastify';
import type {Callers, Citizen, ServerContext} from '../context';
import {deviceIdOf} from '../limits/asker';
import {recordAccess} from '../privacy/access-records';
import type {sessions} from './tables';

/** Takes the token's hash as $1, and gives a `SessionRow` or none. */
export const SESSION_SQL = `
  select id as "sessionId", user_id as "userId", device_id as "deviceId",
    state, expires_at as "expiresAt"
  from sessions where token_hash = $1`;

export type SessionRow = Citizen &
  Pick<typeof sessions.$inferSelect, 'state' | 'expiresAt'>;

type CitizenAccess = 'session' | 'device';

export function tokenHashOf(request: FastifyRequest): string {
  const token = bearerOf(request);
  if (!token) throw new Refusal('unauthenticated');
  return sha256Hex(token);
}

/** Judges the row of SESSION_SQL, for whoever folds it into a statement. */
export function admit(
  {clock}: ServerContext,
  request: FastifyRequest,
  session: SessionRow | undefined,
  access: CitizenAccess = 'device',
): Citizen {
  if (!session || (session.expiresAt && session.expiresAt <= clock())) {
    throw new Refusal('unauthenticated');
  }
  const {userId, sessionId, deviceId, state} = session;
  const allowed =
    state === 'bound' || (state === 'unbound' && access === 'session');
  if (!allowed || deviceId !== deviceIdOf(request)) {
    throw new Refusal('device_inactive');
  }
  return {userId, sessionId, deviceId};
}

export function citizenAuthenticators(
  context: ServerContext,
): Authenticators<Pick<Callers, CitizenAccess>> {
  const authenticator =
    (access: CitizenAccess) => async (request: FastifyRequest) => {
      const [session] = await context.database.query<SessionRow>(
        SESSION_SQL,
        [tokenHashOf(request)],
        'session',
      );
      const citizen = admit(context, request, session, access);
      // Reads stay free of writes. Opening the app is still on record, since
      // it asks for a socket ticket with a POST.
      if (request.method !== 'GET') {
        await recordAccess(context, request, citizen.userId);
      }
      return citizen;
    };
  return {session: authenticator('session'), device: authenticator('device')};
}
