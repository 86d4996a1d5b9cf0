import type { EventSummary, LocationSetting, PickedEvent } from "@meetup/contract";
import dayjs, { type Dayjs } from "dayjs";
import { useMemo, useState } from "react";
import { useOnline } from "@/hooks/useOnline";
import type { PagedQuery } from "@/hooks/usePagedQuery";
import { foldRepeats } from "@/features/events/services/agenda";
import { lastSavedList } from "@/features/events/services/events.service";
import { atVenue } from "@/features/events/services/eventTimes";
import type { Filters } from "@/features/events/services/filters";
import { useEventList, usePicks } from "./useEvents";

// Above a list this short, picks would only repeat it.
const SHORT_LIST = 5;

type Browsing = {
  list: PagedQuery<EventSummary>;
  /** Those of the rows. With no network they may be the last saved list's, and not the ones that were asked for. */
  filters: Filters;
  rows: ReturnType<typeof foldRepeats> | undefined;
  picks: PickedEvent[] | "loading";
  /** The date where the events are, which need not be the phone's. */
  today: Dayjs;
};

/** What the Events screen shows for a place and filters. */
export function useBrowsing(location: LocationSetting, wanted: Filters, now: number): Browsing {
  const list = useEventList(location, wanted);
  const picks = usePicks(location, wanted);
  const online = useOnline();
  const saved = useMemo(() => (list.data || online ? undefined : lastSavedList()), [list.data, online]);
  const events = list.data ?? saved?.events;
  const rows = useMemo(() => events && foldRepeats(events), [events]);

  const [offsetMinutes, setOffsetMinutes] = useState(() => dayjs().utcOffset());
  const listedOffset = events?.[0]?.currentOffsetMinutes ?? offsetMinutes;
  if (listedOffset !== offsetMinutes) setOffsetMinutes(listedOffset);

  const today = useMemo(() => atVenue(now, offsetMinutes).startOf("day"), [now, offsetMinutes]);
  const worthPicking = (rows?.shown.length ?? 0) > SHORT_LIST;
  return {
    list,
    filters: saved?.filters ?? wanted,
    rows,
    picks: worthPicking ? (picks.data ?? (picks.isLoading ? "loading" : [])) : [],
    today,
  };
}
