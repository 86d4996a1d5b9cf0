import { profileInput, type ProfileInput } from "@meetup/contract";
import sharp from "sharp";
import { admit, confirmAge } from "../src/features/account";
import { openSession } from "../src/features/auth";
import { saveProfile, storePhoto } from "../src/features/profile";
import type { Services } from "../src/infrastructure/services";
import { apiClient } from "./client";

export function plainPicture({ width = 60, height = 80, background = "#93c5fd" } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function photoForm(bytes: Buffer, name = "photo.jpg") {
  const form = new FormData();
  form.set("photo", new Blob([new Uint8Array(bytes)]), name);
  return form;
}

export type MemberOptions = Partial<ProfileInput> & { email?: string; birthDate?: string };

/** A signed-in account that has done no onboarding. */
export async function addAccount(services: Services, url: string, email = `${crypto.randomUUID()}@example.org`) {
  const id = await services.db.transaction((tx) => admit(tx, services.keyedHash, email, services.clock()));
  const tokens = await openSession(services.db, id, services.clock());
  return { id, email, ...tokens, ...apiClient(url, tokens.sessionToken) };
}

/** A signed-in adult with a photo and a profile, made through the product's own code. */
export async function addMember(
  services: Services,
  url: string,
  { email, birthDate = "1995-05-05", ...given }: MemberOptions = {},
) {
  const account = await addAccount(services, url, email);
  await confirmAge(services, account.id, birthDate);
  const photoIds = [await storePhoto(services, account.id, await plainPicture().jpeg().toBuffer())];
  const defaults = { displayName: "Sample", bio: "", photoIds, tags: ["jazz", "film", "coffee"], showMe: "everyone" };
  const profile = await saveProfile(services, account.id, profileInput.parse({ ...defaults, ...given }));
  return { ...account, profile };
}

export type TestMember = Awaited<ReturnType<typeof addMember>>;
