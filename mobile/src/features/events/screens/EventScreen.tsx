import { useState, type ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { NotLoaded } from "@/components/feedback/Loaded";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { IconButton } from "@/components/ui/IconButton";
import { MeetInPublic } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { useOnline } from "@/hooks/useOnline";
import type { MemberProps } from "@/navigation/types";
import { useAccount } from "@/features/account/hooks/useAccount";
import { ChangeBanner } from "@/features/events/components/ChangeBanner";
import { DatesSheet } from "@/features/events/components/DatesSheet";
import { Description } from "@/features/events/components/Description";
import { EventArt } from "@/features/events/components/EventArt";
import { EventFacts, SourceNotice } from "@/features/events/components/EventFacts";
import { FirstMarkSheet } from "@/features/events/components/FirstMarkSheet";
import { HideSwitch } from "@/features/events/components/HideSwitch";
import { InterestBar } from "@/features/events/components/InterestBar";
import { useEvent, useOtherDates } from "@/features/events/hooks/useEvents";
import { useMarking } from "@/features/events/hooks/useMarking";
import { useNow } from "@/features/events/hooks/useNow";
import type { KnownEvent } from "@/features/events/services/events.service";
import { addToCalendar, isWebLink, openInMaps, openWebPage } from "@/features/events/services/outsideLinks";
import { isFirstOn, sharerOf } from "@/features/events/services/sharing";

type Navigation = MemberProps<"Event">["navigation"];

export function EventScreen({ navigation, route: { params } }: MemberProps<"Event">): ReactElement {
  const query = useEvent(params.eventId);
  if (query.data) return <EventPage key={query.data.id} event={query.data} navigation={navigation} />;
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

function EventPage({ event, navigation }: { event: KnownEvent; navigation: Navigation }): ReactElement {
  const { id: eventId, title, description, interest, officialUrl, calendarUrl, withdrawn } = event;
  const [online, now, { profile, role }] = [useOnline(), useNow(), useAccount()];
  const marking = useMarking(event);
  const dates = useOtherDates(event);
  const [choosingDate, setChoosingDate] = useState(false);
  const open = event.status === "scheduled" && !withdrawn;
  const share = sharerOf(event);

  function closeDates(chosenId?: string): void {
    setChoosingDate(false);
    if (chosenId) navigation.setParams({ eventId: chosenId });
  }

  const footer = withdrawn ? (
    <Button
      kind="outline"
      label="Remove from Your events"
      disabled={marking.disabled || !interest}
      onPress={() => interest && marking.choose(interest.kind)}
    />
  ) : (
    <InterestBar
      marked={interest?.kind}
      open={open}
      disabled={marking.disabled}
      onChoose={marking.choose}
      onOpenPeople={() => navigation.navigate("People", { eventId })}
    />
  );

  return (
    <Page
      title="Event"
      actions={
        <>
          {role === "moderator" && (
            <IconButton
              icon="create-outline"
              label="Manage event"
              tone="primary"
              onPress={() => navigation.navigate("DeskEvent", { eventId })}
            />
          )}
          {!withdrawn && (
            <IconButton icon="share-outline" label="Share" tone="primary" disabled={!share} onPress={share} />
          )}
        </>
      }
      footer={footer}
    >
      <ChangeBanner event={event} />
      <EventArt shape="wide" event={event} />
      <Copy role="heading" aria-level={2} variant="title">
        {title}
      </Copy>
      <EventFacts
        event={event}
        first={isFirstOn(event, profile)}
        onAddToCalendar={online && open && event.listed && calendarUrl ? () => addToCalendar(calendarUrl) : undefined}
        onMoreDates={dates.data?.length ? () => setChoosingDate(true) : undefined}
        onShare={share}
        onOpenMaps={() => openInMaps(event)}
      />
      <SourceNotice
        event={event}
        now={now}
        onOpenPage={isWebLink(officialUrl) ? () => openWebPage(officialUrl) : undefined}
      />
      {open && (
        <Section>
          <HideSwitch value={marking.hidden} disabled={marking.disabled} onChange={marking.setHidden} />
          {interest?.kind === "going" && (
            <Row
              label="Create group chat"
              disabled={marking.disabled}
              onPress={() => navigation.navigate("NewGroup", { eventId })}
            />
          )}
        </Section>
      )}
      {description ? <Description text={description} onOpenLink={openWebPage} /> : null}
      {description === undefined && !online && (
        <Copy tone="muted">The description will load once you are back online.</Copy>
      )}
      <MeetInPublic />
      {open && (
        <Button
          kind="link"
          icon="flag-outline"
          label="Flag this event"
          onPress={() => navigation.navigate("FlagEvent", { eventId })}
        />
      )}
      {choosingDate && <DatesSheet title={title} dates={dates} onClosed={closeDates} />}
      {marking.firstMark && (
        <FirstMarkSheet
          kind={marking.firstMark}
          hidden={marking.hidden}
          onHide={marking.setHidden}
          onClosed={marking.settleFirstMark}
        />
      )}
    </Page>
  );
}
