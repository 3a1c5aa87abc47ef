import * as api from '@guiche/core/api/papers';
import type {RouteInput} from '@guiche/core/contract/route';
import {newUuid} from '../device/random';
import type {Call} from '../transport';

export const papersFacade = (call: Call) => ({
  invoicePdf: (id: string) => call(api.getInvoicePdf, {params: {id}}),
  certificatePdf: (id: string) => call(api.getCertificatePdf, {params: {id}}),
  signatureDocument: (id: string) =>
    call(api.getSignatureDocument, {params: {id}}),
  attachment: (id: string, index: number) =>
    call(api.getAttachment, {params: {id, index}}),
  readMessage: (id: string) => call(api.readMessage, {params: {id}}),
  challenge: (id: string, password?: string) =>
    call(api.startSignature, {params: {id}, body: {password}}),
  decide: (body: RouteInput<typeof api.decideSignature>['body']) =>
    call(api.decideSignature, {body}),
  requestCertificate: (
    body: RouteInput<typeof api.requestCertificate>['body'],
  ) => call(api.requestCertificate, {body}, {idempotencyKey: newUuid()}),
});
