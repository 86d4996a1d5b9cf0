import type { ReportedMember } from "@meetup/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Picture } from "@/components/ui/Picture";
import { Section } from "@/components/ui/Section";
import { radius, space } from "@/constants/tokens";
import type { Decision } from "@/features/moderation/hooks/useDecision";
import { Exhibit } from "./Exhibit";

export function ReportedProfile({ member, decide, disabled }: { member: ReportedMember } & Decision): ReactElement {
  const texts = [
    { field: "name", caption: "Name", text: member.displayName },
    { field: "bio", caption: "Bio", text: member.bio },
  ] as const;
  return (
    <Section title="Profile">
      {texts
        .filter(({ text }) => text)
        .map(({ field, ...words }) => (
          <Exhibit
            key={field}
            {...words}
            removal={{ label: `Remove ${field}`, disabled, onPress: () => decide({ action: "remove_text", field }) }}
          />
        ))}
      <View style={styles.photos}>
        {member.photos.map(({ id, url }, place) => (
          <View key={id} style={styles.cell}>
            <Picture
              path={`${url}?size=medium`}
              contentFit="contain"
              accessibilityLabel={`Photo ${place + 1}`}
              style={styles.photo}
            />
            <Button
              kind="outline"
              label="Remove"
              aria-label={`Remove photo ${place + 1}`}
              disabled={disabled}
              onPress={() => decide({ action: "remove_photo", photoId: id })}
            />
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  cell: { width: "48%", gap: space.tight, paddingVertical: space.small },
  photo: { width: "100%", aspectRatio: 3 / 4, borderRadius: radius.control },
});
