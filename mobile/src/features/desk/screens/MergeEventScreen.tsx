import type { DeskEvent } from "@meetup/contract";
import { useState, type ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { Loaded } from "@/components/feedback/Loaded";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";
import { SearchField } from "@/components/ui/SearchField";
import { SectionHeading } from "@/components/ui/Section";
import { useAction } from "@/hooks/useAction";
import { useSettled } from "@/hooks/useSettled";
import type { MemberProps } from "@/navigation/types";
import { showToast } from "@/services/toasts";
import { EventRow } from "@/features/desk/components/EventRow";
import { PagedRows } from "@/features/desk/components/PagedRows";
import { ToldSummary } from "@/features/desk/components/ToldSummary";
import { useDeskEvent, usePossibleTwins } from "@/features/desk/hooks/useDesk";
import { mergeEvents } from "@/features/desk/services/desk.service";

export function MergeEventScreen({ route: { params }, navigation }: MemberProps<"MergeEvent">): ReactElement {
  const query = useDeskEvent(params.eventId);
  const [otherId, setOtherId] = useState(params.otherId);
  return (
    <Page title="Merge events" subtitle={query.data?.title}>
      <Loaded query={query}>
        {(event) =>
          otherId ? (
            <>
              <Comparison event={event} otherId={otherId} onMerged={() => navigation.goBack()} />
              <Button kind="link" label="Choose another event" onPress={() => setOtherId(undefined)} />
            </>
          ) : (
            <TwinSearch event={event} onChoose={setOtherId} />
          )
        }
      </Loaded>
    </Page>
  );
}

function TwinSearch({ event, onChoose }: { event: DeskEvent; onChoose: (id: string) => void }): ReactElement {
  const [typed, setTyped] = useState("");
  const q = useSettled(typed.trim());
  const twins = usePossibleTwins(event.localStart.slice(0, 10), q);
  const empty = (
    <Blank
      icon="search-outline"
      title="No other event"
      text="Search by a word of its title or venue. It looks around the city that you chose."
    />
  );
  return (
    <>
      <SearchField label="Find the other event" placeholder="Title or venue" value={typed} onChangeText={setTyped} />
      {!q && <SectionHeading>On the same day</SectionHeading>}
      <PagedRows query={twins} exceptId={event.id} empty={empty}>
        {(twin) => <EventRow event={twin} onPress={() => onChoose(twin.id)} />}
      </PagedRows>
    </>
  );
}

function Comparison({
  event,
  otherId,
  onMerged,
}: {
  event: DeskEvent;
  otherId: string;
  onMerged: () => void;
}): ReactElement {
  const query = useDeskEvent(otherId);
  const merge = useAction(mergeEvents, {
    onSuccess: () => {
      showToast("Merged. You can undo it from the event.");
      onMerged();
    },
  });

  const side = (kept: DeskEvent, gone: DeskEvent): ReactElement => (
    <ToldSummary told={kept} by={kept.listings.map(({ label }) => label).join(", ")}>
      <Button
        kind="outline"
        label="Merge, and keep these details"
        disabled={merge.disabled}
        onPress={() => merge.run({ id: gone.id, intoId: kept.id })}
      />
    </ToldSummary>
  );

  return (
    <Loaded query={query}>
      {(other) => (
        <>
          <Notice text="Marks, matches and chats of both come together. Only members whose time or place changes are told." />
          {side(event, other)}
          {side(other, event)}
        </>
      )}
    </Loaded>
  );
}
