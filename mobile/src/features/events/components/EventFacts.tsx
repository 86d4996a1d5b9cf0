import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Touchable } from "@/components/ui/Touchable";
import { size, space } from "@/constants/tokens";
import type { KnownEvent } from "@/features/events/services/events.service";
import { differsFromPhoneClock, longStart, timeAgo, until } from "@/features/events/services/eventTimes";
import { dotted, howFar, interestedLabel, toMeetLabel } from "@/features/events/services/wording";

type FactProps = { icon: IconName; value: string; detail?: string; action?: { label: string; run: () => void } };

function Fact({ icon, value, detail, action }: FactProps): ReactElement {
  const content = (
    <>
      <Icon name={icon} tone="muted" />
      <View style={styles.words}>
        <Copy variant="strong">{value}</Copy>
        {detail ? (
          <Copy variant="meta" tone="muted">
            {detail}
          </Copy>
        ) : null}
        {action && (
          <Copy variant="label" tone="primary">
            {action.label}
          </Copy>
        )}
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

type Props = {
  event: KnownEvent;
  /** Nobody but the member has marked it. */
  first: boolean;
  /** Each is left out while it cannot be done. */
  onAddToCalendar?: () => void;
  onMoreDates?: () => void;
  onShare?: () => void;
  onOpenMaps: () => void;
};

function Crowd({ event, first, onShare }: Pick<Props, "event" | "first" | "onShare">): ReactElement {
  const { interest, interestedCount, toMeet = 0 } = event;
  if (first) {
    const share = onShare && { label: "Share it with a friend", run: onShare };
    return <Fact icon="people-outline" value="You are the first here" action={share} />;
  }
  const next = interest ? "You have marked this event" : "Mark this event to see who is going";
  const value = dotted(toMeetLabel(toMeet), interestedCount > 0 && interestedLabel(interestedCount));
  if (value) return <Fact icon="people-outline" value={value} detail={next} />;
  return <Fact icon="people-outline" value={interest ? "Marked" : "Be the first"} detail={next} />;
}

/** When, where and how many. The first two lead to the phone's calendar and maps. */
export function EventFacts({ event, first, onAddToCalendar, onMoreDates, onShare, onOpenMaps }: Props): ReactElement {
  const { hasTime, venueName, organiser, cityName, addressText, status, withdrawn } = event;
  const clock = hasTime ? differsFromPhoneClock(event) && "Local time" : "No time given";
  return (
    <View style={styles.facts}>
      <Fact
        icon="calendar-outline"
        value={longStart(event)}
        detail={dotted(until(event), clock)}
        action={onAddToCalendar && { label: "Add to calendar", run: onAddToCalendar }}
      />
      {onMoreDates && (
        <Fact icon="repeat" value="Also on other dates" action={{ label: "More dates", run: onMoreDates }} />
      )}
      <Fact
        icon="location-outline"
        value={venueName || cityName}
        detail={dotted(addressText, (!event.approximate || Boolean(venueName && !addressText)) && howFar(event))}
        action={{ label: "Open in maps", run: onOpenMaps }}
      />
      {organiser && organiser !== venueName ? (
        <Fact icon="megaphone-outline" value={organiser} detail="Organiser" />
      ) : null}
      {status === "scheduled" && !withdrawn && <Crowd event={event} first={first} onShare={onShare} />}
    </View>
  );
}

type SourceProps = { event: KnownEvent; now: number; onOpenPage?: () => void };

export function SourceNotice({ event: { source, lastSyncedAt }, now, onOpenPage }: SourceProps): ReactElement {
  const text = `From ${source}${lastSyncedAt ? `, checked ${timeAgo(lastSyncedAt, now)}` : ""}.`;
  return (
    <Notice title="Confirm details with the organiser" text={text}>
      {onOpenPage && <Button kind="link" role="link" label="Official page" style={styles.link} onPress={onOpenPage} />}
    </Notice>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.card },
  fact: { minHeight: size.touch, flexDirection: "row", alignItems: "center", gap: space.card },
  words: { flex: 1 },
  link: { alignSelf: "flex-start", paddingHorizontal: 0, marginBottom: -space.card },
});
