import { remembered, whenRestored } from "./remembered";

// If the reply to a deletion is lost, this is all that tells it from a session that expired.
const useDeletion = remembered("deletion", { asked: false });
let awaitingReply = false;

export async function whileDeleting(request: () => Promise<unknown>): Promise<void> {
  await whenRestored(useDeletion);
  useDeletion.setState({ asked: true });
  awaitingReply = true;
  await request().finally(() => (awaitingReply = false));
}

export async function wasDeletionAsked(): Promise<boolean> {
  await whenRestored(useDeletion);
  return useDeletion.getState().asked;
}

/** A read that began after the deletion failed, and succeeds, shows that the account is still there. */
export async function provingAccountExists<Reply>(read: () => Promise<Reply>): Promise<Reply> {
  const proves = !awaitingReply && (await wasDeletionAsked());
  const reply = await read();
  if (proves && !awaitingReply) useDeletion.setState({ asked: false });
  return reply;
}
