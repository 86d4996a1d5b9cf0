import { isObject } from "../sources/json";

const HINT = /[{[%]|#_/;
// Fields that a template left unfilled, and the codes of WordPress's page builders.
const UNFILLED =
  /#_[A-Z]{3,}(?:\{[^{}]*\})?|\{\{[^{}]{0,100}\}\}|\{%[^{}]{0,100}%\}|\$\{[^{}]{0,100}\}|\{[a-z]+(?:[_.][a-z]+)+\}|%%\w{1,50}%%|\[object Object\]|\[\/?(?:[a-z]+_[a-z_]+|caption|embed|gallery)(?: [^[\]]{0,1000})?\]/g;
// With the label before it, which would be left hanging: `Cost: {"free": true}.`
const DATA = /(?:\b\p{L}{1,20}: )?\[?\{ ?["'][\w@-]{1,50}["'] ?:(?:[^{}]|\{[^{}]{0,1000}\}){0,2000}\}\]?(?: ?[.,|])?/gu;
const WORDED_FIELDS = [
  "text",
  "insert",
  "name",
  "value",
  "rendered",
  "html",
  "description",
  "streetAddress",
  "addressLocality",
];

function wordsIn(value: unknown, depth: number, isWorded = false): string[] {
  if (typeof value === "string") return isWorded ? [value] : [];
  if (depth === 0) return [];
  if (Array.isArray(value)) return value.flatMap((item) => wordsIn(item, depth - 1, isWorded));
  if (!isObject(value)) return [];
  return Object.entries(value).flatMap(([key, item]) => wordsIn(item, depth - 1, WORDED_FIELDS.includes(key)));
}

/** The words of a field that holds an editor's document or an address as JSON. Any other text is returned as it is. */
export function unwrappedJson(text: string): string {
  if (!/^\s*(?:\[\s*)?\{\s*"/.test(text)) return text;
  try {
    return wordsIn(JSON.parse(text), 20).join("\n");
  } catch {
    return text;
  }
}

/** Removes what a site's software wrote where it meant to write words. */
export function withoutLeftovers(text: string): string {
  return HINT.test(text) ? text.replace(UNFILLED, "").replace(DATA, "") : text;
}
