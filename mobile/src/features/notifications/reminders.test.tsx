import { routes, type ListedEvent } from "@meetup/contract";
import { act, screen, waitFor } from "@testing-library/react-native";
import { launchApp, press, server } from "@testing/index";
import { addReadyMember } from "@testing/chats";
import { control } from "@testing/control";
import { notificationCentre as centre } from "@testing/notificationCentre";
import { planReminders } from "./services/reminders";

type Request = { content: { title: string }; trigger: { date: Date } };

const JAZZ = { title: "Jazz Night", starts_at: "2099-01-08T18:00:00Z" };
// A date with no time: 23:59 in Berlin.
const MARKET = { title: "Market", starts_at: "2099-01-09T22:59:00Z", has_time: false };
const JAZZ_REMINDER = "Jazz Night 2099-01-08T16:00:00.000Z";
const MARKET_REMINDER = "Market 2099-01-09T08:00:00.000Z";

function expectReminders(...expected: string[]) {
  const line = ({ content, trigger }: Request) => `${content.title} ${trigger.date.toISOString()}`;
  return waitFor(() => expect((centre.scheduled as Request[]).map(line)).toEqual(expected));
}

async function launchWithTwoEvents() {
  const [ana, jazz, market] = await Promise.all([
    addReadyMember("Ana"),
    server.addEvent(JAZZ),
    server.addEvent(MARKET),
  ]);
  for (const id of [jazz, market])
    await server.call(ana, routes.markEvent, { params: { id }, body: { kind: "going" } });
  await launchApp(ana);
  await expectReminders(JAZZ_REMINDER, MARKET_REMINDER);
  await waitFor(async () =>
    expect(await server.query(`SELECT FROM presence WHERE user_id = '${ana.id}'`)).toHaveLength(1),
  );
  return { jazz, market };
}

async function change(eventId: string, assignment: string) {
  await server.query(`UPDATE events SET ${assignment} WHERE id = '${eventId}'`);
  await control("announceEventChanges", eventId);
}

test("reminders follow a move, a cancellation and an unmarking, and a tap opens the event", async () => {
  const { jazz, market } = await launchWithTwoEvents();
  expect(centre.scheduled[0].content.body).toMatch(/Jan.* (19:00|7:00 PM) at Blue Hall\. Confirm the details/);

  await change(jazz, "starts_at = '2099-01-08T20:00:00Z'");
  await expectReminders("Jazz Night 2099-01-08T18:00:00.000Z", MARKET_REMINDER);
  await change(jazz, "status = 'cancelled'");
  await expectReminders(MARKET_REMINDER);
  await waitFor(() =>
    expect(centre.shown.at(-1)).toMatchObject({ content: { body: "This event has been cancelled." } }),
  );

  expect(centre.scheduled).toMatchObject([{ content: { data: { eventId: market } } }]);
  act(() => centre.tap(centre.scheduled[0]));
  expect(await screen.findByRole("heading", { name: "Market" })).toBeOnTheScreen();
  await press("Going", "checkbox");
  await expectReminders();
});

test("reminders follow their toggle, and go at sign-out", async () => {
  await launchWithTwoEvents();
  await press("Settings");

  await press(/^Event reminders/, "switch");
  await expectReminders();
  await press(/^Event reminders/, "switch");
  await expectReminders(JAZZ_REMINDER, MARKET_REMINDER);

  await press(/^Sign out/);
  await expectReminders();
});

test("only the 60 soonest are planned, and none for an event that is unlisted or too close", () => {
  const now = new Date("2030-01-01T00:00:00Z");
  const inHours = (hours: number) => ({
    title: String(hours),
    startsAt: new Date(now.getTime() + hours * 3_600_000).toISOString(),
    hasTime: true,
    status: "scheduled",
    listed: hours !== 3,
    interest: { kind: "interested" },
  });
  const events = Array.from({ length: 100 }, (_, index) => inHours(100 - index)) as ListedEvent[];

  expect(planReminders(events, now).map(({ title }) => Number(title))).toEqual(
    Array.from({ length: 60 }, (_, index) => index + 4),
  );
});
