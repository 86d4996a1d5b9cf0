import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { palette, space } from "@/constants/tokens";

export function Waiting(): ReactElement {
  return (
    <View style={styles.centre}>
      <ActivityIndicator aria-label="Loading" color={palette.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: space.section },
});
