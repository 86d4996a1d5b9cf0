import type { DeskEvent } from "@meetup/contract";
import { useEffect, type ReactElement } from "react";
import { NotLoaded } from "@/components/feedback/Loaded";
import { Notice } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import type { MemberProps } from "@/navigation/types";
import { EventFields } from "@/features/desk/components/EventFields";
import { SaveFooter } from "@/features/desk/components/SaveFooter";
import { SourcesSay } from "@/features/desk/components/SourcesSay";
import { useCorrections } from "@/features/desk/hooks/useCorrections";
import { useDeskEvent } from "@/features/desk/hooks/useDesk";
import { FORM_FIELDS } from "@/features/desk/services/eventForm";

const TITLE = "Correct details";

type Props = MemberProps<"CorrectEvent">;

export function CorrectEventScreen({ route, navigation }: Props): ReactElement {
  const query = useDeskEvent(route.params.eventId);
  if (query.data) return <CorrectionForm event={query.data} navigation={navigation} />;
  return (
    <Page title={TITLE}>
      <NotLoaded query={query} />
    </Page>
  );
}

function CorrectionForm({ event, navigation }: { event: DeskEvent } & Pick<Props, "navigation">): ReactElement {
  const { form, drop } = useCorrections(event);
  const { values, edited, saved } = form;
  useLeaveGuard(!saved && edited.length > 0);
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  const sources = [...new Set(event.listings.map(({ label }) => label))].join(", ");
  return (
    <Page title={TITLE} footer={<SaveFooter label="Save corrections" form={form} />}>
      <Notice
        text={`From ${sources}. Where a source says otherwise, it shows below the field. Your word outlives imports.`}
      />
      <EventFields
        form={form}
        fields={FORM_FIELDS}
        imageUrl={event.imageUrl}
        below={(field) => (
          <SourcesSay
            event={event}
            field={field}
            typed={values}
            disabled={drop.disabled}
            onDrop={() => drop.run(field)}
          />
        )}
      />
    </Page>
  );
}
