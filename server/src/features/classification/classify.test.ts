import { category } from "@meetup/contract";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { agreeOn, classify, type Evidence, type Hold, type SourceHints, type Verdict } from ".";

type Given = Partial<Evidence> & { hour?: number };

function listing({ hour = 14, ...given }: Given): Evidence {
  const blank = { title: "", description: "", weakGenre: "", organiser: "", venueName: "Number Nine", addressText: "" };
  const times = { startsAt: Date.UTC(2030, 5, 7, hour + 5), endsAt: null, hasTime: true, utcOffsetMinutes: -300 };
  return { ...blank, genres: [], audience: [], ...times, ...given };
}

const verdictsOn = (given: Given[], source: Partial<SourceHints> = {}): Verdict[] =>
  classify(given.map(listing), { type: "ical", label: "What's on", ...source });
const verdictOn = (given: Given, source?: Partial<SourceHints>): Verdict | undefined => verdictsOn([given], source)[0];
const titled = (...titles: string[]): Given[] => titles.map((title) => ({ title }));
const library = { venueName: "Elm Street Library" };

describe("holds", () => {
  test.each<Given>([
    ...titled(
      "Toddler Tunes",
      "Drop-in for Teens",
      "Origami for Grades 2-4",
      "Junior High Basketball",
      "Ballet I (6-8yrs)",
    ),
    ...titled("Girls Soccer vs Central", "Drawing Basics (8-12)", "Paw Patrol Live!", "Märchen für Kinder"),
    { title: "Pond Dipping", description: "A morning for five- to eight-year-olds." },
    { title: "Dungeons & Dragons", hour: 19, description: `${"Bring dice. ".repeat(200)}Ages 12-17.` },
    { title: "Make It Monday", audience: ["Kids"] },
    { title: "Make It Monday", description: "Glue and glitter.\nAudience: Tweens" },
    { title: "Lego", ...library },
    { title: "Marimba Concert", hour: 10, genres: ["Family Series"] },
    { title: "Acorn Craft", ...library },
    { title: "Bubble Science", venueName: "Lakeside Children's Museum" },
    ...titled("Harbour Crafts for Kids", "Sing & Play with Mommy & Me"),
    { title: "Tiny Twirlers", hour: 10, venueName: "Hill Community Center" },
    { title: "Pond Dipping", description: "Ages 2-4 with an adult." },
    { title: "Three Authors", description: "New adventures for readers 8-12." },
    { title: "Cookie Afternoon", description: "Children ice a biscuit and hear a story." },
  ])("%o is for children", (given) => expect(verdictOn(given)?.hold?.kind).toBe("children"));

  test.each<Given>([
    ...titled(
      "Noon AA meeting",
      "NA",
      "Tuesday Al-Anon",
      "Autumn Grief Support Group",
      "Mobile Food Pantry",
      "Yoga for Cancer Survivors",
    ),
    { title: "Sunrise Group", hour: 20, description: "An open meeting of Alcoholics Anonymous." },
    { title: "Widows", hour: 20, venueName: "Millpond Parish Hall" },
    { title: "Tuesday Supper", description: "A free hot meal for anyone in need." },
    { title: "Second Look", description: "A gallery morning for people with early stage dementia." },
    { title: "Keep It Simple Group", hour: 19, venueName: "Millpond Church" },
    { title: "Riverside AA", hour: 19 },
    { title: "Breathing Better Class", venueName: "Valley Medical Center" },
    { title: "The Basket", description: "Groceries for eligible households." },
  ])("%o is sensitive", (given) => expect(verdictOn(given)?.hold?.kind).toBe("sensitive"));

  test.each<Given>([
    ...titled(
      "Borough Council Meeting",
      "County Planning Commission",
      "Utilities Board",
      "OPEN HOURS 1-4PM",
      "Thursday Office Hours",
    ),
    ...titled(
      "$3 Drafts",
      "Village Offices Closed",
      "No School - Winter Recess",
      "Pool closes at 2pm today",
      "Labor Day",
    ),
    { title: "Closed for a private event", hour: 20, venueName: "Blue Music Hall" },
    { title: "Excel for Managers", ...library },
    { title: "Data Night", venueName: "", description: "We meet via Zoom." },
    ...titled("Ambassadors Meeting", "Landlord Training", "Food Handler Recertification", "Grounds Team"),
  ])("%o is an errand", (given) => expect(verdictOn(given)?.hold?.kind).toBe("errand"));

  test.each<Given>([
    ...titled(
      "Virtual Mutiny",
      "Labor Day Picnic",
      "Board Game Meeting",
      "Walk to End Alzheimer's",
      "Family History Workshop",
    ),
    { title: "The Paper Boat Kids", description: "The folk duo in concert." },
    { title: "Cancer Bats", hour: 20, description: "Doors at 7, with special guests." },
    { title: "The Bakery Is Closed: a comedy", hour: 19, description: "A new play in two acts." },
    { title: "Children of Men", hour: 19, venueName: "Star Cinema" },
    {
      title: "Maple Street Fair",
      description: "Family-friendly, with a bounce house for kids. Children under 12 free.",
    },
    { title: "Apple Picking", description: "$10 for adults, $5 ages 3-12." },
    { title: "Adult Lego Night", ...library },
    { title: "Drag Story Hour", hour: 21, description: "21+" },
    { title: "Shark Feeding", audience: ["Children", "Teens", "Adults"] },
    { title: "Women's Soccer vs State - Youth Night" },
    { title: "Food Bank Benefit Concert", hour: 19 },
    { title: "Mira Voss", hour: 20, genres: ["Music"], description: "Those 13 to 15 years old come with an adult." },
    { title: "Mira Voss", description: "Children's priced tickets are for ages 3 to 9." },
    { title: "Author Talk", description: "Also streamed via Zoom." },
    ...titled("Quilters Monthly Meeting", "Strength Training", "Pickleball Clinic"),
    { title: "Mini Golf Open", hour: 10, venueName: "Hill Park" },
    ...titled("Nas", "Mira Voss + Support", "Live in the Warehouse District", "Owls vs Foxes: Cap Giveaway"),
    { title: "Yoga Class", venueName: "Summit Health Club" },
    { title: "Ghost Walk", description: "Not recommended for young children." },
    { title: "The Long Way", description: "A film about a man with dementia." },
    { title: "Harvest Festival", description: "Cider, bands and rides for children." },
    { title: "Soup Night", description: "Benefits the food bank." },
  ])("%o is an outing", (given) => expect(verdictOn(given)?.hold).toBeNull());

  test("the reason names the words and where they stood", () => {
    expect(verdictOn({ title: "Pond Dipping", description: "Ages 5-8" })?.hold?.reason).toBe(
      'It is for children, teenagers or their parents: its description says "Ages 5-8".',
    );
  });

  test("an innocent title is held in a source of food aid, and not in a mixed one", () => {
    const aid = titled(
      ...["North", "South", "East", "West", "Hill", "Lake", "Mill"].map((side) => `${side} Food Pantry`),
    );
    const shows = titled(...Array.from({ length: 20 }, (_, index) => `Jazz Night ${index}`));
    const innocent = { title: "The Open Door" };
    expect(verdictsOn([innocent, ...aid])[0]?.hold).toMatchObject({ kind: "sensitive", bySource: true });
    expect(verdictsOn([innocent, ...aid, ...shows])[0]?.hold).toBeNull();
  });

  test("a calendar of meetings holds a bare name, and not its parade", () => {
    const bodies = Array.from({ length: 12 }, (_, ward) => ({ title: `Ward ${ward} Advisory Board` }));
    const kinds = verdictsOn([...titled("Harbour Works", "Lantern Parade"), ...bodies]).map(({ hold }) => hold?.kind);
    expect(kinds.slice(0, 2)).toEqual(["errand", undefined]);
  });

  test("a series counts once in what its source is like", () => {
    const daily = Array.from({ length: 300 }, (_, day) => ({ title: "Food Pantry", startsAt: Date.UTC(2030, 0, day) }));
    expect(verdictsOn([{ title: "The Open Door" }, ...daily])[0]?.hold).toBeNull();
  });

  test("a play is for children if it runs only by day, and its matinee is not if it also runs at night", () => {
    const run = (title: string, hours: number[]): (Hold["kind"] | undefined)[] =>
      verdictsOn(hours.map((hour) => ({ title, hour, venueName: "Mill Playhouse" }))).map(({ hold }) => hold?.kind);
    expect(run("The Lost Mitten", [10, 13])).toEqual(["children", "children"]);
    expect(run("Baby Doll", [14, 20])).toEqual([undefined, undefined]);
  });
});

