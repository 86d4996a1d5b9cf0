/** Feeds repeat their venues, zones and texts, so most answers are needed many times. */
export function memoized<Value>(compute: (key: string) => Value): (key: string) => Value {
  const answers = new Map<string, Value>();
  return (key) => {
    const known = answers.get(key);
    if (known !== undefined) return known;
    // Zones and countries are remembered for the life of the process, which a feed must not be able to fill.
    if (answers.size >= 20_000) answers.clear();
    const answer = compute(key);
    answers.set(key, answer);
    return answer;
  };
}

export function fileUnder<Key, Value>(drawers: Map<Key, Value[]>, key: Key, value: Value): void {
  if (!drawers.get(key)?.push(value)) drawers.set(key, [value]);
}
