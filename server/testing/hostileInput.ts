import fc from "fast-check";
import type * as z from "zod";
import { jsonSchema } from "../src/infrastructure/http/endpoint";

type Schema = {
  type?: string;
  format?: string;
  enum?: unknown[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  items?: Schema;
  properties?: Record<string, Schema>;
  minimum?: number;
  maximum?: number;
};

const AWKWARD_TEXT = [
  "", " ", "\0", "a\0b", "\ud800", "\r\n", "%", "_", "\\", "'", '"', "{", "../..", "<b>", "\u202e", "\u200b", "İß",
  "🎷".repeat(40), "x".repeat(3000), "__proto__", "constructor", "null", "NaN", "-1", "1e999", "99999999999999999999",
  "0000-00-00", "0000-01-01", "2001-02-29", "9999-12-31", "a@b", "berlin",
]; // prettier-ignore
const AWKWARD_NUMBERS = [0, -0, -1, 0.5, 2 ** 15, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324, 90, -90, 180, -180];

const text = fc.oneof(fc.constantFrom(...AWKWARD_TEXT), fc.string({ unit: "binary" }), fc.string());
const number = fc.constantFrom(...AWKWARD_NUMBERS);
export const junk = fc.oneof(
  text,
  number,
  fc.constantFrom(null, undefined, true, [], {}, [[]]),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Values of a schema's shape that pay no heed to its finer rules, so that many get past validation. */
function shaped(schema: Schema, ids: string[]): fc.Arbitrary<unknown> {
  const id = fc.oneof({ weight: 4, arbitrary: fc.constantFrom(...ids) }, { weight: 1, arbitrary: fc.uuid() });
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => shaped(choice, ids)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === "uuid") return id;
  if (schema.items) return fc.array(shaped(schema.items, ids), { maxLength: 4 });
  if (schema.properties) return fc.record(fieldsOf(schema, (field) => shaped(field, ids)));
  if (schema.type === "boolean") return fc.boolean();
  if (schema.type === "string") return fc.oneof(text, text, id, fc.nat().map(String));
  const range = { min: schema.minimum ?? -200, max: schema.maximum ?? 200 };
  return fc.oneof(number, schema.type === "integer" ? fc.integer(range) : fc.double({ ...range, noNaN: true }));
}

function fieldsOf(schema: Schema, make: (field: Schema, name: string) => fc.Arbitrary<unknown>) {
  return Object.fromEntries(Object.entries(schema.properties ?? {}).map(([name, field]) => [name, make(field, name)]));
}

/** One part of a request: a sound one with some fields spoiled, or anything of the right shape. */
export function hostile(part: z.ZodType, sound: object | undefined, ids: string[]) {
  const schema = jsonSchema(part, "input") as Schema;
  const spoiled = fieldsOf(schema, (field, name) =>
    fc.oneof(
      { weight: 4, arbitrary: fc.constant((sound as Record<string, unknown> | undefined)?.[name]) },
      { weight: 2, arbitrary: shaped(field, ids) },
      { weight: 1, arbitrary: junk },
    ),
  );
  return fc.oneof(
    { weight: schema.properties ? 4 : 1, arbitrary: fc.record(spoiled) },
    { weight: 1, arbitrary: shaped(schema, ids) },
  );
}
