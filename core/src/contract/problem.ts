import * as z from 'zod';

/** Every refusal of both APIs: its stable code, HTTP status and title. */
export const PROBLEMS = {
  invalid_request: [400, 'The request is not valid'],
  tls_required: [400, 'This server answers only over HTTPS'],
  unauthenticated: [401, 'Sign in again'],
  wrong_credentials: [401, 'The CPF or the password is wrong'],
  device_inactive: [403, 'This device is not bound to the account'],
  not_found: [404, 'Not found'],
  too_large: [413, 'The request is too large'],
  rate_limited: [429, 'Too many attempts; try again later'],
  internal_error: [500, 'Something went wrong on our side'],
  not_ready: [503, 'The server is not ready; try again'],
  mail_unavailable: [503, 'The e-mail could not be sent; try again'],

  cpf_taken: [409, 'This CPF already has an account'],
  wrong_password: [422, 'The password is wrong'],
  invalid_code: [422, 'The code is wrong, used or expired'],

  municipality_unavailable: [422, 'This municipality is not yet available'],
  no_record: [422, 'The municipality holds no record for this CPF'],
  proof_required: [422, 'A code from the municipality is needed to link'],
  service_not_offered: [422, 'The municipality does not offer this service'],
  platform_unreachable: [503, "The municipality's system did not answer"],
  platform_invalid: [502, "The municipality's system sent an invalid answer"],

  mixed_municipalities: [422, 'A slip holds debts of one municipality only'],
  debt_not_payable: [409, 'Only pending debts can go on a slip'],
  amount_outdated: [409, 'The amount is out of date; contact the municipality'],
  amount_too_large: [422, 'The total does not fit on one slip'],
  offer_expired: [409, 'This offer is no longer valid'],
  slip_overlap: [409, 'Another slip already holds some of these debts'],
  payment_under_review: [409, 'A payment of this debt is under review'],
  slip_rejected: [502, "The municipality's slip failed the safety checks"],
  slip_not_payable: [409, 'This slip can no longer be paid'],
  not_paid: [409, 'There is no payment to give a receipt for'],

  request_expired: [409, 'Request expired'],
  already_decided: [409, 'This request was already signed or declined'],
  challenge_invalid: [422, 'Confirm your identity again to sign'],
  document_changed: [409, 'The document changed; read it again'],
  register_stale: [409, "The municipality's data is too old to certify"],
} as const satisfies Record<string, readonly [number, string]>;

export type ProblemCode = keyof typeof PROBLEMS;

const problemExtras = z
  .object({
    detail: z.string(),
    /** A message code for each refused field. */
    fields: z.record(z.string(), z.string()),
    retryAfterSeconds: z.int(),
    /** `proof_required`: whether a code went to the address the city holds. */
    codeSent: z.boolean(),
    /** `slip_overlap`: the caller's own live slips that are in the way. */
    slipIds: z.array(z.string()),
    /** `slip_overlap`: someone else, such as a co-owner, holds a slip too. */
    heldByOther: z.boolean(),
  })
  .partial();

export type ProblemExtras = z.infer<typeof problemExtras>;

/** RFC 9457 `application/problem+json`. */
export const problemSchema = z.object({
  type: z.string().default('about:blank'),
  title: z.string(),
  status: z.int(),
  code: z.enum(Object.keys(PROBLEMS) as ProblemCode[]),
  ...problemExtras.shape,
});

export type Problem = z.infer<typeof problemSchema>;

/** Thrown by a rule that refuses; the HTTP layer sends it as a problem. */
export class Refusal extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly extras: ProblemExtras = {},
  ) {
    super(PROBLEMS[code][1]);
    this.name = 'Refusal';
  }

  toProblem(): Problem {
    const {code, extras} = this;
    const [status, title] = PROBLEMS[code];
    return {type: `urn:guiche:${code}`, title, status, code, ...extras};
  }
}

export function isRefusal(
  error: unknown,
  ...codes: ProblemCode[]
): error is Refusal {
  return (
    error instanceof Refusal &&
    (codes.length === 0 || codes.includes(error.code))
  );
}
