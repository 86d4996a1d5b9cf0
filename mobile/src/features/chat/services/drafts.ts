import { remembered } from "@/services/remembered";

/** What is typed and not yet sent, by chat. */
export const useDrafts = remembered<Record<string, string>>("drafts", {});

export function saveDraft(conversationId: string, text: string): void {
  const { [conversationId]: _former, ...others } = useDrafts.getState();
  useDrafts.setState(text ? { ...others, [conversationId]: text } : others, true);
}
