import { expect, test } from "vitest";
import { importScene } from "../../../../../testing/importing";

const calendar = (lines: string) =>
  Buffer.from(`BEGIN:VCALENDAR\nBEGIN:VEVENT\nUID:one\nSUMMARY:Jazz Night\n${lines}\nEND:VEVENT\nEND:VCALENDAR\n`);

test("tonight's date, once removed from its series, is cancelled with all its days at the next import", async () => {
  const { sync, list, read, mark } = await importScene();
  const weekly = "DTSTART:20300603T180000Z\nDTEND:20300604T200000Z\nRRULE:FREQ=WEEKLY;COUNT=2";
  await sync("club", calendar(weekly), "ical");
  const ids = (await list()).map(({ id }) => id);
  expect(ids).toHaveLength(4);
  await mark(ids[0]!);

  await sync("club", calendar(`${weekly}\nEXDATE:20300603T180000Z`), "ical");
  expect((await list()).map(({ id }) => id)).toEqual(ids.slice(2));
  expect([await read(ids[0]!), await read(ids[1]!)]).toMatchObject([{ status: "cancelled" }, { status: "cancelled" }]);
});
