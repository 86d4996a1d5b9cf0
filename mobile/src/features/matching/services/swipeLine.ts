import { onSessionEnd } from "@/services/session";

// One line for all decks, which outlives their screens: the server must hear a pass before its undo.
let line: Promise<unknown> = Promise.resolve();
let sessionNumber = 0;
onSessionEnd(() => sessionNumber++);

type Outcomes<Reply> = { onReply?: (reply: Reply) => void; onFailure: (error: Error) => void };

/** Sends once all before it are answered. Nothing is sent for, or shown to, a member who signs in later. */
export function sendInLine<Reply>(send: () => Promise<Reply>, { onReply, onFailure }: Outcomes<Reply>): void {
  const queuedIn = sessionNumber;
  const sameMember = (): boolean => queuedIn === sessionNumber;
  line = line
    .then(async () => {
      if (!sameMember()) return;
      const reply = await send();
      if (sameMember()) onReply?.(reply);
    })
    .catch((error: Error) => sameMember() && onFailure(error));
}

export function lineAnswered(): Promise<unknown> {
  return line;
}
