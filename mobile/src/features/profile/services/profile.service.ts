import { routes, type Gender, type OwnProfile, type ShowMe } from "@meetup/contract";
import { api, sendSignedIn } from "@/services/api/client";
import { jpegPart } from "@/services/device/formFile";
import { asSmallJpeg, type LibraryPicture } from "@/services/device/photoLibrary";
import { queryClient } from "@/services/queryCache";
import { updateAccount } from "@/features/account/services/account.service";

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

export function draftOf(profile: OwnProfile | null): ProfileDraft {
  const blank = {
    displayName: "",
    bio: "",
    photoIds: [],
    tags: [],
    gender: null,
    showMe: "everyone",
    onlyPeopleIWouldSee: false,
  } satisfies Partial<ProfileDraft>;
  return { ...blank, ...profile, minAge: String(profile?.minAge ?? ""), maxAge: String(profile?.maxAge ?? "") };
}

export async function saveProfile({ minAge, maxAge, ...draft }: ProfileDraft): Promise<void> {
  const age = (typed: string): number | null => (typed.trim() ? Number(typed) : null);
  updateAccount({
    profile: await api(routes.saveProfile, { body: { ...draft, minAge: age(minAge), maxAge: age(maxAge) } }),
  });
  // Decks, shared tags and counts all follow from the profile.
  void queryClient.invalidateQueries();
}

export async function uploadPhoto(picture: LibraryPicture): Promise<string> {
  const { method, path, upload } = routes.uploadPhoto;
  const data = new FormData();
  data.append(upload, await jpegPart(await asSmallJpeg(picture)));
  // Without the header, axios on Android labels the form as URL-encoded.
  const headers = { "Content-Type": "multipart/form-data" };
  return (await sendSignedIn<{ id: string }>({ method, url: path, data, headers })).id;
}
