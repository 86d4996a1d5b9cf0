import type { DeskVenue, VenuePosition } from "@meetup/contract";
import { useState } from "react";
import { useAction, type Action } from "@/hooks/useAction";
import { useSubmit } from "@/hooks/useSubmit";
import { showToast } from "@/services/toasts";
import { checkCoordinates } from "@/features/desk/services/coordinates";
import { placeVenue } from "@/features/desk/services/desk.service";

type Placing = {
  pasted: string;
  setPasted: (text: string) => void;
  town: string;
  setTown: (text: string) => void;
  savePasted: Action<void>;
  /** Null leaves the place to the sources again. */
  choose: Action<VenuePosition | null>;
};

export function usePlacing({ id, lat, lng, placedByStaff }: DeskVenue): Placing {
  const [pasted, setPasted] = useState("");
  const [town, setTown] = useState("");
  const place = (position: VenuePosition | null): Promise<unknown> =>
    placeVenue(id, { position, seen: placedByStaff ? { lat, lng } : null });

  function onSuccess(): void {
    setPasted("");
    setTown("");
    showToast("Saved. All its events follow.");
  }

  const savePasted = useSubmit(
    { position: pasted },
    async ({ position }) => place(await checkCoordinates("position", position, { lat, lng })),
    { shownFields: ["position"], ready: pasted.trim() !== "", onSuccess },
  );
  return { pasted, setPasted, town, setTown, savePasted, choose: useAction(place, { onSuccess }) };
}
