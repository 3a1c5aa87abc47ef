/** The same ids in any order, none of them repeated. */
export function sameIds(
  some: readonly string[],
  others: readonly string[],
): boolean {
  const unique = new Set(some);
  return (
    unique.size === some.length &&
    others.length === some.length &&
    others.every(id => unique.delete(id))
  );
}
