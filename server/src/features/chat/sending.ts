import { bounds } from "@meetup/contract";
import type { Allowance } from "../../infrastructure/allowances";
import { createBatcher } from "../../infrastructure/batches";
import { isOutage } from "../../infrastructure/database";
import { fileUnder } from "../../infrastructure/memo";
import { asRefusal } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { MINUTE } from "../../infrastructure/time";
import { storeBatch, type Submission } from "./storing";

const MESSAGE_RATE: Allowance = {
  name: "messages",
  limit: bounds.messagesPerMinute,
  windowMs: MINUTE,
  message: `You can send ${bounds.messagesPerMinute} messages a minute. Wait a moment, then try again.`,
};
const MESSAGES_PER_COMMIT = 200;
// A commit that takes longer than this no longer keeps other chats' messages waiting.
const OVERTAKEN_AFTER_MS = 250;

export type MessageIntake = {
  /** Throws only when the sender is over their rate. Every other outcome comes later, by a frame or `refuse`. */
  submit: (submission: Submission) => void;
  drained: () => Promise<void>;
};

/** Messages that arrive while one commit is on its way share the next. A chat that is stuck delays only itself. */
export function createMessageIntake({ db, clock, throttle, log }: Services): MessageIntake {
  /** Each chat that has a write under way, with the messages that came for it since. This keeps them in order. */
  const waitingByChat = new Map<string, Submission[]>();
  const writes = new Set<Promise<void>>();

  async function commit(batch: Submission[], retryLocks: boolean): Promise<void> {
    const refusals = await db.transaction((tx) => storeBatch(tx, batch, clock()), { retryLocks });
    for (const [submission, refusal] of refusals) submission.refuse(refusal);
  }

  function refuseAll(batch: Submission[], err: unknown): void {
    log.error({ err }, "could not store messages");
    for (const submission of batch) submission.refuse(asRefusal(err));
  }

  function release(chatId: string): void {
    batcher.putBack(waitingByChat.get(chatId) ?? []);
    waitingByChat.delete(chatId);
  }

  async function writeAlone([chatId, submissions]: [string, Submission[]]): Promise<void> {
    await commit(submissions, true).catch((error: unknown) => refuseAll(submissions, error));
    release(chatId);
  }

  async function write(batch: Submission[]): Promise<void> {
    const byChat = new Map<string, Submission[]>();
    for (const submission of batch) fileUnder(byChat, submission.conversationId, submission);
    for (const chatId of byChat.keys()) waitingByChat.set(chatId, []);
    try {
      await commit(batch, false);
    } catch (error) {
      // One chat's locked row or deleted member failed them all, so each goes again by itself.
      if (!isOutage(error)) return void (await Promise.all([...byChat].map(writeAlone)));
      refuseAll(batch, error);
    }
    for (const chatId of byChat.keys()) release(chatId);
  }

  const batcher = createBatcher<Submission>(MESSAGES_PER_COMMIT, async (arrived) => {
    const batch = arrived.filter((submission) => !waitingByChat.get(submission.conversationId)?.push(submission));
    if (batch.length === 0) return;
    await new Promise((proceed) => {
      const overtaking = setTimeout(proceed, OVERTAKEN_AFTER_MS);
      const written = write(batch).then(() => {
        clearTimeout(overtaking);
        proceed(writes.delete(written));
      });
      writes.add(written);
    });
  });

  return {
    submit(submission) {
      throttle(MESSAGE_RATE, submission.senderId, clock());
      batcher.add(submission);
    },
    async drained() {
      do await Promise.all(writes).then(batcher.drained);
      while (writes.size > 0);
    },
  };
}
