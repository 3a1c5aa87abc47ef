import type {Translation} from '../../translation';
import type {pt} from './pt';

export const en: Translation<typeof pt> = {
  invalid_request: 'Check the details and try again.',
  tls_required: 'The server accepts only secure connections. Update the app.',
  unauthenticated: 'Your session ended. Sign in again.',
  wrong_credentials: 'The CPF or the password is wrong.',
  device_inactive: 'This device is no longer bound to your account.',
  not_found: 'We could not find this record. Refresh the list.',
  too_large: 'The request is too large. Send fewer items.',
  rate_limited: 'Too many attempts. Wait a little and try again.',
  internal_error: 'Something went wrong on our side. Try again.',
  not_ready: 'The service is starting. Try again in a moment.',
  mail_unavailable: 'We could not send the e-mail. Try again.',
  cpf_taken: 'This CPF already has an account. Sign in or reset the password.',
  wrong_password: 'The password is wrong.',
  invalid_code: 'The code is wrong, used or expired.',
  municipality_unavailable: 'This city is not yet available on Guichê.',
  no_record: 'The city hall holds no record for your CPF.',
  proof_required: 'The city hall asks for a code to confirm that it is you.',
  service_not_offered: 'This city does not offer this service in the app.',
  platform_unreachable: 'The city hall’s system did not answer. Try again.',
  platform_invalid:
    'The city hall’s system sent a faulty answer. Try again later.',
  mixed_municipalities: 'A slip holds debts of one city only.',
  debt_not_payable: 'Only pending debts can go on a slip.',
  amount_outdated:
    'The city hall has not updated this amount. Contact it to pay.',
  amount_too_large: 'The total does not fit on one slip. Select fewer debts.',
  offer_expired: 'The single-payment offer is no longer available.',
  slip_overlap: 'Another slip already holds some of these debts.',
  payment_under_review:
    'The city hall is reviewing a payment of this debt. Do not pay again.',
  slip_rejected:
    'The city hall’s slip failed our safety checks. Nothing was charged. Contact the city hall.',
  slip_not_payable: 'This slip can no longer be paid.',
  not_paid: 'There is no confirmed payment to give a receipt for.',
  request_expired: 'Request expired.',
  already_decided: 'This request was already signed or declined.',
  challenge_invalid: 'Confirm your identity again to sign.',
  document_changed: 'The document changed. Read it again before signing.',
  register_stale: 'The city hall’s data is too old to certify. Contact it.',
  offline: 'No connection. Check the internet and try again.',
  timeout: 'The answer took too long. Try again.',
  invalid_answer: 'We could not read the server’s answer. Try again.',
  superseded: 'Your session ended.',
};
