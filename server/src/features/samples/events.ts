import { KM_PER_DEGREE } from "../../infrastructure/geo";
import type { Services } from "../../infrastructure/services";
import { DAY, shifted, utcDate } from "../../infrastructure/time";
import { cityById } from "../cities";
import { importRecords } from "../importing";
import { readSampleData, type SampleEvent } from "./sampleData";

export const SAMPLE_SOURCE = { id: "sample-events", label: "Sample events" };

const DAYS_AHEAD = 14;
// Each sample comes round this often, on days fixed by the calendar, so a marked event keeps its date.
const CYCLE_DAYS = 10;

function toRecord(sample: SampleEvent, cityId: string, date: string): object {
  const city = cityById(cityId);
  if (!city) throw new Error(`The sample city ${cityId} is not in the city list.`);
  const bearing = [...sample.venue].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const degrees = sample.km / KM_PER_DEGREE;
  return {
    providerId: `${cityId}/${date}/${sample.title}`,
    title: sample.title,
    category: sample.category,
    description: `${sample.description}\n\nThis is a sample, not a real event.`,
    startsAt: sample.time ? `${date}T${sample.time}` : date,
    timeZone: city.timeZone,
    venueName: sample.venue,
    addressText: `Example Street ${(bearing % 90) + 1}, ${city.name}`,
    lat: city.lat + degrees * Math.cos(bearing),
    lng: city.lng + (degrees * Math.sin(bearing)) / Math.cos((city.lat * Math.PI) / 180),
    cityId,
    officialUrl: "https://example.org/",
  };
}

/** Sends the coming weeks' sample events through the same pipeline as any provider's. */
export async function importSampleEvents(services: Services): Promise<void> {
  const { cities, events } = await readSampleData();
  const records: object[] = [];
  for (let ahead = -1; ahead <= DAYS_AHEAD; ahead++) {
    const day = shifted(services.clock(), ahead * DAY);
    const dayNumber = Math.floor(day.getTime() / DAY);
    cities.forEach((cityId, cityPlace) => {
      const due = events.filter((_, place) => (dayNumber + cityPlace - place) % CYCLE_DAYS === 0);
      records.push(...due.map((sample) => toRecord(sample, cityId, utcDate(day))));
    });
  }
  await importRecords(services, SAMPLE_SOURCE, records);
}
