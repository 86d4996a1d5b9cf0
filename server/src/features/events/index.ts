import { routes } from "@meetup/contract";
import { sql } from "../../infrastructure/database";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import type { Services } from "../../infrastructure/services";
import { calendarFile } from "./calendar";
import { pastCutoff } from "../eventRules";
import { listEvents } from "./listEvents";
import { NEW_PEOPLE_MAIL, queueNewPeopleMail } from "./newPeopleMail";
import { listOtherDates } from "./otherDates";
import { listOwnEvents, readEvent } from "./readEvents";
import { searchFor } from "./search";
import { suggestEvents } from "./suggestions";

export { describeEvent, eventColumns, joinMark, lastSyncedAt, type SummaryRow } from "./eventRows";
export { bandToMeet } from "./peopleToMeet";
export { readEvent, readPublicEvent } from "./readEvents";
export { allAnswers, answers, IN_THE_EVENING, LOCAL_START, searchFor, type Search } from "./search";
export { lastVisit, recordVisit } from "./visits";

async function forgetMovesOfPastEvents({ db, clock }: Services): Promise<void> {
  await db.run(
    sql`DELETE FROM event_moves USING events e WHERE e.id = event_id AND e.starts_at <= ${pastCutoff(clock())}`,
  );
}

export const eventsFeature: Feature = {
  endpoints: [
    endpoint(routes.listEvents, (services, { viewer, query }) => listEvents(services, viewer, query)),
    endpoint(routes.suggestEvents, async ({ db, clock }, { viewer, query }) =>
      suggestEvents(db, await searchFor(db, viewer, query, clock())),
    ),
    endpoint(routes.readEvent, (services, { viewer, params }) => readEvent(services, viewer, params.id)),
    endpoint(routes.listEventDates, (services, { viewer, params, query }) =>
      listOtherDates(services, viewer, params.id, query),
    ),
    endpoint(routes.listOwnEvents, (services, { viewer, query }) => listOwnEvents(services, viewer, query.cursor)),
    endpoint(routes.readEventCalendar, (services, { params, query }) => calendarFile(services, params.id, query.key)),
  ],
  jobs: [
    { name: "forget-event-moves", cron: "41 3 * * *", run: forgetMovesOfPastEvents },
    { name: "queue-new-people-mail", cron: "*/15 * * * *", run: queueNewPeopleMail },
  ],
  mails: [NEW_PEOPLE_MAIL],
};
