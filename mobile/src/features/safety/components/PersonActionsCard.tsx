import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Copy } from "@/components/ui/Copy";
import { space } from "@/constants/tokens";

type Props = {
  name: string;
  about: string;
  when: string;
  /** A screen reader hears each label with the name. */
  actions: { label: string; disabled?: boolean; onPress: () => void }[];
};

export function PersonActionsCard({ name, about, when, actions }: Props): ReactElement {
  return (
    <Card>
      <View>
        <Copy role="heading" aria-level={2} variant="cardTitle">
          {name}
        </Copy>
        <Copy>{about}</Copy>
        <Copy variant="meta" tone="muted">
          {when}
        </Copy>
      </View>
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button key={index} kind="outline" aria-label={`${action.label} ${name}`} style={styles.action} {...action} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.small },
  action: { flexGrow: 1, flexBasis: "40%" },
});