describe("a source's own words", () => {
  const given = [
    { title: "Jazz Nights" },
    { title: "Late Set", genres: ["JAZZ"] },
    { title: "Jazzercise" },
    { title: "Jazz for Toddlers" },
    { title: "Supper", description: "With jazz. Members only!" },
  ];
  const kindsWith = (source: Partial<SourceHints>) => verdictsOn(given, source).map(({ hold }) => hold?.kind);

  test("include keeps only listings with a whole word, and lifts no hold", () => {
    expect(kindsWith({ include: ["jazz"] })).toEqual([undefined, undefined, "excluded", "children", undefined]);
  });

  test("exclude wins over include, and takes phrases and plurals", () => {
    const kinds = kindsWith({ include: ["jazz"], exclude: ["members only", "night"] });
    expect(kinds).toEqual(["excluded", undefined, "excluded", "children", "excluded"]);
    expect(verdictOn({ title: "Café Bingo" }, { exclude: ["cafe"] })?.hold?.reason).toContain('"cafe"');
  });
});

describe("categories", () => {
  test.each<[Given, string]>([
    [{ title: "A Recital of Chamber Music", genres: ["Performances, shows, and films"] }, "concert"],
    [{ title: "Mira Voss", hour: 20, venueName: "Blue Music Hall" }, "concert"],
    [{ title: "Trivia Night", hour: 20, venueName: "Blue Music Hall" }, "community"],
    [{ title: "Mira Voss", hour: 20, description: "A stand-up comedian on her first tour." }, "comedy"],
    [{ title: "Quillon", hour: 19, genres: ["Film", "Rex-Theatre"], venueName: "Rex Theatre" }, "film"],
    [{ title: "Owls vs Foxes" }, "sports"],
    [{ title: "Garlicfest" }, "festival"],
    [{ title: "Watercolour Workshop" }, "arts"],
    [{ title: "Wine Tasting" }, "food"],
    [{ title: "Techno Rave", hour: 23 }, "nightlife"],
    [{ title: "Quillon" }, "other"],
  ])("%o is %s", (given, expected) => expect(verdictOn(given)?.category).toBe(expected));

  test("a bare name takes after the rest of its source", () => {
    const among = (...titles: string[]) => verdictsOn(titled("Mira Voss", ...titles))[0]?.category;
    expect(among("Comedy Night", "Improv Jam", "Stand-up Showcase", "Roast Battle")).toBe("comedy");
    expect(among("Group Ride", "Trail Run", "Ridge Hike", "Sunrise Yoga")).toBe("sports");
  });

  test("a stated category is believed, and a calendar's tag is weighed", () => {
    const given = { title: "Symphony Concert", description: "The orchestra plays Brahms.", genres: ["Community"] };
    expect(["json", "ical"].map((type) => verdictOn(given, { type })?.category)).toEqual(["community", "concert"]);
  });

  test("a default category yields only to the provider's words", () => {
    const verdicts = verdictsOn([{ title: "Jazz Night" }, { title: "Late", genres: ["Stand-up"] }], {
      defaultCategory: "film",
    });
    expect(verdicts.map((verdict) => verdict.category)).toEqual(["film", "comedy"]);
  });

  test("another language falls back on the provider's words", () => {
    const description =
      "Am Abend zeigen wir eine neue Arbeit aus Wien, danach gibt es ein Gespräch mit allen Gästen im Saal.";
    const verdicts = verdictsOn([
      { title: "Die Art", description, genres: ["Kino"] },
      { title: "Später", description },
    ]);
    expect(verdicts.map((verdict) => verdict.category)).toEqual(["film", "other"]);
  });

  test("any text gets a verdict, whatever the order of the listings", () => {
    const text = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.constantFrom("Kids Yoga", "AA", "ages 1-", "Jazz $5", "(8-12)"),
    );
    const anyListing = fc.record({
      title: text,
      description: text,
      venueName: text,
      genres: fc.array(text, { maxLength: 3 }),
    });
    const property = fc.property(fc.array(anyListing, { maxLength: 6 }), (given) => {
      const verdicts = verdictsOn(given);
      expect(verdictsOn(given.toReversed()).reverse()).toEqual(verdicts);
      for (const verdict of verdicts) {
        expect(category.options).toContain(verdict.category);
        expect(verdict.confidence >= 0 && verdict.confidence <= 1).toBe(true);
      }
    });
    fc.assert(property, { seed: 1 });
  });
});

