import type { Gender, ShowMe } from "@meetup/contract";
import { tagMask } from "../src/features/profile";
import { sql } from "../src/infrastructure/database";
import { randomToken, tokenHash } from "../src/infrastructure/secrets";
import { DAY, shifted } from "../src/infrastructure/time";
import { apiClient } from "./client";
import type { TestServer } from "./testServer";

export type Traits = { id?: string; tags?: string[]; gender?: Gender; showMe?: ShowMe; birthDate?: string };

/** Signed-in members by the thousand, written straight to the tables, all going to `eventId` if given. Their photos have no files. */
export async function addCrowd({ db, url, services }: TestServer, eventId: string | null, crowd: number | Traits[]) {
  const now = services.clock();
  const members = (typeof crowd === "number" ? Array.from({ length: crowd }, (): Traits => ({})) : crowd).map(
    (traits) => ({
      id: crypto.randomUUID() as string,
      tags: ["jazz", "film", "coffee"],
      showMe: "everyone" as ShowMe,
      birthDate: "1995-05-05",
      ...traits,
      sessionToken: randomToken(),
    }),
  );
  const rows = members.map((member) => ({
    ...member,
    mask: String(tagMask(member.tags)),
    hash: tokenHash(member.sessionToken),
  }));
  await db.transaction(async (tx) => {
    await tx.run(sql`
      WITH crowd AS (
        SELECT * FROM json_to_recordset(${JSON.stringify(rows)})
          AS (id uuid, tags text[], mask bigint, gender text, "showMe" text, "birthDate" date, hash text)),
      accounts AS (
        INSERT INTO users (id, auth_id, email, birth_date, created_at)
        SELECT id, id, id || '@example.org', "birthDate", ${now} FROM crowd),
      toggles AS (INSERT INTO notification_prefs (user_id) SELECT id FROM crowd),
      signed_in AS (
        INSERT INTO sessions (user_id, token_hash, token_expires_at, refresh_hash, refresh_expires_at)
        SELECT id, hash, ${shifted(now, DAY)}, id, ${shifted(now, DAY)} FROM crowd)
      INSERT INTO profiles (user_id, display_name, bio, photo_ids, tags, tag_mask, gender, show_me, updated_at)
      SELECT id, 'Sample', 'Here for the late set. Always first on the dance floor, and the last to find the cloakroom.',
             ARRAY[gen_random_uuid(), gen_random_uuid(), gen_random_uuid()], tags, mask, gender, "showMe", ${now}
      FROM crowd`);
    if (!eventId) return;
    await tx.run(sql`
      INSERT INTO event_interests (user_id, event_id, kind, created_at)
      SELECT unnest(${members.map(({ id }) => id)}::uuid[]), ${eventId}, 'going', ${now}`);
  });
  return members.map((member) => ({ ...member, ...apiClient(url, member.sessionToken) }));
}

export type CrowdMember = Awaited<ReturnType<typeof addCrowd>>[number];

/** Ids that are the same in every run, as are then the shuffles that they seed. */
export function numberedId(number: number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`;
}
