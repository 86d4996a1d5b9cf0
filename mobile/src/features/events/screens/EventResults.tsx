import type { EventSummary, LocationSetting } from "@meetup/contract";
import { useCallback, useMemo, useState, type ReactElement } from "react";
import useLatestCallback from "use-latest-callback";
import { NotLoaded } from "@/components/feedback/Loaded";
import { useAction, type Action } from "@/hooks/useAction";
import { useOnline } from "@/hooks/useOnline";
import type { EventsTabProps } from "@/navigation/types";
import { WhileFocused } from "@/navigation/WhileFocused";
import { chooseCity } from "@/features/location/services/location.service";
import { Agenda } from "@/features/events/components/Agenda";
import { DatesSheet } from "@/features/events/components/DatesSheet";
import { DayStrip } from "@/features/events/components/DayStrip";
import { EventTile } from "@/features/events/components/EventTile";
import { FilterChips } from "@/features/events/components/FilterChips";
import { MonthSheet } from "@/features/events/components/MonthSheet";
import { MoreEvents } from "@/features/events/components/MoreEvents";
import { NoEvents } from "@/features/events/components/NoEvents";
import { PicksRow } from "@/features/events/components/PicksRow";
import { useBrowsing } from "@/features/events/hooks/useBrowsing";
import { useOtherDates, useSuggestions } from "@/features/events/hooks/useEvents";
import { useNow } from "@/features/events/hooks/useNow";
import { toggleWhen, type Filters, type When } from "@/features/events/services/filters";
import { whyEmpty } from "@/features/events/services/wording";

type Props = {
  navigation: EventsTabProps<"Events">["navigation"];
  location: LocationSetting;
  filters: Filters;
  refresh: Action<void>;
  onApply: (filters: Filters) => void;
  onOpenFilters: () => void;
};

/** The part of the Events screen that needs a place to look in: days, picks and the list. */
export function EventResults({ navigation, location, refresh, onApply, onOpenFilters, ...asked }: Props): ReactElement {
  const [online, now] = [useOnline(), useNow()];
  const { list, filters, rows, picks, today } = useBrowsing(location, asked.filters, now);
  const suggestions = useSuggestions(location, filters, rows?.shown.length === 0);
  const travel = useAction(chooseCity, { onSuccess: () => onApply({ radiusKm: filters.radiusKm }) });
  const [choosingDay, setChoosingDay] = useState(false);
  const [show, setShow] = useState<EventSummary>();
  const dates = useOtherDates(show);

  // These keep their identity, so that a reply or a keystroke does not draw every day and tile again.
  const when = useMemo(() => ({ range: filters.range, day: filters.day }), [filters.range, filters.day]);
  const chooseWhen = useLatestCallback((chosen: When) => onApply(toggleWhen(filters, chosen)));
  const openMonth = useCallback(() => setChoosingDay(true), []);
  const openEvent = useLatestCallback((eventId: string) => navigation.navigate("Event", { eventId }));
  const renderEvent = useCallback(
    (event: EventSummary) => (
      <EventTile
        event={event}
        now={now}
        onPress={() => openEvent(event.id)}
        onMoreDates={rows?.withMoreDates.has(event.id) ? () => setShow(event) : undefined}
      />
    ),
    [now, rows, openEvent],
  );
  // Joins a fetch that is under way, where the default would cancel it.
  const loadMore = (): void => void list.fetchNextPage({ cancelRefetch: false });

  function closeDates(chosenId?: string): void {
    setShow(undefined);
    if (chosenId) openEvent(chosenId);
  }

  const empty = (
    <NoEvents
      why={whyEmpty(filters, location.lat === null && location.city ? location.city.name : "you")}
      suggestions={suggestions.data}
      loading={suggestions.isLoading}
      disabled={travel.disabled}
      onApply={onApply}
      onTravel={travel.run}
      onChooseCity={() => navigation.navigate("CityPicker")}
      onLookAgain={() => refresh.run()}
    />
  );

  return (
    <>
      <DayStrip today={today} chosen={when} disabled={!online} onChoose={chooseWhen} onOpenMonth={openMonth} />
      <FilterChips filters={filters} disabled={!online} onApply={onApply} onOpenSheet={onOpenFilters} />
      {rows ? (
        <WhileFocused>
          <Agenda
            // Another place or filter starts at the top.
            key={JSON.stringify([location.mode, location.cityId, filters])}
            events={rows.shown}
            now={now}
            renderEvent={renderEvent}
            header={<PicksRow picks={picks} onOpen={openEvent} />}
            empty={empty}
            footer={
              list.hasNextPage ? <MoreEvents online={online} loading={list.isFetching} onPress={loadMore} /> : undefined
            }
            refreshing={refresh.busy}
            onRefresh={online ? () => refresh.run() : undefined}
            onEndReached={list.hasNextPage ? loadMore : undefined}
          />
        </WhileFocused>
      ) : (
        <NotLoaded query={list} />
      )}
      {choosingDay && (
        <MonthSheet
          today={today}
          chosen={filters}
          onChoose={({ range, day }) => onApply({ ...filters, range, day })}
          onClosed={() => setChoosingDay(false)}
        />
      )}
      {show && <DatesSheet title={show.title} dates={dates} onClosed={closeDates} />}
    </>
  );
}
