import {
  isRefusal,
  Refusal,
  type ProblemCode,
} from '@guiche/core/contract/problem';
import {SetupError} from '@guiche/kit/config/setup-error';
import {createClient, type Call} from '@guiche/kit/http/client';
import type {ServerSettings} from '../settings';

export type ConnectorSettings = Pick<
  ServerSettings,
  'secret' | 'privateCa' | 'platformTimeoutMs'
>;

// From a platform these speak of the server's call, not of the citizen's: a
// refused key passed on as 401 would sign the citizen out.
const OWN_FAULTS: Partial<Record<ProblemCode, ProblemCode>> = {
  unauthenticated: 'platform_unreachable',
  rate_limited: 'platform_unreachable',
  internal_error: 'platform_unreachable',
  not_ready: 'platform_unreachable',
  tls_required: 'platform_unreachable',
  invalid_request: 'platform_invalid',
  too_large: 'platform_invalid',
  wrong_credentials: 'platform_invalid',
  wrong_password: 'platform_invalid',
  device_inactive: 'platform_invalid',
};

export function platformClient(
  settings: ConnectorSettings,
  platformUrl: string,
  key: string,
): Call {
  const call = createClient({
    baseUrl: platformUrl,
    settingName: "the platform's address",
    headers: {authorization: `Bearer ${key}`},
    privateCa: settings.privateCa,
    timeoutMs: settings.platformTimeoutMs,
  });
  return (route, input, headers) =>
    call(route, input, headers).catch((error: unknown) => {
      const code = isRefusal(error) && OWN_FAULTS[error.code];
      throw code ? new Refusal(code, {detail: error.code}) : error;
    });
}

/** A short account of a failed call, free of personal data, for the operator. */
export function faultOf(error: unknown): string {
  if (error instanceof SetupError) return error.message;
  if (!isRefusal(error)) return 'internal_error';
  const {code, extras} = error;
  return (extras.detail ? `${code}: ${extras.detail}` : code).slice(0, 300);
}
