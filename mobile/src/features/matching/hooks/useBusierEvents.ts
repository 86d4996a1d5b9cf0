import type { ListedEvent } from "@meetup/contract";
import { useQuery } from "@tanstack/react-query";
import { useAccount } from "@/features/account/hooks/useAccount";
import { eventKeys } from "@/features/events/services/eventKeys";
import { fetchEventPage } from "@/features/events/services/events.service";

const OFFERED = 3;

/** Of the next events near the member that have people, those with the most, if that is more than `than` has. */
export function useBusierEvents(than: ListedEvent | undefined): ListedEvent[] {
  const { location, profile } = useAccount();
  const { data } = useQuery({
    queryKey: [...eventKeys.all, "withPeople", location],
    queryFn: () => fetchEventPage({ withPeople: true }),
    enabled: than !== undefined,
  });
  if (!than || !data) return [];

  const othersAt = ({ interestedCount, interest }: ListedEvent): number =>
    interestedCount - (interest && !interest.hidden && !profile?.onlyPeopleIWouldSee ? 1 : 0);
  return data.items
    .filter((event) => event.id !== than.id && othersAt(event) > othersAt(than))
    .sort((one, other) => othersAt(other) - othersAt(one))
    .slice(0, OFFERED);
}
