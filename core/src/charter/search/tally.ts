/**
 * A positive number for each of some services, by position. It is made once
 * and reused, and its work grows with the services counted, not the charter.
 */
export class Tally {
  /** The first `size` are the services counted so far. */
  readonly ids: Uint16Array;
  readonly values: Float32Array;
  size = 0;

  constructor(services: number) {
    this.ids = new Uint16Array(services);
    this.values = new Float32Array(services);
  }

  add(id: number, amount: number): void {
    const held = this.values[id] ?? 0;
    if (held === 0) this.ids[this.size++] = id;
    this.values[id] = held + amount;
  }

  raiseTo(id: number, amount: number): void {
    const held = this.values[id] ?? 0;
    if (held === 0) this.ids[this.size++] = id;
    if (amount > held) this.values[id] = amount;
  }

  clear(): void {
    this.values.fill(0);
    this.size = 0;
  }
}
