import { setTimeout as pause } from "node:timers/promises";
import { routes } from "@meetup/contract";
import { openDatabase, sql } from "../server/src/infrastructure/database";
import { MINUTE } from "../server/src/infrastructure/time";
import { quietLog } from "../server/testing/cluster";
import { audit, auditOutages, unreadMails } from "./audit";
import { announce, counts, violation, violations, within } from "./findings";
import { startLoad } from "./load";
import { switchOnPhone, type Phone } from "./phone";
import { lockedRow, overload, silentDatabase } from "./pressure";
import { attempt } from "./requests";
import { prepareSite, type Site } from "./site";
import { settleTown, type Town } from "./town";

const LONGEST_RUN_MINUTES = 15;
const OUTAGE_MS = 10_000;
// Jobs run each minute, and a mail that failed twice waits two more.
const [JOB_SECONDS, MAIL_SECONDS] = [150, 270];
const OWED_COUNTS = sql`SELECT FROM count_backlog WHERE steps <> 0`;

/** Each phone writes once, and its partner must hear it live, on whichever server they are. */
async function expectLiveChat(phones: Phone[]) {
  await within(60, "every socket is open and caught up", () => phones.every((phone) => phone.isSettled()));
  const clientIds = phones.map((phone) => phone.write());
  await within(30, "every member's message reached their match live", () =>
    phones.every(({ acknowledged }, n) => phones[n ^ 1]!.heardLive.has(acknowledged.get(clientIds[n]!)?.id ?? "")),
  );
}

async function outages(site: Site, town: Town, phones: Phone[]) {
  const { servers, stalled, steady, cluster } = site;
  announce("FAULT: SMTP is down");
  await site.stopMail();
  town.absent.forEach(({ chatId }, n) => phones[n]!.write(chatId));

  announce("FAULT: the server that is importing is killed");
  await servers[0].stop("SIGKILL");
  const requestsAtKill = stalled.requests;
  await pause(OUTAGE_MS);
  await expectLiveChat(phones);
  await servers[0].start();
  await within(JOB_SECONDS, "the import began again", () => stalled.requests > requestsAtKill);

  announce("FAULT: PostgreSQL crashes during that import");
  await cluster.crash();
  await pause(OUTAGE_MS);
  await cluster.start();
  announce("PostgreSQL is back");
  await expectLiveChat(phones);

  const isListed = async (title: string) =>
    (await attempt(site, phones[0]!.sessionToken, routes.listEvents, { query: { q: title } }))?.reply.items.length ===
    1;
  steady.titles.push("Poetry brunch");
  stalled.titles.push("Choir workshop");
  // The reply that is under way still hangs.
  stalled.stalling = false;
  await site.startMail();
  announce("SMTP and the provider are back");
  await Promise.all([
    within(JOB_SECONDS, "the log names the stall", () =>
      servers.some(({ logLines }) => logLines().some((line) => line.includes("No whole reply within"))),
    ),
    within(JOB_SECONDS, "the steady provider's new event is listed", () => isListed("Poetry brunch")),
    within(JOB_SECONDS, "the stalled provider's event is listed", () => isListed("Choir workshop")),
    within(MAIL_SECONDS, "the absent members have their mail", () =>
      town.absent.every(({ email }) => unreadMails(site, email).length > 0),
    ),
  ]);
}

const FAULTS = { outages, overload, "locked-row": lockedRow, "silent-database": silentDatabase };
const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(FAULTS);
if (chosen.some((name) => !(name in FAULTS))) {
  console.error(`Name any of these faults, or none for all: ${Object.keys(FAULTS).join(", ")}.`);
  process.exit(1);
}

async function run(site: Site) {
  const town = await settleTown(site.databaseUrl);
  site.steady.titles.push("Garden market");
  announce("FAULT: a provider stalls");
  await site.servers[0].start();
  await within(60, "the first server is waiting for it", () => site.stalled.requests > 0);
  await site.servers[1].start();
  const phones = await Promise.all(town.members.map((member) => switchOnPhone(site, member)));
  await expectLiveChat(phones);
  const load = await startLoad(site, town, phones);
  announce(`${phones.length} members are active on two servers`);
  await pause(OUTAGE_MS);

  for (const [name, inflict] of Object.entries(FAULTS)) if (chosen.includes(name)) await inflict(site, town, phones);

  await load.stop();
  await expectLiveChat(phones);
  const db = openDatabase(site.databaseUrl, quietLog);
  await within(JOB_SECONDS, "no count is owed a mark", async () => !(await db.maybe(OWED_COUNTS)));
  await audit(site, db, town, phones, load.ledger);
  if (chosen.includes("outages")) await auditOutages(site, db, town);
  await db.close();
  phones.forEach((phone) => phone.switchOff());
  for (const server of site.servers) await server.stop("SIGTERM");
}

const site = await prepareSite();
await Promise.race([
  run(site).catch((error: Error) => violation(`the run broke off: ${error.stack}`)),
  pause(LONGEST_RUN_MINUTES * MINUTE).then(() => violation(`the run took over ${LONGEST_RUN_MINUTES} minutes`)),
  new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve)).then(() => violation("interrupted")),
]);
for (const [what, times] of [...counts].sort()) console.log(`${String(times).padStart(8)}  ${what}`);
for (const [what, times] of violations) console.error(`VIOLATION (${times}×): ${what}`);
const passed = violations.size === 0;
console.log(passed ? "No violations." : "The fault run failed.");
await site.close();
process.exit(passed ? 0 : 1);
