export function wordSet(list: string): Set<string> {
  return new Set(list.trim().split(/\s+/));
}

export function isWithin(few: readonly string[], many: readonly string[]): boolean {
  return few.every((word) => many.includes(word));
}

export function shared(one: readonly string[], other: readonly string[]): string[] {
  return one.filter((word) => other.includes(word));
}

/** Whether folded text holds a folded phrase as whole words. */
export function holds(text: string, phrase: string): boolean {
  return phrase !== "" && ` ${text} `.includes(` ${phrase} `);
}
