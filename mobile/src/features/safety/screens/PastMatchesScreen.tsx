import { bounds } from "@meetup/contract";
import type { ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { PagedList } from "@/components/feedback/PagedList";
import { Copy } from "@/components/ui/Copy";
import { Page } from "@/components/ui/Page";
import type { SettingsTabProps } from "@/navigation/types";
import { PastMatchCard } from "@/features/safety/components/PastMatchCard";
import { askToBlock, useBlock } from "@/features/safety/hooks/useBlock";
import { usePastMatches } from "@/features/safety/hooks/useSafetyLists";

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
        {(past) => {
          const { targetId, displayName, conversationId } = past;
          const person = { id: targetId, displayName };
          return (
            <PastMatchCard
              key={conversationId + targetId}
              past={past}
              disabled={block.disabled}
              onReport={() => navigation.navigate("Report", { targetId, name: displayName, conversationId })}
              onBlock={() => void askToBlock(person).then((agreed) => agreed && block.run(person))}
            />
          );
        }}
      </PagedList>
    </Page>
  );
}
