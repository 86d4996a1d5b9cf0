import type { LocationSetting } from "@meetup/contract";
import type { ReactElement } from "react";
import { Loaded } from "@/components/feedback/Loaded";
import { Waiting } from "@/components/feedback/Waiting";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { useOnline } from "@/hooks/useOnline";
import { useEventList } from "@/features/events/hooks/useEvents";
import type { Filters } from "@/features/events/hooks/useFilters";
import { Agenda } from "./Agenda";
import { NoEvents } from "./NoEvents";

type Props = { location: LocationSetting; filters: Filters; onApply: (filters: Filters) => void };

export function EventResults({ location, filters, onApply }: Props): ReactElement {
  const list = useEventList(location, filters);
  const online = useOnline();
  // Joins a fetch that is under way, where the default would cancel it.
  const loadMore = (): void => void list.fetchNextPage({ cancelRefetch: false });

  function footer(): ReactElement | undefined {
    if (!list.hasNextPage) return undefined;
    if (!online) {
      return (
        <Copy variant="meta" tone="muted" centered>
          More will load once you are back online.
        </Copy>
      );
    }
    return list.isFetching ? <Waiting /> : <Button kind="outline" label="Show more" onPress={loadMore} />;
  }

  return (
    <Loaded query={list}>
      {(events) => (
        <Agenda
          // Another place or filter starts at the top.
          key={JSON.stringify([location.mode, location.cityId, filters])}
          events={events}
          empty={<NoEvents location={location} filters={filters} onApply={onApply} />}
          footer={footer()}
          onRefresh={list.refetch}
          onEndReached={list.hasNextPage ? loadMore : undefined}
        />
      )}
    </Loaded>
  );
}
