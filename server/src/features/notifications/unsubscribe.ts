import { id, pushKind, type PushKind } from "@meetup/contract";
import type { FastifyInstance, FastifyReply } from "fastify";
import * as z from "zod";
import { sameSecret } from "../../infrastructure/secrets";
import type { Services } from "../../infrastructure/services";
import { addFormRoutes, html, sendPage } from "../pages";
import { savePrefs } from "./prefs";

const PATH = "/unsubscribe";
const link = z.object({ member: id, kind: pushKind, key: z.string() });

const TOPICS: Record<PushKind, string> = {
  match: "new matches",
  message: "new messages",
  group: "group messages",
  eventReminder: "your events",
};

function keyFor({ keyedHash }: Services, member: string, kind: PushKind): string {
  return keyedHash("unsubscribe", `${member} ${kind}`);
}

/** It needs no sign-in and never expires, and all that it can do is turn one toggle off. */
export function unsubscribeUrl(services: Services, member: string, kind: PushKind): string {
  const query = new URLSearchParams({ member, kind, key: keyFor(services, member, kind) });
  return `${services.settings.publicUrl}${PATH}?${query}`;
}

function readLink(services: Services, query: unknown): z.infer<typeof link> | undefined {
  const given = link.safeParse(query).data;
  return given && sameSecret(given.key, keyFor(services, given.member, given.kind)) ? given : undefined;
}

function sendBrokenLink(reply: FastifyReply): FastifyReply {
  const advice = html`<p>Open the whole link from the e-mail, or turn notifications off in the app's Settings.</p>`;
  return sendPage(reply.code(400), "This link does not work", advice);
}

export function addUnsubscribePage(app: FastifyInstance, services: Services): Promise<void> {
  return addFormRoutes(app, (scope) => {
    // Mail scanners follow links, so a GET only asks.
    scope.get(PATH, ({ query }, reply) => {
      const given = readLink(services, query);
      if (!given) return sendBrokenLink(reply);
      const question = html`<form method="post">
        <p>Stop e-mails and notifications about ${TOPICS[given.kind]}?</p>
        <button>Unsubscribe</button>
      </form>`;
      return sendPage(reply, "Unsubscribe", question);
    });
    // Serves both that form and a mail program's one-click request (RFC 8058).
    scope.post(PATH, async ({ query }, reply) => {
      const given = readLink(services, query);
      if (!given) return sendBrokenLink(reply);
      await services.db.transaction(async (tx) => {
        await savePrefs(tx, given.member, { [given.kind]: false });
        tx.announce([given.member], { type: "account:changed", data: {} });
      });
      const done = html`<p>
        You will hear no more about ${TOPICS[given.kind]}. Settings in the app has this switch and the other three.
      </p>`;
      return sendPage(reply, "You are unsubscribed", done);
    });
  });
}
