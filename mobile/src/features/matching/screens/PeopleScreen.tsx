import type { Account } from "@meetup/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Blank } from "@/components/feedback/Blank";
import { Button } from "@/components/ui/Button";
import { MenuButton } from "@/components/ui/MenuButton";
import { Notice } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";
import { space } from "@/constants/tokens";
import { useOnline } from "@/hooks/useOnline";
import type { MemberProps } from "@/navigation/types";
import { useAccount } from "@/features/account/hooks/useAccount";
import { NextEvents } from "@/features/events/components/NextEvents";
import { useEvent } from "@/features/events/hooks/useEvents";
import { useNextEvents } from "@/features/events/hooks/useNextEvents";
import { useNow } from "@/features/events/hooks/useNow";
import type { KnownEvent } from "@/features/events/services/events.service";
import { shortDate } from "@/features/events/services/eventTimes";
import { isFirstOn, sharerOf } from "@/features/events/services/sharing";
import { useSafetyActions } from "@/features/safety/hooks/useSafetyActions";
import { CardStack } from "@/features/matching/components/CardStack";
import { DeckIntro } from "@/features/matching/components/DeckIntro";
import { NoCards } from "@/features/matching/components/NoCards";
import { useDeck } from "@/features/matching/hooks/useDeck";
import { useDeckIntro } from "@/features/matching/hooks/useDeckIntro";

type Props = MemberProps<"People"> & { profile: Account["profile"]; event: KnownEvent | undefined };

function PeopleGoing({ navigation, route, profile, event }: Props): ReactElement {
  const { eventId } = route.params;
  const now = useNow();
  const deck = useDeck(eventId);
  const next = useNextEvents(event, Boolean(deck.emptyReason), (id) => navigation.setParams({ eventId: id }));
  const online = useOnline();
  const safetyItems = useSafetyActions();
  const closed = event?.withdrawn ? "This event is no longer listed." : deck.refusal?.message;
  const top = closed ? undefined : deck.cards[0];
  const intro = useDeckIntro(top !== undefined);

  return (
    <Page
      title="People going"
      subtitle={event && `${event.title} · ${shortDate(event)}`}
      scroll={false}
      actions={top && <MenuButton key={top.id} title={top.displayName} items={safetyItems(top)} />}
    >
      {closed ? (
        <Blank icon="lock-closed-outline" title="People going is closed" text={closed}>
          <Button
            kind="outline"
            label="See the event"
            onPress={() => navigation.navigate("Event", { eventId }, { pop: true })}
          />
        </Blank>
      ) : (
        <View style={styles.content}>
          {intro.shown && <DeckIntro onDismiss={intro.dismiss} />}
          {deck.unsentCount > 0 && (
            <Notice
              icon="cloud-offline-outline"
              text={`${deck.unsentCount === 1 ? "1 choice is" : `${deck.unsentCount} choices are`} not sent yet. The app keeps trying, also after a restart.`}
            />
          )}
          <CardStack
            cards={deck.cards}
            disabled={!online}
            onDecide={deck.decide}
            onUndo={deck.canUndo ? deck.undo : undefined}
          >
            <NoCards
              deck={deck}
              online={online}
              first={event !== undefined && isFirstOn(event, profile)}
              onShare={sharerOf(event)}
              onChangePreferences={() => navigation.navigate("EditProfile")}
            >
              <NextEvents offers={next.offers} now={now} disabled={next.join.disabled} onJoin={next.join.run} />
            </NoCards>
          </CardStack>
        </View>
      )}
    </Page>
  );
}

/** Who is dealt, and which tags are shared, follow from the member's own profile: a change starts the deck again. */
export function PeopleScreen(props: MemberProps<"People">): ReactElement {
  const { profile, underReview } = useAccount();
  const { eventId } = props.route.params;
  const event = useEvent(eventId).data;
  return (
    <PeopleGoing key={JSON.stringify([eventId, profile, underReview])} {...props} profile={profile} event={event} />
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: space.card, padding: space.page, overflow: "hidden" },
});
