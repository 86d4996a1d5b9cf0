import type { ModeratorAction } from "@meetup/contract";
import { useAction } from "@/hooks/useAction";
import { ask } from "@/services/questions";
import { showToast } from "@/services/toasts";
import { actOnReport, removeNewPhoto } from "@/features/moderation/services/moderation.service";

type Words = { title: string; text: string; yes: string; done: string };

const WORDS: Record<ModeratorAction["action"], Words> = {
  dismiss: { title: "Dismiss this report?", text: "It closes, and nobody is told.", yes: "Dismiss", done: "Report dismissed." },
  warn: { title: "Warn this member?", text: "They see the reason, and must acknowledge it.", yes: "Warn", done: "Warning sent." },
  hide: { title: "Hide this member?", text: "Nobody sees them until you lift it. They are told that they are under review.", yes: "Hide", done: "Member hidden." },
  suspend: { title: "Suspend this member?", text: "They are signed out, and cannot sign in or sign up again until you lift it.", yes: "Suspend", done: "Member suspended." },
  remove_photo: { title: "Remove this photo?", text: "It is deleted for good, and the member is told. Without any photo, the member is hidden.", yes: "Remove", done: "Photo removed." },
  remove_text: { title: "Remove this text?", text: "Members will no longer see it, and its author is told. This cannot be undone.", yes: "Remove", done: "Text removed." },
}; // prettier-ignore

export type Decision = { decide: (order: ModeratorAction) => void; disabled: boolean };

/** Asks, then acts on a report. The moderator stays while it is open, and after a removal, since more may follow. */
export function useDecision(reportId: string, onDecided: () => void): Decision {
  const { run, disabled } = useAction((order: ModeratorAction) => actOnReport(reportId, order), {
    onSuccess: ({ status }, { action }) => {
      showToast(WORDS[action].done);
      if (status !== "open" && !action.startsWith("remove_")) onDecided();
    },
  });
  const decide = (order: ModeratorAction): void =>
    void ask({ ...WORDS[order.action], danger: order.action !== "dismiss" }).then((agreed) => agreed && run(order));
  return { decide, disabled };
}

/** Asks, then removes a new photo that nobody has reported. */
export function usePhotoRemoval(): { onRemove: (photoId: string) => void; disabled: boolean } {
  const words = WORDS.remove_photo;
  const { run, disabled } = useAction(removeNewPhoto, { onSuccess: () => showToast(words.done) });
  return {
    disabled,
    onRemove: (photoId) => void ask({ ...words, danger: true }).then((agreed) => agreed && run(photoId)),
  };
}
