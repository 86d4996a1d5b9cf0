import { routes, serverEvents, type Match } from "@meetup/contract";
import { server } from "@testing/index";
import { connectPeer, matchUp } from "@testing/chats";
import { createMemoryServer } from "./memorySocket";
import { openWebSocket } from "./webSocket";

const NAMES = ["Ana", "Ben", "Cleo"];

async function realWorld() {
  const members = await Promise.all(NAMES.map((displayName) => server.addMember({ displayName })));
  return {
    members,
    openConnection: openWebSocket,
    matchFirstTwo: async () => matchUp(members[0]!, members[1]!, await server.addEvent()),
    unmatch: ({ id }: Match) => server.call(members[0]!, routes.unmatch, { params: { id } }),
  };
}

async function memoryWorld() {
  const memory = createMemoryServer();
  const members = NAMES.map((displayName) => ({ id: crypto.randomUUID(), displayName, sessionToken: displayName }));
  for (const member of members) memory.admit(member.sessionToken, member);
  const pair = members.slice(0, 2);
  const match = { conversationId: crypto.randomUUID() } as Match;
  return {
    members,
    openConnection: memory.openConnection,
    async matchFirstTwo() {
      const seenBy = (id: string) => ({ ...match, person: pair.find((other) => other.id !== id) }) as unknown as Match;
      memory.match(
        pair.map(({ id }) => id),
        seenBy,
      );
      return match;
    },
    unmatch: async ({ conversationId }: Match) => memory.closeChat(conversationId),
  };
}

describe.each([
  ["the server's socket", realWorld],
  ["the in-memory socket", memoryWorld],
])("%s", (_, createWorld) => {
  async function begin() {
    const world = await createWorld();
    const [ana, ben, cleo] = await Promise.all(
      world.members.map((member) => connectPeer(member, world.openConnection)),
    );
    const match = await world.matchFirstTwo();
    return { world, ana: ana!, ben: ben!, cleo: cleo!, match, chatId: match.conversationId };
  }

  test("refuses an unknown token, and answers a ping", async () => {
    const { world, ana } = await begin();
    await expect(connectPeer({ sessionToken: "unknown" }, world.openConnection)).rejects.toThrow("Refused");
    ana.connection.send({ type: "ping", data: {} });
    expect(await ana.heard("pong")).toEqual([{}]);
  });

  test("announces a match to both, and delivers messages in order and once", async () => {
    const { ana, ben, chatId } = await begin();
    expect(await ana.heard("match:new")).toMatchObject([{ conversationId: chatId, person: { displayName: "Ben" } }]);
    expect(await ben.heard("match:new")).toMatchObject([{ conversationId: chatId, person: { displayName: "Ana" } }]);

    ana.say(chatId, " Hi ", "one");
    ana.say(chatId, "Hi", "one");
    ana.say(chatId, "There", "two");

    const [first, repeat] = await ana.heard("message:new", 2);
    expect(serverEvents["message:new"].parse(first)).toMatchObject({ text: "Hi", clientId: "one" });
    expect(repeat).toEqual(first);
    expect(await ben.heard("message:new", 2)).toEqual([
      { ...first, clientId: undefined },
      expect.objectContaining({ text: "There", position: 2, senderName: "Ana" }),
    ]);
  });

  test("refuses bad text, a non-member and a closed chat, each with the message's client id", async () => {
    const { world, ana, ben, cleo, match, chatId } = await begin();
    ana.say(chatId, " ", "empty");
    ana.say(chatId, "x".repeat(2001), "long");
    cleo.say(chatId, "Hi", "stranger");
    await world.unmatch(match);
    expect(await ben.heard("conversation:closed")).toEqual([{ conversationId: chatId }]);
    ben.say(chatId, "Wait", "late");

    expect(await ana.heard("error", 2)).toMatchObject([
      { code: "invalid_input", clientId: "empty" },
      { code: "invalid_input", clientId: "long" },
    ]);
    expect(await cleo.heard("error")).toMatchObject([{ code: "not_found", clientId: "stranger" }]);
    expect(await ben.heard("error")).toMatchObject([{ code: "conversation_closed", clientId: "late" }]);
  });
});
