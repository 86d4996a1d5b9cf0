import type { Restriction } from "@meetup/contract";
import type { ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { PagedList } from "@/components/feedback/PagedList";
import { Page } from "@/components/ui/Page";
import { useAction } from "@/hooks/useAction";
import type { SettingsTabProps } from "@/navigation/types";
import { ask } from "@/services/questions";
import { PersonActionsCard } from "@/features/safety/components/PersonActionsCard";
import { dayOf, reasonLabels } from "@/features/safety/services/wording";
import { useRestrictions } from "@/features/moderation/hooks/useModeration";
import { liftRestriction } from "@/features/moderation/services/moderation.service";

const WORDS = {
  hide: { state: "Hidden", verb: "Unhide", text: "Others will see them again, unless an underage report is open." },
  suspend: { state: "Suspended", verb: "Reinstate", text: "They will be able to sign in again." },
};

export function RestrictionsScreen({ navigation }: SettingsTabProps<"Restrictions">): ReactElement {
  const restrictions = useRestrictions();
  const lift = useAction(liftRestriction);

  async function askToLift({ id, kind, displayName }: Restriction): Promise<void> {
    const { verb, text } = WORDS[kind];
    if (await ask({ title: `${verb} ${displayName}?`, text, yes: verb })) lift.run(id);
  }

  return (
    <Page title="Hidden and suspended">
      <PagedList
        query={restrictions}
        empty={
          <Blank
            icon="eye-outline"
            title="Nobody is hidden or suspended"
            text="You can do either from a report in the queue."
          />
        }
      >
        {(item) => {
          const { reportId } = item;
          const seeReport = (): void => (reportId ? navigation.navigate("Review", { reportId }) : undefined);
          return (
            <PersonActionsCard
              key={item.id}
              name={item.displayName}
              about={reasonLabels[item.reason]}
              when={`${WORDS[item.kind].state} on ${dayOf(item.createdAt)}`}
              actions={[
                { label: "See report", disabled: !reportId, onPress: seeReport },
                { label: WORDS[item.kind].verb, disabled: lift.disabled, onPress: () => void askToLift(item) },
              ]}
            />
          );
        }}
      </PagedList>
    </Page>
  );
}
