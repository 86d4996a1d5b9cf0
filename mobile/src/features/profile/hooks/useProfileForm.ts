import { fieldErrors, profileInput, type FieldErrors } from "@meetup/contract";
import { useState } from "react";
import type { Action } from "@/hooks/useAction";
import { useSubmit } from "@/hooks/useSubmit";
import { useAccount } from "@/features/account/hooks/useAccount";
import { inputOf, saveProfile } from "@/features/profile/services/profile.service";
import {
  draftOf,
  editProfile,
  useProfileEdits,
  type ProfileDraft,
  type ProfileEdits,
} from "@/features/profile/services/profileDraft";
import { usePhotoUploads, type PhotoUploads } from "./usePhotoUploads";

export type ProfileFormState = {
  draft: ProfileDraft;
  change: (change: ProfileEdits) => void;
  errors: FieldErrors;
  uploads: PhotoUploads;
  save: Action<void>;
  unsaved: boolean;
  saved: boolean;
};

const NO_EDITS: ProfileEdits = {};

export function useProfileForm(): ProfileFormState {
  const { id, profile } = useAccount();
  const edits = useProfileEdits((stored) => (stored.ownerId === id ? stored.edits : NO_EDITS));
  const [saved, setSaved] = useState(false);
  const base = draftOf(profile);
  const draft = { ...base, ...edits };
  const editedFields = Object.keys(edits);

  const uploads = usePhotoUploads(draft.photoIds.length, (photoId) =>
    editProfile(id, base, ({ photoIds }) => ({ photoIds: [...photoIds, photoId] })),
  );
  const save = useSubmit(draft, (values) => saveProfile(values, profile ? editedFields : undefined), {
    shownFields: Object.keys(profileInput.shape),
    ready: !uploads.busy,
    onSuccess: () => setSaved(true),
  });

  // The oldest age's error can also be mended in the other field.
  const { maxAge, ...otherErrors } = save.fields;
  const mistakes = maxAge && profileInput.safeParse(inputOf(draft)).error;
  return {
    draft,
    change: (change) => editProfile(id, base, () => change),
    errors: mistakes && fieldErrors(mistakes).maxAge ? save.fields : otherErrors,
    uploads,
    save,
    unsaved: !saved && (editedFields.length > 0 || uploads.waiting.length > 0),
    saved,
  };
}
