import { foldText } from "../../../../infrastructure/text";

/** The headers that each column goes by, the most telling first, compared without case, accents and spaces. */
const HEADERS = {
  id: "id, provider id, event id, uid",
  title:
    "title, event title, event name, event, name, subject, show title, show name, show, what, whats on, act, artist, artists, artist name, band, bands, band name, headliner, performer, lineup, gig, film, film title, performance, activity, summary, titel, veranstaltung, titre, evenement, titulo, evento",
  date: "start date, date, starts at, event date, date time, date and time, start date time, when, begin date, date start, datum, startdatum, fecha, data, start, starts, begin, beginn, from, day, tag",
  time: "start time, time, show time, event time, time start, begin time, uhrzeit, zeit, startzeit, heure, hora, start, starts, starts at, begin, begins, beginn, from, von, hours, show",
  doors: "doors, doors open, door time, doors time, einlass",
  endDate: "end date, date end, end date time, last day, enddatum",
  end: "end time, ends at, end, ends, time end, finish, finish time, until, till, to, ende, bis, endzeit, fin",
  allDay: "all day, all day event, ganztagig",
  timeZone: "time zone, tz, zeitzone",
  venue: "venue, venue name, place, location name, veranstaltungsort, lieu, lugar",
  location: "location, where, ort",
  address: "address, address text, venue address, street address, street, adresse, strasse, direccion",
  city: "city, town, venue city, stadt, ville, ciudad",
  region: "state, province, region",
  postcode: "postcode, postal code, zip, zip code, plz",
  cityId: "city id",
  lat: "lat, latitude",
  lng: "lng, lon, long, longitude",
  description: "description, event description, details, about, info, blurb, summary, beschreibung, descripcion",
  category:
    "category, categories, event category, type, event type, genre, genres, kind, kategorie, categorie, categoria",
  tags: "tags, keywords",
  audience: "audience, ages, age, age limit, age range, age group, age restriction, zielgruppe, alter",
  organiser: "organiser, organizer, host, hosted by, promoter, presented by, veranstalter, organisateur",
  url: "url, official url, link, event url, event link, website, event website, web, page, more info, ticket link, ticket url, tickets",
  image: "image, image url, picture, photo, poster, flyer, bild",
  status: "status, event status",
  cancelled: "cancelled, canceled, abgesagt",
  private: "private",
};

export type Column = keyof typeof HEADERS;
export type Columns = Partial<Record<Column, number>>;

/** "Date (DD/MM/YYYY)" is "date". */
function keyOf(header: string): string {
  return foldText(header.slice(0, 100).replace(/\(.*\)/s, "")).replaceAll(" ", "");
}

/** "Date of event", "Event date" and "Date / day" all go by "date" too. */
function keysOf(header: string): string[] {
  const [lead = ""] = header
    .slice(0, 100)
    .replace(/\(.*\)/s, "")
    .split("/");
  const named = keyOf(lead).replace(/^(.+)of(?:the)?event$/, "event$1");
  return [keyOf(header), named, named.replace(/^event/, "")];
}

const KEYS = Object.entries(HEADERS).map(
  ([column, names]) => [column as Column, names.split(", ").map(keyOf)] as const,
);

/** Where each column is, if the row is a header: one that names a title and a date. */
export function columnsIn(row: string[]): Columns | undefined {
  const keys = row.map(keysOf);
  const columns: Columns = {};
  for (const [column, names] of KEYS) {
    const index = names.map((name) => keys.findIndex((cell) => cell.includes(name))).find((found) => found >= 0);
    if (index === undefined) continue;
    columns[column] = index;
    keys[index] = [];
  }
  return columns.title !== undefined && columns.date !== undefined ? columns : undefined;
}
