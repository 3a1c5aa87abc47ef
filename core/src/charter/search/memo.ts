const MAX_RECENT = 2000;

/** Remembers answers, since each keystroke repeats most of the one before. */
export class Memo<Value> {
  private readonly kept = new Map<string, Value>();
  private readonly recent = new Map<string, Value>();

  constructor(private readonly work: (key: string) => Value) {}

  get(key: string): Value {
    let value = this.kept.get(key) ?? this.recent.get(key);
    if (value === undefined) {
      if (this.recent.size >= MAX_RECENT) this.recent.clear();
      value = this.work(key);
      this.recent.set(key, value);
    }
    return value;
  }

  /** Works out an answer ahead of need, and never drops it to make room. */
  keep(key: string): void {
    this.kept.set(key, this.work(key));
  }

  forget(): void {
    if (this.kept.size > 0) this.kept.clear();
    if (this.recent.size > 0) this.recent.clear();
  }
}
