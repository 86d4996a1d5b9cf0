import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Touchable } from "@/components/ui/Touchable";
import { size, space } from "@/constants/tokens";
import { useOnline } from "@/hooks/useOnline";
import { useNow } from "@/features/events/hooks/useNow";
import type { KnownEvent } from "@/features/events/services/events.service";
import { longStart, timeAgo } from "@/features/events/services/eventTimes";
import { addToCalendar, isWebLink, openInMaps, openOfficialPage } from "@/features/events/services/outsideLinks";
import { dotted, howFar } from "@/features/events/services/wording";

type FactProps = { icon: IconName; value: string; detail: string; action?: { label: string; run: () => void } };

function Fact({ icon, value, detail, action }: FactProps): ReactElement {
  const content = (
    <>
      <Icon name={icon} tone="muted" />
      <View style={styles.words}>
        <Copy variant="strong">{value}</Copy>
        <Copy variant="meta" tone="muted">
          {action ? `${detail} · ` : detail}
          {action && (
            <Copy variant="label" tone="primary">
              {action.label}
            </Copy>
          )}
        </Copy>
      </View>
    </>
  );
  if (!action) return <View style={styles.fact}>{content}</View>;
  return (
    <Touchable style={styles.fact} onPress={action.run}>
      {content}
    </Touchable>
  );
}

/** When, where and how many. The first two lead to the phone's calendar and maps. */
export function EventFacts({ event }: { event: KnownEvent }): ReactElement {
  const online = useOnline();
  const { calendarUrl, cityName, interestedCount } = event;
  const addable = online && event.status === "scheduled" && event.listed && calendarUrl;
  return (
    <View style={styles.facts}>
      <Fact
        icon="calendar-outline"
        value={longStart(event)}
        detail={event.hasTime ? `${cityName} time` : "No time given"}
        action={addable ? { label: "Add to calendar", run: () => addToCalendar(addable) } : undefined}
      />
      <Fact
        icon="location-outline"
        value={event.venueName || cityName}
        detail={dotted(event.addressText, howFar(event))}
        action={{ label: "Open in maps", run: () => openInMaps(event) }}
      />
      <Fact
        icon="people-outline"
        value={`${interestedCount.toLocaleString("en")} interested`}
        detail={event.interest ? "You have marked this event" : "Mark this event to see who is going"}
      />
    </View>
  );
}

export function SourceNotice({ event }: { event: KnownEvent }): ReactElement {
  const text = `From ${event.source}, checked ${timeAgo(event.lastSyncedAt, useNow())}.`;
  return (
    <Notice title="Confirm details with the organiser" text={text}>
      {isWebLink(event.officialUrl) && (
        <Button
          kind="link"
          role="link"
          label="Official page"
          style={styles.link}
          onPress={() => openOfficialPage(event)}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.small },
  fact: { minHeight: size.touch, flexDirection: "row", alignItems: "center", gap: space.card },
  words: { flex: 1 },
  link: { alignSelf: "flex-start", paddingHorizontal: 0, marginBottom: -space.card },
});
