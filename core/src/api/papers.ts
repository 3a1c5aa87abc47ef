import * as z from 'zod';
import {instant, passwordField, sha256, typedText} from '../contract/fields';
import {route} from '../contract/route';
import {CERTIFICATE_TYPES} from '../records/city';
import {fileRoute, idParams} from './files';
import {citizenRecords} from './records';

export const getInvoicePdf = fileRoute('/invoices/:id/pdf', 'An invoice');
export const getCertificatePdf = fileRoute(
  '/certificates/:id/pdf',
  'An issued certificate',
);
export const getSignatureDocument = fileRoute(
  '/signatures/:id/document',
  'The document to sign',
);

export const getAttachment = route({
  ...fileRoute(
    '/messages/:id/attachments/:index',
    'An attachment of an opened message',
  ),
  params: idParams.extend({index: z.coerce.number().int().min(0)}),
});

export const readMessage = route({
  method: 'POST',
  path: '/messages/:id/read',
  summary: 'Open a message; the first opening sends the read receipt',
  access: 'device',
  params: idParams,
  response: citizenRecords.messages,
});

export const startSignature = route({
  method: 'POST',
  path: '/signatures/:id/challenge',
  summary: 'A challenge valid for 60 s; a browser must send the password',
  access: 'device',
  params: idParams,
  body: z.object({password: passwordField.optional()}),
  response: z.object({challenge: z.string(), expiresAt: instant}),
});

export const declineReasonField = typedText(1000).min(1, 'required');

export const decideSignature = route({
  method: 'POST',
  path: '/signatures',
  summary: 'Sign or decline a request',
  access: 'device',
  body: z.discriminatedUnion('decision', [
    idParams.extend({
      decision: z.literal('sign'),
      challenge: typedText(200),
      /** Of the bytes that the citizen was shown. */
      documentSha256: sha256,
    }),
    idParams.extend({
      decision: z.literal('decline'),
      reason: declineReasonField,
    }),
  ]),
  response: citizenRecords.signatures,
});

export const requestCertificate = route({
  method: 'POST',
  path: '/certificates',
  summary: 'Request a certificate, which comes back issued or refused',
  access: 'device',
  body: z.object({relationshipId: z.uuid(), type: z.enum(CERTIFICATE_TYPES)}),
  response: citizenRecords.certificates,
});
