import { readFile } from "node:fs/promises";
import { isOffensive, routes } from "@meetup/contract";
import { expect, test } from "vitest";
import { testServer } from "../../../testing";
import { addTrio, allowPush, say } from "../../../testing/chats";

test("slurs and explicit words are found, also in disguise", () => {
  const texts = `fuck you|f*ck|motherfucker|ｆｕｃｋ|fuuuck|fu\u200bck|n1gger|faggot|CUNT|suck my dick|Suck My Dick|big cock|whore
    |sluts|blowjob|anal|porno|retarded|tranny|kike|Bitch|sh1t|asshole|rapist|dickhead|masturbation|tits|wanker
    |Pussy|Anal sex|Cum on me|Dick pic?|Fag|Dyke|Filthy Kike|PussyEater|bigdick69|f u c k|a c.u.n.t|spic|wetback|jizz`;
  expect(texts.split("|").filter((text) => !isOffensive(text.trim()))).toEqual([]);
});

test("real names and everyday words pass", () => {
  const texts = `Dick|Van Dyke|Fanny|Dikshit|Phúc|Bich|Cockburn|Hancock|Wang Fu|Analise|Shital|Nigar|Kike|Semen|Cumming|Cassandra
    |Yoshito|Takeshita|Titus|Anusha|Kuntz|Porntip|Slutsky|Scunthorpe|Penistone|Middlesex|Niger|magna cum laude|kung fu
    |cocktails and bass|scat singing|same-sex|therapist|grape|rapper|analyst|shiitake|cumin|cumbia|canal|455 records|sniggering
    |Moby Dick|Pussy Riot|Coon Rapids|maine coon|Chorlton-cum-Hardy|Bitche|Pakistan|spicy|spices|Milford|J R R T`;
  expect(texts.split("|").filter((text) => isOffensive(text.trim()))).toEqual([]);
});

test("the name of every bundled city passes", async () => {
  const rows = (await readFile(new URL("../../../data/cities.tsv", import.meta.url), "utf8")).trim().split("\n");
  expect(rows.length).toBeGreaterThan(20_000);
  expect(rows.map((row) => row.split("\t")[2]!).filter(isOffensive)).toEqual([]);
});

test("a name, a bio and a group's name refuse them; a message is delivered, but its push does not quote it", async () => {
  const server = await testServer();
  const { ana, ben, cleo, eventId, chatId } = await addTrio(server);
  const text = "you b1tch";

  for (const field of ["displayName", "bio"]) {
    expect((await ana.refused(routes.saveProfile, { body: { ...ana.profile, [field]: text } })).fields).toHaveProperty(
      field,
    );
    expect((await ana.refused(routes.changeProfile, { body: { [field]: text } })).fields).toHaveProperty(field);
  }
  const group = { eventId, name: text, memberIds: [ben.id, cleo.id] };
  expect((await ana.refused(routes.createGroup, { body: group })).fields).toHaveProperty("name");

  await allowPush(ben);
  const [anas, bens] = await Promise.all([ana.connect(), ben.connect()]);
  await say(anas, chatId, text);
  expect(await bens.next("message:new")).toMatchObject({ text });
  expect(await bens.next("push")).toMatchObject({ title: "Ana", body: "New message" });
});
