import { routes } from "@meetup/contract";
import { sql } from "../../infrastructure/database";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { followerOn } from "../eventRules";
import { listConversations, readConversation } from "./conversations";
import { createGroup, leaveGroup, listGroupCandidates } from "./groups";
import { listMessages, markRead } from "./history";
import { GROUP_MAIL, MATCH_MAIL, MESSAGE_MAIL } from "./mails";

export { withholdFromBlocked, withholdFromBlocker } from "./access";
export { closeDirectConversation, openDirectConversation, refreshChatsWith, separateInGroups } from "./membership";
export { REMOVED_MESSAGE, removeEmptiedChats, removeGroupName, removeMessageText } from "./removal";
export { createMessageIntake, type MessageIntake } from "./sending";

export const chatsFollower = followerOn(sql`conversations`);

export const chatFeature: Feature = {
  endpoints: [
    endpoint(routes.listConversations, (services, { viewer, query }) =>
      listConversations(services, viewer.id, query.cursor),
    ),
    endpoint(routes.readConversation, ({ db, clock }, { viewer, params }) =>
      readConversation(db, viewer.id, params.id, clock()),
    ),
    endpoint(routes.listMessages, ({ db }, { viewer, params, query }) => listMessages(db, viewer.id, params.id, query)),
    endpoint(routes.markRead, ({ db }, { viewer, params, body }) => markRead(db, viewer.id, params.id, body.messageId)),
    endpoint(routes.listGroupCandidates, async ({ db, clock }, { viewer, params }) => ({
      items: await listGroupCandidates(db, viewer.id, params.id, clock()),
      nextCursor: null,
    })),
    endpoint(routes.createGroup, async (services, { viewer, body }) => ({
      id: await createGroup(services, viewer.id, body),
    })),
    endpoint(routes.leaveGroup, (services, { viewer, params }) => leaveGroup(services, viewer.id, params.id)),
  ],
  mails: [MATCH_MAIL, MESSAGE_MAIL, GROUP_MAIL],
};
