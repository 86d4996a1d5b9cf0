import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { EventNewsNotice } from "@/features/notifications/components/EventNewsNotice";
import { useEventNews } from "@/features/notifications/hooks/useEventNews";

/** Above every tab, one piece at a time. */
export function EventNewsBar(): ReactElement | null {
  const navigation = useNavigation();
  const { news, dismiss } = useEventNews();
  const [first, ...others] = news;
  if (!first) return null;
  return (
    <EventNewsNotice
      news={first}
      more={others.length}
      disabled={dismiss.disabled}
      onDismiss={() => dismiss.run(first.id)}
      onOpen={() => {
        if (!dismiss.disabled) dismiss.run(first.id);
        navigation.navigate("Event", { eventId: first.event.id });
      }}
    />
  );
}
