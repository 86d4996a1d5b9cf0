import { foldText } from "../../infrastructure/text";

/** An item of a list in memory, with the folded text that it is found by. */
export type Findable<Item> = { item: Item; words: string };

export function findable<Item>(item: Item, texts: string[]): Findable<Item> {
  return { item, words: foldText(texts.join(" ")) };
}

/** Those that have every word of `q`, or a longer word that holds it. */
export function search<Item>(items: Findable<Item>[], q = ""): Item[] {
  const sought = foldText(q).split(" ").filter(Boolean);
  return items.filter(({ words }) => sought.every((word) => words.includes(word))).map(({ item }) => item);
}
