import { profileInput, routes, type ProfileInput } from "@meetup/contract";
import { checkInput } from "@/services/api/apiError";
import { api } from "@/services/api/client";
import { upload, type UploadWatch } from "@/services/api/upload";
import type { LibraryPicture } from "@/services/device/photoLibrary";
import { pictureToUpload } from "@/services/device/pictureToUpload";
import { queryClient } from "@/services/queryCache";
import { updateAccount } from "@/features/account/services/account.service";
import { discardProfileEdits, type ProfileDraft } from "./profileDraft";

export function inputOf({ minAge, maxAge, ...draft }: ProfileDraft): ProfileInput {
  const age = (typed: string): number | null => (typed.trim() ? Number(typed) : null);
  return { ...draft, minAge: age(minAge), maxAge: age(maxAge) };
}

/** With `editedFields`, only those are sent. A first profile goes whole. */
export async function saveProfile(draft: ProfileDraft, editedFields?: string[]): Promise<void> {
  const body = checkInput(profileInput, inputOf(draft));
  const edited = Object.fromEntries(Object.entries(body).filter(([field]) => editedFields?.includes(field)));
  const saving = editedFields ? api(routes.changeProfile, { body: edited }) : api(routes.saveProfile, { body });
  updateAccount({ profile: await saving });
  discardProfileEdits();
  // Decks, shared tags and counts all follow from the profile.
  void queryClient.invalidateQueries();
}

export async function uploadPhoto(picture: LibraryPicture, watch: UploadWatch): Promise<string> {
  return (await upload(routes.uploadPhoto, await pictureToUpload(picture), watch)).id;
}
