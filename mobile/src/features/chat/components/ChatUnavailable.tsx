import type { ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { Button } from "@/components/ui/Button";

const ENDED = { title: "This chat is closed", text: "You can no longer read it or write in it." };

// A refusal does not say whether the chat has ended or its other member is hidden for a while.
const REFUSED = {
  title: "This chat is not available",
  text: "It has ended, or it is paused for now. If it opens again, it will be back here by itself.",
};

export function ChatUnavailable({ ended, onLeave }: { ended: boolean; onLeave: () => void }): ReactElement {
  return (
    <Blank icon="lock-closed-outline" {...(ended ? ENDED : REFUSED)}>
      <Button kind="outline" label="Go to your chats" onPress={onLeave} />
    </Blank>
  );
}
