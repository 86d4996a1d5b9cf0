import { replaceReminders, showNotification } from "@/services/device/notifications";
import { restoreSession, useSession } from "@/services/session";
import { fetchAccount } from "@/features/account/services/account.service";
import { chatListQuery } from "@/features/chat/services/chats.service";
import { fetchOwnEvents } from "@/features/events/services/events.service";
import { fetchMatches } from "@/features/matching/services/matches.service";
import { latestIn, markHeard } from "./heard";
import { missedNews } from "./missedNews";
import { planReminders } from "./reminders";

const signedIn = (): boolean => Boolean(useSession.getState().tokens);

/** Makes the reminders true again, and tells of what came since the app last ran. It needs no screen and no socket. */
export async function checkWhileClosed(): Promise<void> {
  if (!signedIn()) await restoreSession();
  if (!signedIn()) return;
  // Chats first: a match that forms in between is then told now, and never marked as heard untold.
  const chats = await chatListQuery.queryFn();
  const [account, marked, unseenMatches] = await Promise.all([
    fetchAccount(),
    fetchOwnEvents(),
    fetchMatches({ unseen: true }),
  ]);
  const newChats = unseenMatches.map(({ conversationId }) => ({ conversationId, position: 0 }));
  // Marked before it is raised, so that a run that is cut off cannot raise it twice.
  const heard = await markHeard([...newChats, ...chats.map(latestIn)]);
  if (!signedIn()) return;

  const news = missedNews(account, { chats, unseenMatches, heard });
  await Promise.all([
    replaceReminders(account.notifications.eventReminder ? planReminders(marked, new Date()) : []),
    news && showNotification(news),
  ]);
}
