import {MAX_SERVICES, type CharterService} from '@guiche/core/charter/schema';
import type {Records} from '../intake';
import {quote, Unreadable} from '../problems';

/** A charter is small and stored whole, so it waits in memory. */
export class GivenCharter {
  readonly services = new Map<string, CharterService>();
  hasServices = false;
  rest: Records['charter'] | undefined;

  addService(service: CharterService): void {
    const earlier = this.services.get(service.id);
    if (earlier && JSON.stringify(earlier) !== JSON.stringify(service)) {
      const message = `${quote(service.id)} came before, with other values.`;
      throw new Unreadable(message, 'id');
    }
    if (!earlier && this.services.size >= MAX_SERVICES) {
      throw new Unreadable(`is past the limit of ${MAX_SERVICES} services.`);
    }
    this.hasServices = true;
    this.services.set(service.id, service);
  }

  addRest(rest: Records['charter']): void {
    if (this.rest) throw new Unreadable('is a second "charter" record.');
    this.rest = rest;
  }
}
