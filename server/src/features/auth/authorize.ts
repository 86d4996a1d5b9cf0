import type { Access } from "@meetup/contract";
import { sql } from "../../infrastructure/database";
import type { Viewer } from "../../infrastructure/http/endpoint";
import { Refusal } from "../../infrastructure/refusal";
import { tokenHash } from "../../infrastructure/secrets";
import type { Services } from "../../infrastructure/services";
import { locationJson, withCity, type StoredLocation } from "../location";
import { refusalFor } from "../members";
import { signedOut } from "./sessions";

type Caller = Omit<Viewer, "location"> & {
  location: StoredLocation | null;
  status: string;
  current: boolean;
  adult: boolean;
  hasProfile: boolean;
};

/** Asks the database on every call, so a suspension or deletion holds at once on every server. */
export async function authorize(
  { db, clock }: Services,
  authorization: string | undefined,
  access: Exclude<Access, "public">,
): Promise<Viewer> {
  const token = /^Bearer +(\S+)$/i.exec(authorization ?? "")?.[1];
  if (!token) throw signedOut();
  const caller = await db.maybe<Caller>(sql`
    SELECT u.id, u.role, u.status, s.id AS "sessionId", s.token_expires_at > ${clock()} AS current,
           u.birth_date IS NOT NULL AS adult, EXISTS (SELECT FROM profiles p WHERE p.user_id = u.id) AS "hasProfile",
           ${locationJson(sql`u.id`)} AS location
    FROM sessions s JOIN users u ON u.id = s.user_id
    WHERE s.token_hash = ${tokenHash(token)}`);

  if (caller?.status === "suspended") throw refusalFor("suspended");
  if (caller?.status !== "active" || !caller.current) throw signedOut();
  if (access !== "account" && !caller.adult) throw new Refusal("onboarding_required", "Confirm your age first.");
  if ((access === "member" || access === "moderator") && !caller.hasProfile) {
    throw new Refusal("onboarding_required", "Finish your profile first.");
  }
  if (access === "moderator" && caller.role !== "moderator")
    throw new Refusal("forbidden", "This is for moderators only.");
  const { id, role, sessionId, location } = caller;
  return { id, role, sessionId, location: location && withCity(location) };
}
