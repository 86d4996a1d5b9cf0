import { bounds } from "@meetup/contract/limits";
import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";
import { Blank } from "@/components/feedback/Blank";
import { Waiting } from "@/components/feedback/Waiting";
import { Button } from "@/components/ui/Button";
import { palette } from "@/constants/tokens";
import { useFirstLull } from "@/hooks/useFirstLull";
import { useOnline } from "@/hooks/useOnline";
import { afterPaint } from "@/services/firstScreen";
import type * as Parts from "./laterParts";

// There is one later download and not one a screen, since Expo loads whatever two of them share at the start.
// Suspense is not used either: it holds a fallback for 300 ms, however soon the code is there.

const useDownload = create<{ parts?: typeof Parts; failed?: boolean }>(() => ({}));

async function download(): Promise<void> {
  try {
    useDownload.setState({ parts: await import("./laterParts") });
  } catch {
    useDownload.setState({ failed: true });
    return;
  }
  // Only now, because a new release's worker drops this one's files. Browsers offer none over plain HTTP, and may refuse it.
  if (!__DEV__) navigator.serviceWorker?.register("/app/worker.js").catch(() => undefined);
}

export function useLaterParts(): typeof Parts | undefined {
  return useDownload(({ parts }) => parts);
}

export function WhileLoading(): ReactElement {
  const failed = useDownload((state) => state.failed);
  const online = useOnline();
  useEffect(() => void download(), [online]);
  return (
    <View style={styles.cover}>
      {failed ? (
        <Blank icon="cloud-offline-outline" title="Could not load this" text="Check your connection, then try again.">
          {/* The file may belong to a release that the server no longer has. */}
          <Button kind="outline" label="Try again" onPress={() => window.location.reload()} />
        </Blank>
      ) : (
        <Waiting />
      )}
    </View>
  );
}

/** Fetches the rest of the app once the first screen has its data. */
export function Preloader(): null {
  const due = useFirstLull(bounds.requestTimeoutMs);
  useEffect(() => {
    if (due) afterPaint(() => void download());
  }, [due]);
  return null;
}

const styles = StyleSheet.create({ cover: { position: "absolute", inset: 0, backgroundColor: palette.page } });
