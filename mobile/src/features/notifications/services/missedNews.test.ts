import type { Account, Conversation } from "@meetup/contract";
import { missedNews } from "./missedNews";

function chat(name: string, type: string, senderId = "other") {
  return { id: name, name, type, unreadCount: 1, lastMessage: { position: 3, senderId } } as Conversation;
}

const chats = [chat("Ben", "direct"), chat("Front row", "group"), chat("Cleo", "direct", "own")];

test.each([
  [{ message: true, group: true }, "Ben, Front row", { inbox: true }],
  [{ message: true, group: false }, "Ben", { conversationId: "Ben" }],
  [{ message: false, group: true }, "Front row", { conversationId: "Front row" }],
])("with %j, the notification names %s, and never a chat whose last word is the member's", (toggles, title, target) => {
  const account = { id: "own", notifications: toggles } as Account;
  expect(missedNews(account, { chats, unseenMatches: [], heard: {} })).toMatchObject({ title, target });
});
