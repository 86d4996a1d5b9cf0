import type { Interest } from "@meetup/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { NotLoaded } from "@/components/feedback/Loaded";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { IconButton } from "@/components/ui/IconButton";
import { MeetInPublic } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { useAction } from "@/hooks/useAction";
import type { MemberProps } from "@/navigation/types";
import { failedWith } from "@/services/api/apiError";
import { shareLink } from "@/services/device/shareLink";
import { ChangeBanner } from "@/features/events/components/ChangeBanner";
import { EventArt } from "@/features/events/components/EventArt";
import { EventFacts, SourceNotice } from "@/features/events/components/EventFacts";
import { HideSwitch } from "@/features/events/components/HideSwitch";
import { InterestBar } from "@/features/events/components/InterestBar";
import { useEvent } from "@/features/events/hooks/useEvents";
import { refetchEvents, saveInterest, type KnownEvent } from "@/features/events/services/events.service";
import { shortStart } from "@/features/events/services/eventTimes";

export function EventScreen({ navigation, route: { params } }: MemberProps<"Event">): ReactElement {
  const query = useEvent(params.eventId);
  if (query.data) return <EventPage event={query.data} />;
  return (
    <Page title="Event">
      {query.gone ? (
        <Blank icon="calendar-outline" title="This event is no longer available" text="It may have been taken down.">
          <Button label="See other events" onPress={() => navigation.popTo("Home", { screen: "EventsTab" })} />
        </Blank>
      ) : (
        <NotLoaded query={query} />
      )}
    </Page>
  );
}

function EventPage({ event }: { event: KnownEvent }): ReactElement {
  const navigation = useNavigation();
  const { id, title, description, interest, shareUrl } = event;
  const mark = useAction((wanted: Interest | null) => saveInterest(id, wanted), {
    onError: (error) => failedWith(error, "event_cancelled", "event_past", "not_found") && refetchEvents(),
  });
  const share = (): unknown => shareUrl && shareLink(`${title}, ${shortStart(event)}`, shareUrl);

  return (
    <Page
      title="Event"
      actions={<IconButton icon="share-outline" label="Share" tone="primary" disabled={!shareUrl} onPress={share} />}
      footer={<InterestBar event={event} mark={mark} />}
    >
      <ChangeBanner event={event} />
      <EventArt wide event={event} />
      <Copy role="heading" aria-level={2} variant="title">
        {title}
      </Copy>
      <EventFacts event={event} />
      {interest && event.status === "scheduled" && (
        <Section>
          <HideSwitch
            value={interest.hidden}
            disabled={mark.disabled}
            onChange={(hidden) => mark.run({ ...interest, hidden })}
          />
          {interest.kind === "going" && (
            <Row
              label="Create group chat"
              disabled={mark.disabled}
              onPress={() => navigation.navigate("NewGroup", { eventId: id })}
            />
          )}
        </Section>
      )}
      {description ? <Copy selectable>{description}</Copy> : null}
      <SourceNotice event={event} />
      <MeetInPublic />
    </Page>
  );
}
