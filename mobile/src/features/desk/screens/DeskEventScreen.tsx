import type { DeskEvent, DeskListing, EventChanges } from "@meetup/contract";
import type { ReactElement } from "react";
import { Loaded } from "@/components/feedback/Loaded";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Copy } from "@/components/ui/Copy";
import { Notice } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";
import { Row } from "@/components/ui/Row";
import { Section, SectionHeading } from "@/components/ui/Section";
import { useAction } from "@/hooks/useAction";
import type { MemberProps } from "@/navigation/types";
import { ask } from "@/services/questions";
import { showToast } from "@/services/toasts";
import { FeatureSwitch } from "@/features/desk/components/FeatureSwitch";
import { RuleChoice } from "@/features/desk/components/RuleChoice";
import { ToldSummary } from "@/features/desk/components/ToldSummary";
import { useDeskEvent } from "@/features/desk/hooks/useDesk";
import { useRule } from "@/features/desk/hooks/useRule";
import { correctEvent, undoMerge } from "@/features/desk/services/desk.service";
import { inLine } from "@/features/desk/services/wording";

const RULE_LABELS = {
  show: () => "Every date of this show",
  venue: (name: string) => `Everything at ${name}`,
  source: (name: string) => `Everything from ${name}`,
};

type Props = MemberProps<"DeskEvent">;

export function DeskEventScreen({ route, navigation }: Props): ReactElement {
  const query = useDeskEvent(route.params.eventId);
  return (
    <Page title="Manage event">
      <Loaded query={query}>{(event) => <EventDesk event={event} navigation={navigation} />}</Loaded>
    </Page>
  );
}

function EventDesk({ event, navigation }: { event: DeskEvent } & Pick<Props, "navigation">): ReactElement {
  const { id: eventId, venueId, holdReason, takenDown, corrected, listings } = event;
  const change = useAction((changes: EventChanges) => correctEvent(eventId, { ...changes, seen: corrected }));
  const undo = useAction(undoMerge, { onSuccess: () => showToast("They are two events again.") });
  const rule = useRule();

  async function askToUndo({ id, label }: DeskListing): Promise<void> {
    const text = `What ${label} lists becomes an event of its own, with the marks that were made on it. No import joins the two again.`;
    if (await ask({ title: "Undo this merge?", text, yes: "Undo merge" })) undo.run(id);
  }

  return (
    <>
      {takenDown && <Notice danger title="Taken down" text="Only the server's “event show” command restores it." />}
      {holdReason ? <Notice icon="pause-circle-outline" title="Held" text={holdReason} /> : null}
      <ToldSummary told={event} by={holdReason || takenDown ? "Hidden from members" : "As members see it"} />
      <Section>
        <Row
          icon="create-outline"
          label="Correct details"
          onPress={() => navigation.navigate("CorrectEvent", { eventId })}
        />
        <Row
          icon="git-merge-outline"
          label="Merge with another event"
          onPress={() => navigation.navigate("MergeEvent", { eventId })}
        />
        {venueId ? (
          <Row
            icon="location-outline"
            label="Place its venue"
            onPress={() => navigation.navigate("Venue", { venueId })}
          />
        ) : null}
        <FeatureSwitch
          value={event.featured}
          disabled={change.disabled}
          onChange={(on) => change.run({ featured: on || null })}
        />
      </Section>

      <SectionHeading>Hold or list</SectionHeading>
      <Card>
        <RuleChoice
          label="This date"
          listed={event.listed}
          disabled={change.disabled}
          onChoose={(listed) => change.run({ listed })}
        />
        {event.rules.map((one) => (
          <RuleChoice
            key={one.scope + one.id}
            label={RULE_LABELS[one.scope](one.name)}
            listed={one.listed}
            disabled={rule.disabled}
            onChoose={(listed) => rule.choose(one, listed)}
          />
        ))}
        <Copy variant="meta" tone="muted">
          The first of these that is not automatic decides.
        </Copy>
      </Card>

      <SectionHeading>What the sources say</SectionHeading>
      {listings.map((listing) => (
        <ToldSummary
          key={listing.id}
          told={listing}
          by={inLine(listing.label, listing.dropped && "no longer lists it")}
        >
          {listing.canPart && (
            <Button
              kind="outline"
              label="Undo this merge"
              disabled={undo.disabled}
              onPress={() => void askToUndo(listing)}
            />
          )}
        </ToldSummary>
      ))}
    </>
  );
}
