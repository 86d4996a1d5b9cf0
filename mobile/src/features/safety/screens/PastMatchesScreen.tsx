import { bounds } from "@meetup/contract";
import type { ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { PagedList } from "@/components/feedback/PagedList";
import { Copy } from "@/components/ui/Copy";
import { Page } from "@/components/ui/Page";
import type { SettingsTabProps } from "@/navigation/types";
import { PersonActionsCard } from "@/features/safety/components/PersonActionsCard";
import { askToBlock, useBlock } from "@/features/safety/hooks/useBlock";
import { usePastMatches } from "@/features/safety/hooks/useSafetyLists";
import { momentOf } from "@/features/safety/services/wording";

export function PastMatchesScreen({ navigation }: SettingsTabProps<"PastMatches">): ReactElement {
  const pastMatches = usePastMatches();
  const block = useBlock();
  return (
    <Page title="Report a past match">
      {Boolean(pastMatches.data?.length) && (
        <Copy tone="muted">
          Matches and group members of the last {bounds.pastMatchDays} days, by the name that you last saw.
        </Copy>
      )}
      <PagedList
        query={pastMatches}
        empty={
          <Blank
            icon="flag-outline"
            title="No past matches"
            text="To report someone whom you can still see, use the menu on their card, profile or chat."
          />
        }
      >
        {({ targetId, displayName, conversationId, event, inGroup, createdAt, endedAt, blocked }) => {
          const person = { id: targetId, displayName };
          const report = (): void => navigation.navigate("Report", { targetId, name: displayName, conversationId });
          const askAndBlock = (): void => void askToBlock(person).then((agreed) => agreed && block.run(person));
          return (
            <PersonActionsCard
              key={conversationId + targetId}
              name={displayName}
              about={event.title}
              when={`${inGroup ? "In your group from" : "Matched"} ${momentOf(createdAt)}\nEnded ${momentOf(endedAt)}`}
              actions={[
                { label: "Report", onPress: report },
                { label: blocked ? "Blocked" : "Block", disabled: blocked || block.disabled, onPress: askAndBlock },
              ]}
            />
          );
        }}
      </PagedList>
    </Page>
  );
}
