import type { EventChanges } from "@meetup/contract";
import { checkCoordinates, type Point } from "./coordinates";
import { uploadPoster } from "./desk.service";
import type { EventValues, FormField } from "./eventForm";
import { writeEnd, writeStart } from "./typedTimes";

/** The request for these fields. The poster goes last, once all that the phone can check is right. */
export async function bodyOf(values: EventValues, fields: FormField[], near?: Point): Promise<EventChanges> {
  const { startsAt, endsAt, cityId, lat, posterId, status, timeZone } = values;
  const written = {
    ...values,
    startsAt: writeStart(startsAt),
    endsAt: writeEnd(endsAt, startsAt),
    cityId: cityId.id,
    status: status === "cancelled" ? status : "scheduled",
    timeZone: timeZone.trim() || null,
    lat: null,
  };
  return {
    ...Object.fromEntries(fields.map((field) => [field, written[field]])),
    ...(fields.includes("lat") && lat.trim() ? await checkCoordinates("lat", lat, near) : {}),
    posterId: posterId && (await uploadPoster(posterId)),
  };
}
