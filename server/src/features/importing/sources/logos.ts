import type { RawRecord } from "./eventSource";

const NAMED_AS_LOGO = /(?:^|[\W_])(?:logos?|favicon|site-?icon|placeholder|default|fallback)(?:[\W_\d]|$)/i;

export function isNamedAsLogo(imageUrl: string): boolean {
  return NAMED_AS_LOGO.test(imageUrl.replace(/[?#].*/s, "").replace(/^.*\//s, ""));
}

/** For each picture, the titles that it stands with. The dates of one show rightly share theirs. */
export function titlesByPicture(pictured: { title: string; imageUrl?: string }[]): Map<string, Set<string>> {
  const titles = new Map<string, Set<string>>();
  for (const { title, imageUrl } of pictured) {
    if (imageUrl) titles.set(imageUrl, (titles.get(imageUrl) ?? new Set<string>()).add(title));
  }
  return titles;
}

/** Drops a picture that a site gives to most of its shows: category art says more than its logo. */
export function withoutLogo(records: RawRecord[]): RawRecord[] {
  const shows = new Set(records.map(({ title }) => title)).size;
  const titles = titlesByPicture(records);
  return records.map((record) => {
    const sharedBy = titles.get(record.imageUrl ?? "")?.size ?? 0;
    return sharedBy >= 3 && sharedBy > shows / 2 ? { ...record, imageUrl: undefined } : record;
  });
}
