import { bounds, profileInput, type FieldErrors } from "@meetup/contract";
import { useState } from "react";
import { useAction, type Action } from "@/hooks/useAction";
import { useSubmit } from "@/hooks/useSubmit";
import { openAppSettings } from "@/services/device/links";
import { pickPictures, type LibraryPicture } from "@/services/device/photoLibrary";
import { ask } from "@/services/questions";
import { showToast } from "@/services/toasts";
import { useAccount } from "@/features/account/hooks/useAccount";
import { draftOf, saveProfile, uploadPhoto, type ProfileDraft } from "@/features/profile/services/profile.service";

export type ProfileFormState = {
  draft: ProfileDraft;
  change: (change: Partial<ProfileDraft>) => void;
  errors: FieldErrors;
  addPhotos: Action<void>;
  save: Action<void>;
  unsaved: boolean;
  saved: boolean;
};

async function offerSettings(): Promise<void> {
  const text = "Allow access to your photos in Settings, then add one here.";
  if (await ask({ title: "Photos are not allowed", text, yes: "Open Settings", no: "Not now" }))
    await openAppSettings?.();
}

export function useProfileForm(): ProfileFormState {
  const { profile } = useAccount();
  const [initial] = useState(() => draftOf(profile));
  const [draft, setDraft] = useState(initial);
  const [saved, setSaved] = useState(false);

  // The queue is emptied as it goes, so Retry sends only the pictures that are still missing.
  const upload = useAction(
    async (queue: LibraryPicture[]) => {
      for (let next = queue[0]; next; queue.shift(), next = queue[0]) {
        const id = await uploadPhoto(next);
        setDraft((current) => ({ ...current, photoIds: [...current.photoIds, id] }));
      }
    },
    { shownFields: ["photo"] },
  );

  async function pick(): Promise<void> {
    const room = bounds.photos.max - draft.photoIds.length;
    const picked = await pickPictures(room);
    if (picked === "denied") return offerSettings();
    if (picked.length > room) showToast(`A profile has at most ${bounds.photos.max} photos.`);
    upload.run(picked.slice(0, room));
  }

  const save = useSubmit(draft, saveProfile, {
    shownFields: Object.keys(profileInput.shape),
    onSuccess: () => setSaved(true),
  });

  return {
    draft,
    change: (change) => setDraft((current) => ({ ...current, ...change })),
    errors: { ...save.fields, ...upload.fields },
    addPhotos: {
      ...upload,
      run: () => void pick().catch(() => showToast("That file is not a picture that we can read.")),
    },
    save: { ...save, disabled: save.disabled || upload.busy },
    unsaved: !saved && JSON.stringify(draft) !== JSON.stringify(initial),
    saved,
  };
}
