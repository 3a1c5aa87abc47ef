import {encoderFor, type Encoder, type StagedKind} from './layout';

/** The rows of one kind that wait to be copied. */
export class Pile {
  /** All that it was ever given. */
  rows = 0;
  characters = 0;
  created = false;
  private readonly encode: Encoder;
  private lines: string[] = [];
  private pieces: string[] = [];
  private taken = 0;

  constructor(kind: StagedKind) {
    this.encode = encoderFor(kind);
  }

  add(record: object, origin: number, row: number): void {
    const line = this.encode(record, origin, row);
    this.lines.push(line);
    this.characters += line.length;
    this.rows += 1;
  }

  /** Joined often, the lines die young instead of loading the collector. */
  pack(): void {
    if (this.lines.length === 0) return;
    this.pieces.push(this.lines.join(''));
    this.lines = [];
  }

  take(): {pieces: string[]; count: number} {
    this.pack();
    const batch = {pieces: this.pieces, count: this.rows - this.taken};
    this.pieces = [];
    this.characters = 0;
    this.taken = this.rows;
    return batch;
  }
}
