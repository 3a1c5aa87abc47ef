import {Refusal} from '@guiche/core/contract/problem';
import type {FastifyRequest} from 'fastify';
import ipaddr from 'ipaddr.js';

/** Who is asking, as far as a limit can tell. */
export interface Asker {
  network: string;
  device: string;
  /** The account's bound device, which no stranger's attempts may hold up. */
  trusted: boolean;
}

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function deviceIdOf({headers}: FastifyRequest): string | undefined {
  const given = String(headers['x-device-id']).toLowerCase();
  return UUID.test(given) ? given : undefined;
}

/** An IPv6 subscriber gets a whole /64, so it counts as one address. */
export function networkOf({ip}: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

export function askerOf(
  request: FastifyRequest,
  boundDeviceId?: string | null,
): Asker {
  const device = deviceIdOf(request);
  if (!device) {
    throw new Refusal('invalid_request', {
      detail: 'Send X-Device-Id, a UUID that this installation keeps.',
    });
  }
  return {
    network: networkOf(request),
    device,
    trusted: device === boundDeviceId,
  };
}
