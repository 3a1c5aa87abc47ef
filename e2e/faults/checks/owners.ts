import {MARKERS, type Person} from '../citizens/person';
import type {Ledger} from '../ledger';

const IDS = /\b[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\b/g;
const CPFS = /"(7\d{10})"/g;

/** Reads all that citizens are sent. Nothing here is shared between two. */
export class Owners {
  private readonly byId = new Map<string, string>();
  answers = 0;

  constructor(private readonly ledger: Ledger) {}

  inspect({marker, cpf}: Person, source: string, text: string): void {
    this.answers += 1;
    const ids = text.match(IDS) ?? [];
    for (const id of ids) if (!this.byId.has(id)) this.byId.set(id, marker);
    const foreign = [
      ...(text.match(MARKERS) ?? []).filter(one => one !== marker),
      ...[...text.matchAll(CPFS)].map(([, one]) => one).filter(o => o !== cpf),
      ...ids.filter(id => this.byId.get(id) !== marker),
    ];
    if (foreign.length === 0) return;
    this.ledger.violate('privacy', `${source} gave ${marker} ${foreign[0]}`);
  }
}
