import {getWholeCharter, listServices} from '@guiche/core/api/charter';
import {Refusal} from '@guiche/core/contract/problem';
import {RawJson} from '@guiche/kit/http/router';
import type {Http} from '../context';
import type {OpenCharter} from './shelf';

function offsetOf(cursor: string | undefined): number {
  if (!cursor) return 0;
  if (/^\d{1,6}$/.test(cursor)) return Number(cursor);
  throw new Refusal('invalid_request', {fields: {cursor: 'invalid'}});
}

export function serveCharter({serve}: Http, open: OpenCharter): void {
  serve(listServices, async ({query: {municipalityId, q, cursor, limit}}) => {
    const start = offsetOf(cursor);
    const end = start + limit;
    const edition = await open(municipalityId);
    const {services} = q ? await edition.find(q) : edition;
    return {
      items: services
        .slice(start, end)
        .map(service => ({...service, municipalityId})),
      nextCursor: end < services.length ? String(end) : null,
    };
  });

  serve(getWholeCharter, async ({params, query, request, reply}) => {
    const {charter, gzipped} = await open(params.ibgeCode);
    if (query.version === charter.version) return {charter: null};
    if (!request.headers['accept-encoding']?.includes('gzip')) return {charter};
    const body = await gzipped();
    reply.header('content-encoding', 'gzip');
    return new RawJson(body);
  });
}
