import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/tokens";
import { Copy } from "@/components/ui/Copy";
import type { IconName } from "@/components/ui/Icon";
import { Portrait } from "@/components/ui/Portrait";

type Props = { icon: IconName; title: string; text?: string; children?: ReactNode };

/** Stands where content would: why there is none, and buttons for what to do next. */
export function Blank({ icon, title, text, children }: Props): ReactElement {
  return (
    <View style={styles.blank}>
      <Portrait icon={icon} size={64} />
      <Copy role="heading" aria-level={2} variant="heading" centered>
        {title}
      </Copy>
      {text ? (
        <Copy tone="muted" centered>
          {text}
        </Copy>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.gap, padding: space.section },
  actions: { alignSelf: "stretch", gap: space.gap, marginTop: space.small },
});
