import { bounds } from "@meetup/contract";
import { useEffect, useRef, useState } from "react";
import { createStore, useStore } from "zustand";
import { useAction } from "@/hooks/useAction";
import { failedWith } from "@/services/api/apiError";
import { openAppSettings } from "@/services/device/links";
import { pickPictures, type LibraryPicture } from "@/services/device/photoLibrary";
import { ask } from "@/services/questions";
import { showToast } from "@/services/toasts";
import { uploadPhoto } from "@/features/profile/services/profile.service";

export type PhotoUploads = {
  /** Picked and not yet on the server. While `busy`, the first is on its way. */
  waiting: LibraryPicture[];
  /** How much of the first has gone, from 0 to 1. */
  progress: number;
  busy: boolean;
  disabled: boolean;
  /** Why some of the last pictures were left out. */
  error?: string;
  pick: () => void;
  resume: () => void;
  remove: (picture: LibraryPicture) => void;
};

async function offerSettings(): Promise<void> {
  const text = "Allow access to your photos in Settings, then add one here.";
  if (await ask({ title: "Photos are not allowed", text, yes: "Open Settings", no: "Not now" }))
    await openAppSettings?.();
}

function describeRefusals(reasons: string[]): string | undefined {
  const count = reasons.length === 1 ? "One file was" : `${reasons.length} files were`;
  return reasons[0] && `${count} left out. ${reasons[0]}`;
}

/** Uploads picked pictures one after another. One that is refused is named and passed over; the others go on. */
export function usePhotoUploads(photoCount: number, onUploaded: (photoId: string) => void): PhotoUploads {
  const [store] = useState(() =>
    createStore(() => ({ waiting: [] as LibraryPicture[], progress: 0, refusals: [] as string[] })),
  );
  const { waiting, progress, refusals } = useStore(store);
  const current = useRef<{ picture: LibraryPicture; request: AbortController }>(undefined);

  function remove(picture: LibraryPicture): void {
    store.setState(({ waiting }) => ({ waiting: waiting.filter((other) => other !== picture) }));
    if (current.current?.picture === picture) current.current.request.abort();
  }

  useEffect(
    () => () => {
      store.setState({ waiting: [] });
      current.current?.request.abort();
    },
    [store],
  );

  const upload = useAction(async () => {
    for (let [picture] = store.getState().waiting; picture; [picture] = store.getState().waiting) {
      const request = new AbortController();
      current.current = { picture, request };
      store.setState({ progress: 0 });
      try {
        const onProgress = (share: number): void => store.setState({ progress: share });
        onUploaded(await uploadPhoto(picture, { onProgress, signal: request.signal }));
      } catch (error) {
        if (failedWith(error, "unsupported_type", "too_large", "invalid_input"))
          store.setState(({ refusals }) => ({ refusals: [...refusals, error.message] }));
        else if (!request.signal.aborted) throw error;
      }
      remove(picture);
    }
  });

  async function pick(): Promise<void> {
    const room = bounds.photos.max - photoCount - waiting.length;
    const picked = await pickPictures(room);
    if (picked === "denied") return offerSettings();
    if (picked.length > room) showToast(`A profile has at most ${bounds.photos.max} photos.`);
    store.setState(({ waiting }) => ({ waiting: [...waiting, ...picked.slice(0, room)], refusals: [] }));
    upload.run();
  }

  return {
    waiting,
    progress,
    busy: upload.busy,
    disabled: upload.disabled,
    error: describeRefusals(refusals),
    pick: () => void pick().catch(() => showToast("That file is not a picture that we can read.")),
    resume: () => upload.run(),
    remove,
  };
}
