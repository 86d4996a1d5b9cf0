import type { DeskTask } from "@meetup/contract";
import type { ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { PagedList } from "@/components/feedback/PagedList";
import { Page } from "@/components/ui/Page";
import { useAction } from "@/hooks/useAction";
import type { SettingsTabProps } from "@/navigation/types";
import { TaskCard } from "@/features/desk/components/TaskCard";
import { useTasks } from "@/features/desk/hooks/useDesk";
import { closeTask } from "@/features/desk/services/desk.service";

export function DeskQueueScreen({ navigation }: SettingsTabProps<"DeskQueue">): ReactElement {
  const tasks = useTasks();
  const close = useAction(closeTask);

  function act({ kind, event: { id: eventId }, other }: DeskTask): void {
    if (other) navigation.navigate("MergeEvent", { eventId, otherId: other.id });
    else navigation.navigate(kind === "time" ? "CorrectEvent" : "DeskEvent", { eventId });
  }

  const empty = (
    <Blank
      icon="checkmark-done-outline"
      title="Nothing to check"
      text="Members' flags, likely doubles and odd times come here."
    />
  );
  return (
    <Page title="Events to check" subtitle="Those with marks first">
      <PagedList query={tasks} empty={empty}>
        {(task) => (
          <TaskCard
            key={task.id}
            task={task}
            disabled={close.disabled}
            onOpen={(eventId) => navigation.navigate("DeskEvent", { eventId })}
            onAct={() => act(task)}
            onClose={() => close.run(task.id)}
          />
        )}
      </PagedList>
    </Page>
  );
}
