import type { City } from "@meetup/contract";
import { useState } from "react";
import type { Action } from "@/hooks/useAction";
import { useSubmit } from "@/hooks/useSubmit";
import { pickPictures } from "@/services/device/photoLibrary";
import { showToast } from "@/services/toasts";
import { useCitySearch } from "@/features/location/hooks/useCitySearch";
import { FORM_FIELDS, type EventValues, type FormField } from "@/features/desk/services/eventForm";

export type EventForm<Result = unknown> = {
  values: EventValues;
  /** The fields that were changed and are not yet saved. */
  edited: FormField[];
  set: <Field extends FormField>(field: Field, value: EventValues[Field]) => void;
  reset: (field: FormField) => void;
  citySearch: { typed: string; onType: (text: string) => void; found: City[] | undefined };
  pickPoster: () => void;
  save: Action<void>;
  saved: Result | undefined;
};

/** Only the edits are kept, so the other fields follow what is stored. */
export function useEventForm<Result>(
  stored: EventValues,
  send: (values: EventValues, edited: FormField[]) => Promise<Result>,
): EventForm<Result> {
  const [edits, setEdits] = useState<Partial<EventValues>>({});
  const [typed, onType] = useState("");
  const [saved, setSaved] = useState<Result>();
  const cities = useCitySearch(typed);
  const values = { ...stored, ...edits };
  const edited = FORM_FIELDS.filter((field) => JSON.stringify(values[field]) !== JSON.stringify(stored[field]));
  const set: EventForm["set"] = (field, value) => setEdits((others) => ({ ...others, [field]: value }));

  const save = useSubmit(values, (sent) => send(sent, edited), {
    shownFields: FORM_FIELDS,
    onSuccess: setSaved,
  });

  async function pickPoster(): Promise<void> {
    const picked = await pickPictures(1);
    if (picked === "denied") showToast("Allow access to your photos in the phone's settings.");
    else if (picked[0]) set("posterId", picked[0]);
  }

  return {
    ...{ values, edited, set, save, saved },
    reset: (field) => setEdits(({ [field]: _, ...others }) => others),
    citySearch: { typed, onType, found: typed.trim() ? cities.data : undefined },
    pickPoster: () => void pickPoster().catch(() => showToast("That file is not a picture that we can read.")),
  };
}
