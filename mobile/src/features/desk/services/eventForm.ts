import type { Category, City, ToldEvent } from "@meetup/contract";
import type { LibraryPicture } from "@/services/device/photoLibrary";
import { CATEGORIES } from "@/features/events/services/categories";
import { writeCoordinates } from "./coordinates";
import { describeTime, NO_TIME, typedTimeOf, type TypedTime } from "./typedTimes";

/** Each value goes by the name under which the server complains of it. `lat` holds both coordinates, as they are pasted. */
export type EventValues = {
  title: string;
  startsAt: TypedTime;
  endsAt: TypedTime;
  venueName: string;
  addressText: string;
  cityId: Pick<City, "id" | "name">;
  lat: string;
  category: Category | undefined;
  status: ToldEvent["status"];
  organiser: string;
  officialUrl: string;
  description: string;
  timeZone: string;
  posterId: LibraryPicture | undefined;
};

export type FormField = keyof EventValues;

export const BLANK: EventValues = {
  title: "", startsAt: NO_TIME, endsAt: NO_TIME, venueName: "", addressText: "", cityId: { id: "", name: "" }, lat: "",
  category: undefined, status: "scheduled", organiser: "", officialUrl: "", description: "", timeZone: "", posterId: undefined,
}; // prettier-ignore

export const FIELD_NAMES: Record<FormField, string> = {
  title: "title", startsAt: "start", endsAt: "end", venueName: "venue", addressText: "address", cityId: "city",
  lat: "coordinates", category: "category", status: "status", organiser: "organiser", officialUrl: "link",
  description: "description", timeZone: "time zone", posterId: "poster",
}; // prettier-ignore

export const FORM_FIELDS = Object.keys(BLANK) as FormField[];

export function valuesOf(told: ToldEvent): EventValues {
  const { title, venueName, addressText, category, status, organiser, officialUrl, description, timeZone } = told;
  return {
    ...{ title, venueName, addressText, category, status, organiser, officialUrl, description, timeZone },
    startsAt: typedTimeOf(told.localStart),
    endsAt: typedTimeOf(told.localEnd),
    cityId: { id: told.cityId, name: told.town },
    lat: told.approximate ? "" : writeCoordinates(told),
    posterId: undefined,
  };
}

/** Empty when it has no value. */
export function wordsFor(field: FormField, values: EventValues): string {
  if (field === "startsAt" || field === "endsAt") return describeTime(values[field]);
  if (field === "category") return values.category ? CATEGORIES[values.category].label : "";
  if (field === "cityId") return values.cityId.name;
  return field === "posterId" ? "" : values[field];
}
