import { routes } from "@meetup/contract";
import { sql, type Database, type Sql } from "../server/src/infrastructure/database";
import { announce, violation } from "./findings";
import type { Ledger } from "./load";
import type { Phone } from "./phone";
import { attempt } from "./requests";
import type { Site } from "./site";
import type { Town } from "./town";

function compare(what: string, promised: Iterable<string>, found: string[]) {
  const balance = new Map<string, number>();
  for (const key of promised) balance.set(key, (balance.get(key) ?? 0) + 1);
  for (const key of found) balance.set(key, (balance.get(key) ?? 0) - 1);
  const lost = [...balance.values()].filter((left) => left > 0).length;
  const extra = [...balance.values()].filter((left) => left < 0).length;
  if (lost + extra > 0) violation(`${what}: ${lost} lost, ${extra} doubled or never asked for`);
  else if (found.length === 0) violation(`${what}: the run made none`);
  else announce(`${what}: ${found.length}, none lost or doubled`);
}

async function keysOf(db: Database, query: Sql) {
  return (await db.many<{ key: string }>(query)).map(({ key }) => key);
}

/** Holds what was acknowledged against what is stored, and against what each phone shows. */
export async function audit(site: Site, db: Database, town: Town, phones: Phone[], ledger: Ledger) {
  const keys = (query: Sql) => keysOf(db, query);

  compare(
    "messages",
    phones.flatMap(({ acknowledged }) => [...acknowledged.values()].map(({ id, text }) => `${id}:${text}`)),
    await keys(sql`SELECT id || ':' || text AS key FROM messages`),
  );
  compare(
    "messages on both phones, in the server's order",
    await keys(sql`
      SELECT concat_ws(':', user_id, position, id) AS key FROM messages JOIN conversation_members USING (conversation_id)
      WHERE conversation_id = ANY (${phones.map(({ chatId }) => chatId)})`),
    phones.flatMap((phone) => phone.chat().map(({ position, id }) => `${phone.id}:${position}:${id}`)),
  );

  const likeKey = sql`from_user_id || ':' || to_user_id`;
  const afterSettling = sql`created_at > ${town.settledAt}`;
  compare("likes", ledger.likes, await keys(sql`SELECT ${likeKey} AS key FROM swipes WHERE ${afterSettling}`));
  const mutual = [...ledger.likes].filter((key) => ledger.likes.has(key.split(":").reverse().join(":")));
  compare(
    "mutual likes with one match and one chat",
    mutual.filter((key) => key === key.split(":").sort().join(":")),
    await keys(sql`
      SELECT user_a || ':' || user_b AS key FROM matches m JOIN conversations c ON c.match_id = m.id
      WHERE m.${afterSettling}`),
  );
  compare("announced matches", ledger.matchIds, await keys(sql`SELECT id AS key FROM matches WHERE ${afterSettling}`));

  compare(
    "marks",
    ledger.marks,
    await keys(sql`SELECT user_id || ':' || event_id AS key FROM event_interests WHERE event_id <> ${town.partyId}`),
  );
  compare(
    "marks in the interested counts",
    [...ledger.marks].map((key) => key.split(":")[1]!),
    await keys(sql`SELECT id AS key FROM events, generate_series(1, interested_count) WHERE id <> ${town.partyId}`),
  );

  const [photos, accounts]: [string[], string[]] = [[], []];
  for (const { id, token } of ledger.photos) {
    if (await attempt(site, token, routes.readPhoto, { params: { id } })) photos.push(id);
  }
  for (const token of ledger.newcomerTokens) if (await attempt(site, token, routes.readAccount)) accounts.push(token);
  compare(
    "photos",
    ledger.photos.map(({ id }) => id),
    photos,
  );
  compare("new accounts", ledger.newcomerTokens, accounts);
}

/** The imports and mails that the outages delayed. */
export async function auditOutages(site: Site, db: Database, town: Town) {
  compare(
    "imported events",
    [...site.steady.titles, ...site.stalled.titles],
    await keysOf(db, sql`SELECT title AS key FROM events WHERE source_ids <> '{}'`),
  );
  compare(
    "mails to absent members",
    town.absent.map(({ email }) => email),
    town.absent.flatMap(({ email }) => unreadMails(site, email).map(() => email)),
  );
}

export function unreadMails(site: Site, email: string) {
  return site.subjectsTo(email).filter((subject) => subject.includes("unread"));
}
