import type { ModeratorAction } from "@meetup/contract";
import { useAction } from "@/hooks/useAction";
import { ask } from "@/services/questions";
import { showToast } from "@/services/toasts";
import { actOnReport } from "@/features/moderation/services/moderation.service";

type Words = { title: string; text: string; yes: string; done: string };

const WORDS: Record<ModeratorAction["action"], Words> = {
  dismiss: { title: "Dismiss this report?", text: "It closes, and nobody is told.", yes: "Dismiss", done: "Report dismissed." },
  warn: { title: "Warn this member?", text: "They see the reason, and must acknowledge it.", yes: "Warn", done: "Warning sent." },
  hide: { title: "Hide this member?", text: "Nobody sees them until you lift it. They are told that they are under review.", yes: "Hide", done: "Member hidden." },
  suspend: { title: "Suspend this member?", text: "They are signed out, and cannot sign in or sign up again until you lift it.", yes: "Suspend", done: "Member suspended." },
  remove_photo: { title: "Remove this photo?", text: "It is deleted for good. Without any photo, the member is hidden.", yes: "Remove", done: "Photo removed." },
  remove_text: { title: "Remove this text?", text: "Members will no longer see it. This cannot be undone.", yes: "Remove", done: "Text removed." },
}; // prettier-ignore

export type Decision = { decide: (order: ModeratorAction) => void; disabled: boolean };

/** Asks, then acts on a report. After a removal the moderator stays, since more may follow. */
export function useDecision(reportId: string, onDecided: () => void): Decision {
  const { run, disabled } = useAction((order: ModeratorAction) => actOnReport(reportId, order), {
    onSuccess: (_, { action }) => {
      showToast(WORDS[action].done);
      if (!action.startsWith("remove_")) onDecided();
    },
  });
  const decide = (order: ModeratorAction): void =>
    void ask({ ...WORDS[order.action], danger: order.action !== "dismiss" }).then((agreed) => agreed && run(order));
  return { decide, disabled };
}
