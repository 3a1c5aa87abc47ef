import * as z from 'zod';
import {route} from '../contract/route';

const status = z.object({status: z.literal('ok')});

export const getHealth = route({
  method: 'GET',
  path: '/health',
  summary: 'Readiness: started, and the database answers',
  access: 'public',
  response: status,
});

export const getLiveness = route({
  method: 'GET',
  path: '/live',
  summary: 'Liveness: the process answers',
  access: 'public',
  response: status,
});
