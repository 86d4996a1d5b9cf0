import { tagLabel, type InterestKind, type Person } from "@meetup/contract";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { ChoiceFace } from "@/components/ui/Choice";
import { Copy } from "@/components/ui/Copy";
import { space } from "@/constants/tokens";

function sharedLine(count: number): string {
  if (count === 0) return "Interests";
  return count === 1 ? "1 shared interest" : `${count} shared interests`;
}

/** Name, age, bio and tags, with the shared ones first and tinted. */
export const PersonFacts = memo(function PersonFacts({
  person,
  kind,
}: {
  person: Person;
  kind?: InterestKind;
}): ReactElement {
  const { displayName, age, bio, tags, sharedTags } = person;
  return (
    <View style={styles.facts}>
      <View style={styles.headline}>
        <Copy role="heading" aria-level={2} variant="title" style={styles.name}>
          {`${displayName}, ${age}`}
        </Copy>
        {kind && <Badge label={kind === "going" ? "Going" : "Interested"} kind={kind === "going" ? "tint" : "quiet"} />}
      </View>
      {bio ? <Copy>{bio}</Copy> : null}
      <Copy variant="meta" tone="muted">
        {sharedLine(sharedTags.length)}
      </Copy>
      <View role="list" style={styles.tags}>
        {[...new Set([...sharedTags, ...tags])].map((tag) => {
          const shared = sharedTags.includes(tag);
          return (
            <View key={tag} role="listitem" accessible aria-label={shared ? `${tagLabel(tag)}, shared` : tagLabel(tag)}>
              <ChoiceFace label={tagLabel(tag)} chosen={shared} />
            </View>
          );
        })}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  facts: { gap: space.small, padding: space.card },
  headline: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.small },
  name: { flexGrow: 1, maxWidth: "100%" },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: space.small },
});
