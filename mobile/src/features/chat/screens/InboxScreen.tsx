import type { Conversation } from "@meetup/contract";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Blank } from "@/components/feedback/Blank";
import { NotLoaded } from "@/components/feedback/Loaded";
import { Button } from "@/components/ui/Button";
import { Page } from "@/components/ui/Page";
import { SectionHeading } from "@/components/ui/Section";
import { space } from "@/constants/tokens";
import { useOnline } from "@/hooks/useOnline";
import type { MatchesTabProps } from "@/navigation/types";
import { useAccount } from "@/features/account/hooks/useAccount";
import { useMatches } from "@/features/matching/hooks/useMatches";
import { ChatTile } from "@/features/chat/components/ChatTile";
import { NewMatches } from "@/features/chat/components/NewMatches";
import { useChats, useStuckMessages } from "@/features/chat/hooks/useChats";

function under(heading: string, chats: Conversation[]): (string | Conversation)[] {
  return chats.length > 0 ? [heading, ...chats] : [];
}

// A chat that moves to the top must come into view, and not keep the others where they are.
const NO_ANCHOR = { disabled: true };

export function InboxScreen({ navigation }: MatchesTabProps<"Inbox">): ReactElement {
  const ownId = useAccount().id;
  const online = useOnline();
  const chats = useChats();
  const stuck = useStuckMessages();
  const matches = useMatches();
  const open = (conversationId: string): void => navigation.navigate("Chat", { conversationId });

  function content(): ReactElement {
    // The two usually fail together, so one "Try again" asks for both.
    const refetch = (): unknown => Promise.all([chats.refetch(), matches.refetch()]);
    if (!chats.data) return <NotLoaded query={{ ...chats, refetch }} />;
    const begun = chats.data.filter(({ id, type, lastMessage }) => type === "direct" && (lastMessage || stuck.has(id)));
    const groups = chats.data.filter(({ type }) => type === "group");
    const begunIds = new Set(begun.map(({ id }) => id));
    const fresh = (matches.data ?? []).filter(({ conversationId }) => !begunIds.has(conversationId));
    const rows = [...under("Chats", begun), ...under("Event groups", groups)];

    // Chats reach the phone before this tab is ever opened, and matches only then.
    if (!matches.data && (online || rows.length === 0)) return <NotLoaded query={matches} />;
    if (rows.length === 0 && fresh.length === 0) {
      return (
        <Blank
          icon="chatbubbles-outline"
          title="No matches yet"
          text="Mark an event and look at the people going. When two of you like each other, you can chat here."
        >
          <Button label="Find an event" onPress={() => navigation.navigate("Home", { screen: "EventsTab" })} />
        </Blank>
      );
    }
    const head = (
      <View style={styles.head}>
        <SectionHeading>New matches</SectionHeading>
        <NewMatches matches={fresh} onOpen={open} />
      </View>
    );
    return (
      <FlashList
        data={rows}
        keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
        getItemType={(row) => typeof row}
        maintainVisibleContentPosition={NO_ANCHOR}
        ListHeaderComponent={fresh.length > 0 ? head : null}
        renderItem={({ item }) => (
          <View style={styles.row}>
            {typeof item === "string" ? (
              <SectionHeading>{item}</SectionHeading>
            ) : (
              <ChatTile chat={item} ownId={ownId} stuckText={stuck.get(item.id)} onPress={() => open(item.id)} />
            )}
          </View>
        )}
      />
    );
  }

  return (
    <Page root scroll={false} title="Matches and chats">
      {content()}
    </Page>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.small, paddingHorizontal: space.page, paddingBottom: space.page },
  row: { paddingHorizontal: space.page, paddingBottom: space.gap },
});
