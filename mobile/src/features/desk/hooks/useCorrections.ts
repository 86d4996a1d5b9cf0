import type { DeskEvent } from "@meetup/contract";
import { useRef } from "react";
import { useAction, type Action } from "@/hooks/useAction";
import { failedWith } from "@/services/api/apiError";
import { correctEvent } from "@/features/desk/services/desk.service";
import { valuesOf, type FormField } from "@/features/desk/services/eventForm";
import { bodyOf } from "@/features/desk/services/eventRequest";
import { useEventForm, type EventForm } from "./useEventForm";

export function useCorrections(event: DeskEvent): { form: EventForm; drop: Action<FormField> } {
  // What stood in each field when the moderator began to change it. The event itself is read again all the time.
  const began = useRef<Partial<Record<FormField, DeskEvent["corrected"]>>>({});

  const form = useEventForm(valuesOf(event), async (values, edited) => {
    // The times on the form are the venue's clocks', which a new zone must not shift.
    const times: FormField[] = edited.includes("timeZone") ? ["startsAt", "endsAt"] : [];
    const fields = [...new Set([...edited, ...times])];
    const seenOf = (field: FormField): number | undefined => (began.current[field] ?? event.corrected)[field];
    const seen = Object.fromEntries(
      fields.flatMap((field) => (seenOf(field) ? [[field, seenOf(field)]] : [])),
    ) as DeskEvent["corrected"];
    try {
      return await correctEvent(event.id, {
        ...(await bodyOf(values, fields, event)),
        seen: { ...seen, ...(seen.lat && { lng: seen.lat }) },
      });
    } catch (error) {
      // The form now shows what the other moderator saved, so saving again replaces it knowingly.
      if (failedWith(error, "conflict")) began.current = {};
      throw error;
    }
  });

  const drop = useAction((field: FormField) => correctEvent(event.id, { [field]: null, seen: event.corrected }), {
    onSuccess: (_, field) => {
      began.current[field] = undefined;
      form.reset(field);
    },
  });

  const note = (field: FormField): void => void (began.current[field] ??= event.corrected);
  const set: EventForm["set"] = (field, value) => {
    note(field);
    form.set(field, value);
  };
  const pickPoster = (): void => {
    note("posterId");
    form.pickPoster();
  };
  return { form: { ...form, set, pickPoster }, drop };
}
