import SearchableMap from 'minisearch/SearchableMap';

/**
 * Values by word, by its start, or by a near miss. There is one tree per first
 * letter, because most of a fuzzy search goes on trying every other one.
 */
export class Dictionary<Value> {
  private readonly values = new Map<string, Value>();
  private readonly trees = new Map<string, SearchableMap<Value>>();

  get(word: string): Value | undefined {
    return this.values.get(word);
  }

  set(word: string, value: Value): void {
    const tree = this.treeOf(word) ?? new SearchableMap<Value>();
    this.trees.set(word.charAt(0), tree.set(word, value));
    this.values.set(word, value);
  }

  startingWith(start: string): Iterable<Value> {
    return this.treeOf(start)?.atPrefix(start).values() ?? [];
  }

  /** A swap of two letters, or a slip in the first, must be the only slip. */
  near(word: string, slips: number): Value[] {
    const found = new Set<Value>();
    this.treeOf(word)
      ?.fuzzyGet(word, slips)
      .forEach(([value]) => found.add(value));
    for (const variant of this.variantsOf(word)) {
      const value = this.values.get(variant);
      if (value) found.add(value);
    }
    return [...found];
  }

  private treeOf(word: string): SearchableMap<Value> | undefined {
    return this.trees.get(word.charAt(0));
  }

  private variantsOf(word: string): string[] {
    const rest = word.slice(1);
    const variants = [rest];
    for (const first of this.trees.keys()) {
      variants.push(first + rest, first + word);
    }
    for (let at = 1; at < word.length; at++) {
      variants.push(
        word.slice(0, at - 1) + word[at] + word[at - 1] + word.slice(at + 1),
      );
    }
    return variants;
  }
}
