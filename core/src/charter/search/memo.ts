const MAX_ENTRIES = 2000;

/** Remembers answers, since each keystroke repeats most of the one before. */
export class Memo<Value> {
  private readonly values = new Map<string, Value>();

  get(key: string, work: () => Value): Value {
    let value = this.values.get(key);
    if (value === undefined) {
      if (this.values.size >= MAX_ENTRIES) this.values.clear();
      value = work();
      this.values.set(key, value);
    }
    return value;
  }

  forget(): void {
    if (this.values.size > 0) this.values.clear();
  }
}