describe("several sources", () => {
  const listed: Verdict = { category: "concert", confidence: 0.6, hold: null };
  const held = (kind: Hold["kind"], more?: Partial<Hold>): Verdict => ({
    ...listed,
    hold: { kind, reason: "", ...more },
  });
  const kindOf = (...verdicts: Verdict[]) => agreeOn(verdicts).hold?.kind;

  test("one source holds an event as children's or sensitive, and half of them as an errand", () => {
    expect(kindOf(listed, listed, held("children"))).toBe("children");
    expect(kindOf(held("errand"), held("sensitive"), listed)).toBe("sensitive");
    expect([kindOf(listed, held("errand")), kindOf(listed, listed, held("errand"))]).toEqual(["errand", undefined]);
  });

  test("a source's filter binds only that source", () => {
    expect([kindOf(held("excluded"), listed), kindOf(held("excluded"))]).toEqual([undefined, "excluded"]);
  });

  test("an event in both a teens' and an adults' calendar is listed, unless its own words are for children", () => {
    const inBoth = (title: string) =>
      kindOf(...["Library: Teens", "Library: Adults"].flatMap((label) => verdictsOn([{ title }], { label })));
    expect([inBoth("Chess Circle"), inBoth("Chess for Teens")]).toEqual([undefined, "children"]);
  });

  test("a sure category outweighs two guesses, and two guesses a third", () => {
    const comedy = (confidence: number): Verdict => ({ category: "comedy", confidence, hold: null });
    expect([1, 0.6].map((sure) => agreeOn([comedy(sure), listed, listed]).category)).toEqual(["comedy", "concert"]);
  });
});
