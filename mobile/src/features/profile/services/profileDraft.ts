import type { Gender, OwnProfile, ShowMe } from "@meetup/contract";
import { hashKey } from "@tanstack/react-query";
import { remembered } from "@/services/remembered";

/** The profile as the form holds it, with the ages still as typed. */
export type ProfileDraft = {
  displayName: string;
  bio: string;
  photoIds: string[];
  tags: string[];
  gender: Gender | null;
  showMe: ShowMe;
  minAge: string;
  maxAge: string;
  onlyPeopleIWouldSee: boolean;
};

export type ProfileEdits = Partial<ProfileDraft>;

/**
 * Only the fields that the member changed. They lie over the account's current profile, so what another phone saved
 * shows through and is never sent back.
 */
export const useProfileEdits = remembered<{ ownerId?: string; edits: ProfileEdits }>("profileEdits", { edits: {} });

export function draftOf(profile: OwnProfile | null): ProfileDraft {
  const blank = {
    displayName: "",
    bio: "",
    photoIds: [],
    tags: [],
    gender: null,
    showMe: "everyone",
    onlyPeopleIWouldSee: false,
  } satisfies ProfileEdits;
  return { ...blank, ...profile, minAge: String(profile?.minAge ?? ""), maxAge: String(profile?.maxAge ?? "") };
}

/** A field that is changed back to what is saved is no longer an edit. */
export function editProfile(ownerId: string, saved: ProfileDraft, change: (draft: ProfileDraft) => ProfileEdits): void {
  const stored = useProfileEdits.getState();
  const earlier = stored.ownerId === ownerId ? stored.edits : {};
  const differing = Object.entries({ ...earlier, ...change({ ...saved, ...earlier }) }).filter(
    ([field, value]) => hashKey([value]) !== hashKey([saved[field as keyof ProfileDraft]]),
  );
  useProfileEdits.setState({ ownerId, edits: Object.fromEntries(differing) });
}

export function discardProfileEdits(): void {
  useProfileEdits.setState({ edits: {} });
}
