import type { ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { IconButton } from "@/components/ui/IconButton";
import { Page } from "@/components/ui/Page";
import type { SettingsTabProps } from "@/navigation/types";
import { ReportList } from "@/features/moderation/components/ReportList";
import { useReports } from "@/features/moderation/hooks/useModeration";

export function QueueScreen({ navigation }: SettingsTabProps<"Queue">): ReactElement {
  const queue = useReports({ status: "open" });
  const refresh = (
    <IconButton icon="refresh" label="Refresh" disabled={queue.isFetching} onPress={() => queue.refetch()} />
  );
  return (
    <Page title="Moderation queue" actions={refresh}>
      <ReportList
        reports={queue}
        empty={<Blank icon="checkmark-done" title="No open reports" text="You get an e-mail when one is waiting." />}
        onOpen={(reportId) => navigation.navigate("Review", { reportId })}
      />
    </Page>
  );
}
