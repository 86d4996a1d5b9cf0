import { messageText } from "@meetup/contract";
import { useState } from "react";
import { useOnline } from "@/hooks/useOnline";
import { saveDraft, useDrafts } from "@/features/chat/services/drafts";
import { queueMessage } from "@/features/chat/services/messageOutbox";

export type Composer = {
  draft: string;
  error?: string;
  disabled: boolean;
  onType: (text: string) => void;
  onSend: () => void;
};

export function useComposer(conversationId: string): Composer {
  const draft = useDrafts((drafts) => drafts[conversationId] ?? "");
  const online = useOnline();
  const [error, setError] = useState<string>();
  return {
    draft,
    error,
    disabled: !online,
    onType(text) {
      setError(undefined);
      saveDraft(conversationId, text);
    },
    onSend() {
      // From the store, which a second press sees empty even before the next render.
      const typed = useDrafts.getState()[conversationId];
      if (!online || !typed) return;
      const checked = messageText.safeParse(typed);
      setError(checked.error?.issues[0]?.message);
      if (checked.success) queueMessage(conversationId, checked.data);
    },
  };
}
