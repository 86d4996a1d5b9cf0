import { expect, test } from "vitest";
import { clean } from "../../../../testing/sources";
import type { RawRecord } from "../sources";

const one = (record: Partial<RawRecord>) => clean([record]).events[0];

test.each([
  [
    "## Line-up ##\n**Owls** and *Larks*, __late__\n\n---\n* one\n* two",
    "Line-up\nOwls and Larks, late\n\n• one\n• two",
  ],
  ["***Bring shoes.** Free\\! 5\\-7pm **cut sh", "Bring shoes. Free! 5-7pm cut sh"],
  ["**Owls: *Dusk*** on Friday\\, 8pm", "Owls: Dusk on Friday, 8pm"],
  ["\u001b[32mGreen\u001b[0m", "Green"],
  ["M*A*S*H, f**k, 2 * 3, @the_night_owls, #1", "M*A*S*H, f**k, 2 * 3, @the_night_owls, #1"],
  ["[**Map**](https://example.org/a_b_c) ![](https://example.org/i.png)", "Map (https://example.org/a_b_c)"],
  ["**[www.example.org](https://www.example.org/)**", "https://www.example.org/"],
  ['Get <a href="https://example.org/t?utm_source=x">tickets</a>.', "Get tickets (https://example.org/t)."],
  ['<a href="javascript:x()">Tickets</a> [here](javascript:x)', "Tickets here"],
  ["<ul><li><p>One</p></li><li>Two</li></ul>", "• One\n\n• Two"],
  ['Cost: {"cost":null,"is_free":true}. A fine night.', "A fine night."],
  ['{"blocks":[{"type":"p","text":"One"},{"text":"Two"}]}', "One\nTwo"],
  ['[vc_row width="1"]Chris [vocals] {{first_name}}#_EVENTNOTES[/vc_row]', "Chris [vocals]"],
  ["Jazz Night\nA fine night. […]\nThe post Jazz Night appeared first on Club.", "A fine night…"],
  ["Free\n\nInterested: 0\n-::~:~::~:~\nJoin with Google Meet", "Free"],
  ["Jazz Night at Blue Hall at 2030-06-07T20:00:00+0200", ""],
])("%j reads %j", (description, expected) => expect(one({ description })?.description).toBe(expected));

test("a long description is not cut in the middle of a link", () => {
  const description = `${"a ".repeat(2490)}https://example.org/a/long/address/of/tickets`;
  expect(one({ description })?.description).toMatch(/a a…$/);
});

test.each([
  "**Jazz Night**",
  "Jazz Night - https://example.org/e",
  "[Jazz Night](https://example.org/e)",
  "Jazz Night {{date}}",
])("the title %s is Jazz Night", (title) => expect(one({ title })?.title).toBe("Jazz Night"));

test.each([
  ["www.example.org/where", "", ""],
  ["See description for details", "", ""],
  ["52.5201, 13.4049", "", ""],
  ['{"name":"Blue Hall","address":{"streetAddress":"12 Oak St"}}', "Blue Hall", "12 Oak St"],
  ["Blue Hall,12 Oak St, Tempe, AZ 85281, Tempe, AZ, https://example.org/e", "Blue Hall", "12 Oak St, Tempe, AZ 85281"],
  ["Blue Hall 12 Oak Street, 2nd Floor", "Blue Hall", "12 Oak Street, 2nd Floor"],
  ["New York, New York", "", "New York, New York"],
])("the place %s is %j at %j", (location, venueName, addressText) => {
  expect(one({ location })).toMatchObject({ venueName, addressText });
});

test("an event with no venue names its host, and a group's name does not open its description", () => {
  expect(one({ description: "Hosted by: Owl Club, Sam" })?.organiser).toBe("Owl Club");
  expect(one({ organiser: "Owl Club", description: "Owl Club\nA fine night." })?.description).toBe("A fine night.");
});

test("a field of nothing but one mark, however long, is cleaned", () => {
  for (const mark of [" ", "\n", "*", "[", "{", "\\"])
    expect(one({ description: mark.repeat(2_000_000) })?.description.length).toBeLessThanOrEqual(5000);
});
