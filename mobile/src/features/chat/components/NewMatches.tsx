import type { Match } from "@meetup/contract";
import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";
import { Copy } from "@/components/ui/Copy";
import { Portrait } from "@/components/ui/Portrait";
import { Touchable } from "@/components/ui/Touchable";
import { space } from "@/constants/tokens";

const PORTRAIT = 64;

type Props = { matches: Match[]; onOpen: (conversationId: string) => void };

export function NewMatches({ matches, onOpen }: Props): ReactElement {
  return (
    <FlatList
      horizontal
      data={matches}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={({ item: { person, conversationId } }) => (
        <Touchable
          aria-label={`${person.displayName}, new match`}
          style={styles.match}
          onPress={() => onOpen(conversationId)}
        >
          <Portrait photo={person.photos[0]} size={PORTRAIT} />
          <Copy variant="meta" numberOfLines={1} centered>
            {person.displayName}
          </Copy>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.page },
  content: { gap: space.card, paddingHorizontal: space.page },
  match: { width: PORTRAIT, gap: space.tight },
});
