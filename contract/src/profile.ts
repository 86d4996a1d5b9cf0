import * as z from "zod";
import { bounds } from "./limits";
import { inoffensive } from "./offensive";
import type { RouteTable } from "./route";
import { isTag } from "./tags";
import { allDifferent, byId, id, listOf, typedLine, typedText } from "./values";

export const gender = z.enum(["woman", "man", "nonbinary"], "Choose woman, man or nonbinary, or leave it unset.");
export const showMe = z.enum(["everyone", "women", "men", "nonbinary"], "Choose who you would like to see.");
export type Gender = z.infer<typeof gender>;
export type ShowMe = z.infer<typeof showMe>;

export const photoSize = z.enum(["small", "medium", "large"]);
export type PhotoSize = z.infer<typeof photoSize>;

/** Relative to the server. Fetch it with the bearer header, adding `?size=` for a smaller copy. */
export function photoUrl(photoId: string): string {
  return `/photos/${photoId}`;
}

const AGE_RANGE = `Enter an age from ${bounds.adultAge} to ${bounds.oldestAge}.`;
const ageBound = z.int(AGE_RANGE).min(bounds.adultAge, AGE_RANGE).max(bounds.oldestAge, AGE_RANGE).nullish();
const TAG_COUNT = `Choose ${bounds.tags.min} to ${bounds.tags.max} interests.`;

const profileFields = z.object({
  displayName: inoffensive("Your name", typedLine("Your name", bounds.displayName)),
  bio: inoffensive("Your bio", typedText("Your bio", { max: bounds.bio })),
  photoIds: z
    .array(id, "Add at least one photo.")
    .min(bounds.photos.min, "Add at least one photo.")
    .max(bounds.photos.max, `A profile has at most ${bounds.photos.max} photos.`)
    .refine(allDifferent, "A photo can be used only once."),
  tags: z
    .array(z.string().trim().toLowerCase().refine(isTag, "Choose interests from the list."), TAG_COUNT)
    .min(bounds.tags.min, TAG_COUNT)
    .max(bounds.tags.max, TAG_COUNT)
    .refine(allDifferent, "An interest can be chosen only once."),
  gender: gender.nullish(),
  showMe,
  minAge: ageBound,
  maxAge: ageBound,
  /** Left out, it stays as it was. */
  onlyPeopleIWouldSee: z.boolean().optional(),
});

export const profileInput = profileFields.refine(({ minAge, maxAge }) => !minAge || !maxAge || minAge <= maxAge, {
  path: ["maxAge"],
  error: "The oldest age cannot be below the youngest.",
});

export type ProfileInput = z.input<typeof profileInput>;

export type ProfileChange = Partial<z.output<typeof profileFields>>;

export const ownProfile = z.object({
  displayName: z.string(),
  bio: z.string(),
  photoIds: z.array(z.string()),
  photos: z.array(z.string()),
  tags: z.array(z.string()),
  gender: gender.nullable(),
  showMe,
  minAge: z.int().nullable(),
  maxAge: z.int().nullable(),
  onlyPeopleIWouldSee: z.boolean(),
});

export type OwnProfile = z.infer<typeof ownProfile>;

/** All that one member may learn of another. */
export const person = z.object({
  id,
  displayName: z.string(),
  age: z.int(),
  bio: z.string(),
  photos: z.array(z.string()),
  tags: z.array(z.string()),
  sharedTags: z.array(z.string()),
});

export type Person = z.infer<typeof person>;

export const profileRoutes = {
  listTags: {
    method: "GET",
    path: "/tags",
    summary: "The fixed list of interests",
    access: "account",
    reply: listOf(z.object({ id: z.string(), label: z.string() })),
  },
  uploadPhoto: {
    method: "POST",
    path: "/me/photos",
    summary: "Upload a JPEG or PNG, to be named in the next profile save",
    access: "adult",
    upload: "photo",
    reply: z.object({ id, url: z.string() }),
  },
  readPhoto: {
    method: "GET",
    path: "/photos/:id",
    summary: "A photo, for a member who may see its owner",
    access: "adult",
    params: byId,
    query: z.object({ size: photoSize.default("large") }),
    produces: "image/jpeg",
  },
  saveProfile: {
    method: "PUT",
    path: "/me/profile",
    summary: "Create or replace the profile",
    access: "adult",
    body: profileInput,
    reply: ownProfile,
  },
  changeProfile: {
    method: "PATCH",
    path: "/me/profile",
    summary: "Change only the fields that are given",
    body: profileFields.partial(),
    reply: ownProfile,
  },
} as const satisfies RouteTable;
