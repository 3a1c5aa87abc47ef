import * as z from 'zod';
import {route} from '../contract/route';

export const idParams = z.object({id: z.uuid()});

/** A download of the citizen's own, by the id of its record. */
export function fileRoute(path: string, summary: string) {
  return route({
    method: 'GET',
    path,
    summary,
    access: 'device',
    params: idParams,
    response: 'file',
  });
}
