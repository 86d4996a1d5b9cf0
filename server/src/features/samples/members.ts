import { profileInput } from "@meetup/contract";
import { sql } from "../../infrastructure/database";
import type { Services } from "../../infrastructure/services";
import { admit, confirmAge } from "../account";
import { setRole } from "../members";
import { saveProfile, storePhoto } from "../profile";
import { drawPortrait } from "./portraits";
import { readSampleData, type SampleMember } from "./sampleData";

export const DEMO_MODERATOR = "moderator@example.org";
export const SAMPLE_ADDRESSES = "sample-%@example.org";

async function addMember(services: Services, place: number, { born, ...profile }: SampleMember): Promise<void> {
  const { db, keyedHash, clock } = services;
  const letter = String.fromCharCode(65 + place);
  const email = SAMPLE_ADDRESSES.replace("%", letter.toLowerCase());
  if (await db.maybe(sql`SELECT FROM users JOIN profiles ON user_id = id WHERE email = ${email}`)) return;

  const id = await db.transaction((tx) => admit(tx, keyedHash, email, clock()));
  await confirmAge(services, id, `${born}-06-15`);
  const photoIds = await Promise.all(
    [0, 1].map(async (take) => storePhoto(services, id, await drawPortrait(place, take))),
  );
  await saveProfile(
    services,
    id,
    profileInput.parse({ ...profile, displayName: `Sample ${letter}`, photoIds, showMe: "everyone" }),
  );
}

/** Adds those that are missing, through the code that signs up anyone else. */
export async function addSampleMembers(services: Services): Promise<void> {
  const { db, keyedHash, clock } = services;
  const { members } = await readSampleData();
  await Promise.all(members.map((member, place) => addMember(services, place, member)));
  if (await setRole(db, DEMO_MODERATOR, "moderator")) return;
  await db.transaction((tx) => admit(tx, keyedHash, DEMO_MODERATOR, clock()));
  await setRole(db, DEMO_MODERATOR, "moderator");
}
