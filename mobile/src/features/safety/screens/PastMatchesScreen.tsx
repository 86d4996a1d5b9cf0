import type { ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { PagedList } from "@/components/feedback/PagedList";
import { Copy } from "@/components/ui/Copy";
import { Page } from "@/components/ui/Page";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import type { SettingsTabProps } from "@/navigation/types";
import { usePastMatches } from "@/features/safety/hooks/useSafetyLists";
import { dayOf } from "@/features/safety/services/wording";

export function PastMatchesScreen({ navigation }: SettingsTabProps<"PastMatches">): ReactElement {
  const pastMatches = usePastMatches();
  return (
    <Page title="Report a past match">
      {Boolean(pastMatches.data?.length) && (
        <Copy tone="muted">Choose by the event and the date. Names are not shown.</Copy>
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
        {({ targetId, conversationId, inGroup, event, createdAt }) => (
          <Section key={conversationId + targetId}>
            <Row
              label={event.title}
              detail={`${inGroup ? "Was in your group of" : "Matched on"} ${dayOf(createdAt)}`}
              onPress={() => navigation.navigate("Report", { targetId, conversationId })}
            />
          </Section>
        )}
      </PagedList>
    </Page>
  );
}
