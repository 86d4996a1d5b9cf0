import { sourceEntry, SourceFailure, type SourceEntry } from "../features/importing";
import { CommandFailure } from "./failure";

/** The flags that `preview` and `sources add` share. Each sets the entry's field of that name. */
export type SourceOptions = {
  city: string;
  localTimes?: boolean;
  pageUrl?: string;
  dateOrder?: string;
  charset?: string;
};

const FLAGS: Record<string, string> = {
  id: "--id",
  label: "--label",
  type: "--type",
  cityId: "--city",
  pageUrl: "--page-url",
  dateOrder: "--date-order",
  charset: "--charset",
};

/** A mistake is named by its flag. */
export function entryFromFlags(
  { city, localTimes, pageUrl, dateOrder, charset }: SourceOptions,
  fields: object,
): SourceEntry {
  const { data, error } = sourceEntry.safeParse({ cityId: city, localTimes, pageUrl, dateOrder, charset, ...fields });
  if (data) return data;
  throw new CommandFailure(
    error.issues.map(({ path, message }) => `${FLAGS[String(path[0])] ?? "The address"}: ${message}`).join("\n"),
  );
}

/** A source's failure is the operator's to fix, so it needs no stack. */
export function asCommandFailure(error: unknown): never {
  throw error instanceof SourceFailure ? new CommandFailure(error.message) : error;
}
