import {rootCertificates} from 'node:tls';

export interface VerifiedTls {
  ca?: string[];
  minVersion: 'TLSv1.2';
  rejectUnauthorized: true;
}

/**
 * Client options for every outgoing hop. Verification is stated so that
 * NODE_TLS_REJECT_UNAUTHORIZED cannot switch it off.
 */
export function verifiedTls(privateCa?: string): VerifiedTls {
  return {
    ...(privateCa && {ca: [...rootCertificates, privateCa]}),
    minVersion: 'TLSv1.2',
    rejectUnauthorized: true,
  };
}
