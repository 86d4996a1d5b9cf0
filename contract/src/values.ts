import * as z from "zod";

// The web build's content policy forbids the `new Function` that zod would otherwise try.
z.config({ jitless: true });

export const id = z.guid("This is not a valid id.").toLowerCase();
export const byId = z.object({ id });
export const instant = z.iso.datetime();
export const cursor = z.string().max(500).optional();

export function codePoints(value: string): number {
  return [...value].length;
}

// PostgreSQL cannot store NUL, and half a surrogate pair would be stored as another character.
const UNSTORABLE = /[\0\p{Surrogate}]/u;
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

/** Text that a person typed: trimmed, with one kind of line end, and measured in code points. */
export function typedText(what: string, { min = 0, max }: { min?: number; max: number }): z.ZodString {
  const tooShort = min > 1 ? `${what} needs at least ${min} characters.` : `${what} cannot be empty.`;
  return z
    .string(`${what} is missing.`)
    .overwrite((value) => value.replace(/\r\n?/g, "\n").trim())
    .refine((value) => !UNSTORABLE.test(value), `${what} has a character that cannot be saved.`)
    .refine((value) => min === 0 || (VISIBLE.test(value) && codePoints(value) >= min), tooShort)
    .refine((value) => codePoints(value) <= max, `${what} can have at most ${max} characters.`);
}

/** Like `typedText`, for names: any run of white space becomes one space. */
export function typedLine(what: string, length: { min?: number; max: number }): z.ZodString {
  return typedText(what, length).overwrite((value) => value.replace(/\s+/g, " "));
}

/** A client's own name for a write, by which a repeat is known. */
export const clientId = typedLine("The client id", { min: 1, max: 64 });

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export type Paged<Item> = { items: Item[]; nextCursor: string | null };

export function allDifferent(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}
