import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { palette, size, space } from "@/constants/tokens";
import { useOnline } from "@/hooks/useOnline";
import { Copy } from "@/components/ui/Copy";
import { Icon } from "@/components/ui/Icon";

/** Fills the status bar's area for every screen, and grows into the dark bar when offline. */
export function OfflineBar(): ReactElement {
  const online = useOnline();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[{ paddingTop: top }, !online && styles.dark]}>
      <StatusBar style={online ? "dark" : "light"} />
      {!online && (
        <View role="alert" style={styles.bar}>
          <Icon name="cloud-offline-outline" tone="onDark" size={size.smallIcon} />
          <Copy variant="label" tone="onDark">
            Offline
          </Copy>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dark: { backgroundColor: palette.text },
  bar: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.tight, padding: space.small },
});
