import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import type { EventForm } from "@/features/desk/hooks/useEventForm";
import { FIELD_NAMES, FORM_FIELDS } from "@/features/desk/services/eventForm";

/** It names the fields that were refused, since they may be a screen or two away. */
export function SaveFooter({ label, form: { save, edited } }: { label: string; form: EventForm }): ReactElement {
  const refused = FORM_FIELDS.filter((field) => field in save.fields).map((field) => FIELD_NAMES[field]);
  return (
    <>
      {refused.length > 0 && (
        <Copy variant="label" tone="danger" centered>
          {`Not saved. Check the ${refused.join(", ")}.`}
        </Copy>
      )}
      <Button
        label={label}
        busy={save.busy}
        disabled={save.disabled || edited.length === 0}
        onPress={() => save.run()}
      />
    </>
  );
}
