import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { space } from "@/constants/tokens";
import { openAppSettings } from "@/services/device/links";
import type { LocationTrouble } from "@/features/location/services/location.service";

const WHERE_TO_ALLOW = openAppSettings ? "in Settings" : "in your browser’s settings for this site";

const WORDING = {
  denied: { title: "Location was not allowed", text: "Try again and allow it, or use a city instead." },
  blocked: { title: "Location is not allowed", text: `Allow it ${WHERE_TO_ALLOW}, or use a city instead.` },
  revoked: {
    title: "Location is no longer allowed",
    text: "Your position has been erased, and events now come from the city that you choose.",
  },
  notOnThisPhone: {
    title: "Location is not allowed on this device",
    text: "Events are near the position that was last stored. Allow it here too, or use a city instead.",
  },
  servicesOff: {
    title: "Location services are off",
    text: "Turn them on in your phone’s settings and try again, or use a city instead.",
  },
  noFix: {
    title: "Could not find your position",
    text: "The signal may be weak here. Try again, or use a city instead.",
  },
} as const;

export type TroubleNoticeProps = {
  trouble: LocationTrouble | null;
  locating: boolean;
  disabled: boolean;
  onRetry: () => void;
  onDismiss: () => void;
};

/** Why there is no fresh position, with the next step. */
export function TroubleNotice({
  trouble,
  locating,
  disabled,
  onRetry,
  onDismiss,
}: TroubleNoticeProps): ReactElement | null {
  if (locating) return <Notice icon="navigate-outline" text="Finding your position…" />;
  if (!trouble) return null;
  return (
    <Notice icon="navigate-outline" {...WORDING[trouble]}>
      <View aria-live="polite" style={styles.steps}>
        {trouble === "blocked" && openAppSettings && (
          <Button kind="link" label="Open Settings" style={styles.step} onPress={openAppSettings} />
        )}
        <Button kind="link" label="Try again" style={styles.step} disabled={disabled} onPress={onRetry} />
        <Button kind="link" label="Dismiss" style={styles.step} onPress={onDismiss} />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: "row", flexWrap: "wrap", columnGap: space.page, marginBottom: -space.card },
  step: { paddingHorizontal: 0 },
});
