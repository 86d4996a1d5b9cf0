import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { palette, radius, size, space } from "@/constants/tokens";
import { dismissToast, useToast } from "@/services/toasts";
import { Copy } from "@/components/ui/Copy";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";

const SHOWN_MS = 5000;

/** Under the header, where it covers neither the keyboard nor a screen's main button. */
export function Toast(): ReactElement | null {
  const toast = useToast();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    // One that offers a retry stays until it is answered.
    const timer = toast.retry ? undefined : setTimeout(dismissToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { text, retry } = toast;
  return (
    <View role="alert" style={[styles.toast, { top: top + size.header + space.small }]}>
      <Copy tone="onDark" style={styles.text}>
        {text}
      </Copy>
      {retry && (
        <Touchable
          style={styles.retry}
          onPress={() => {
            dismissToast();
            retry();
          }}
        >
          <Copy variant="strong" tone="tint">
            Retry
          </Copy>
        </Touchable>
      )}
      <IconButton icon="close" label="Dismiss message" tone="onDark" onPress={dismissToast} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: space.page,
    right: space.page,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.card,
    borderRadius: radius.card,
    backgroundColor: palette.text,
  },
  text: { flex: 1, paddingVertical: space.card },
  retry: { minHeight: size.touch, justifyContent: "center", paddingHorizontal: space.small },
});
