import { newEvent } from "@meetup/contract";
import { useEffect, useState, type ReactElement } from "react";
import { Page } from "@/components/ui/Page";
import { Section } from "@/components/ui/Section";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import type { MemberProps } from "@/navigation/types";
import { checkInput } from "@/services/api/apiError";
import { useAccount } from "@/features/account/hooks/useAccount";
import { EventFields } from "@/features/desk/components/EventFields";
import { FeatureSwitch } from "@/features/desk/components/FeatureSwitch";
import { SaveFooter } from "@/features/desk/components/SaveFooter";
import { useEventForm } from "@/features/desk/hooks/useEventForm";
import { addEvent } from "@/features/desk/services/desk.service";
import { BLANK, FORM_FIELDS } from "@/features/desk/services/eventForm";
import { bodyOf } from "@/features/desk/services/eventRequest";

const FIELDS = FORM_FIELDS.filter((field) => field !== "status" && field !== "timeZone");

export function AddEventScreen({ navigation }: MemberProps<"AddEvent">): ReactElement {
  const { location } = useAccount();
  const [featured, setFeatured] = useState(false);
  const form = useEventForm({ ...BLANK, cityId: location?.city ?? BLANK.cityId }, async (values) =>
    addEvent(checkInput(newEvent, { ...(await bodyOf(values, FIELDS)), featured })),
  );
  const { edited, saved } = form;
  useLeaveGuard(!saved && edited.length > 0);
  useEffect(() => {
    if (saved) navigation.replace("Event", { eventId: saved.id });
  }, [saved, navigation]);

  return (
    <Page title="Add an event" footer={<SaveFooter label="Add event" form={form} />}>
      <EventFields form={form} fields={FIELDS} />
      <Section>
        <FeatureSwitch value={featured} onChange={setFeatured} />
      </Section>
    </Page>
  );
}
