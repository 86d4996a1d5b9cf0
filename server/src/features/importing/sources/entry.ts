import { category, typedLine } from "@meetup/contract";
import { decodeHTMLStrict } from "entities";
import * as z from "zod";
import { cityById, citiesNamed } from "../../cities";
import { isCharset } from "../fetching/text";

function words(need: string): z.ZodString {
  return z.string(need).trim().min(1, need);
}

function unknownCity(typed: string): string {
  const meant = citiesNamed(typed).map(({ id }) => `"${id}"`);
  const remedy =
    meant.length > 0 ? `did you mean ${meant.slice(0, 3).join(" or ")}?` : 'use an id like "san-francisco"';
  return `there is no city "${typed}"; ${remedy}`;
}

const ID_RULE = 'use letters, digits, "-" and "_", like "jazz-club"';
const ADDRESS = "use a whole address, like https://example.org/events";
const MINUTES = "use a whole number of minutes from 1 to 10080";
const RADIUS = "use a whole number from 1 to 500";
const LAT = "use a number from -90 to 90";
const LNG = "use a number from -180 to 180";

const webAddress = words(ADDRESS)
  .overwrite((url) => url.replace(/^webcals?:/i, "https:"))
  .pipe(z.url({ protocol: /^https?$/, error: ADDRESS }));

const WORD_LIST = 'use a list of at most 200 words or phrases, like ["quiz", "open mic"]';
const wordList = z
  .array(
    words(WORD_LIST)
      .max(100, "use at most 100 characters")
      .regex(/^$|[\p{L}\p{N}]/u, "use at least one letter or digit"),
    WORD_LIST,
  )
  .max(200, WORD_LIST);

const venue = z
  .strictObject(
    {
      name: words("give the venue's name"),
      address: words("give the address as text").optional(),
      lat: z.number(LAT).min(-90, LAT).max(90, LAT).optional(),
      lng: z.number(LNG).min(-180, LNG).max(180, LNG).optional(),
    },
    'use an object like {"name": "Blue Hall", "lat": 52.52, "lng": 13.4}',
  )
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), "give both lat and lng, or neither");

const TYPES = "use json, ical, jsonld, events-calendar, squarespace, csv or ticketmaster";
const sourceType = z.enum(["json", "ical", "jsonld", "events-calendar", "squarespace", "csv", "ticketmaster"], TYPES);
export type SourceType = z.output<typeof sourceType>;

const DATE_ORDER = 'use "dmy" (day first) or "mdy" (month first)';
const CHARSET = 'use the name of a character set, like "windows-1252"';

export const sourceEntry = z
  .strictObject(
    {
      id: words(ID_RULE).regex(/^[\w.-]{0,100}$/, ID_RULE),
      type: words(TYPES).toLowerCase().pipe(sourceType),
      // One that was copied from a page's source may still hold `&#039;`.
      label: typedLine("the name that members see", { min: 1, max: 80 }).transform((text) => decodeHTMLStrict(text)),
      url: webAddress.optional(),
      path: words("give the path of a file").optional(),
      cityId: words('give a city id, like "berlin"')
        .toLowerCase()
        .refine((id) => !id || cityById(id), { error: ({ input }) => unknownCity(String(input)) }),
      everyMinutes: z.int(MINUTES).min(1, MINUTES).max(10_080, MINUTES).default(60),
      radiusKm: z.int(RADIUS).min(1, RADIUS).max(500, RADIUS).optional(),
      /** The official link of events that have none. */
      pageUrl: webAddress.optional(),
      /** Clock times are the venue's, whatever zone or offset they claim. */
      localTimes: z.boolean("use true or false").optional(),
      /** How a spreadsheet's 01/02/2027 is meant. */
      dateOrder: words(DATE_ORDER)
        .toLowerCase()
        .pipe(z.enum(["dmy", "mdy"], DATE_ORDER))
        .optional(),
      /** For a feed or file that declares none, or the wrong one. */
      charset: words(CHARSET).refine(isCharset, CHARSET).optional(),
      /** For events that name no place. */
      defaultVenue: venue.optional(),
      /** Positions of the venues that events name. */
      venues: z.array(venue, "use a list of venues").optional(),
      defaultCategory: z.enum(category.options, `use one of ${category.options.join(", ")}`).optional(),
      include: wordList.optional(),
      exclude: wordList.optional(),
    },
    "use an object with id, type, label, url and cityId",
  )
  .superRefine(({ type, url, path, radiusKm }, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: "custom", path: [field], message });
    if (url && path) refuse("path", "give a url or a path, not both");
    if (!url && !path && type !== "ticketmaster") refuse("url", "give the feed's url, or the path of a file");
    if (radiusKm && type !== "ticketmaster") refuse("radiusKm", "only a ticketmaster source takes a radius");
  });

/** One entry of the sources file. Once loaded, `path` is absolute. */
export type SourceEntry = z.output<typeof sourceEntry>;
