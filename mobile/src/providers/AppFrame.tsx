import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { CrashBoundary } from "@/components/feedback/CrashBoundary";
import { Dialog } from "@/components/feedback/Dialog";
import { OfflineBar } from "@/components/feedback/OfflineBar";
import { Toast } from "@/components/feedback/Toast";
import { useSheets } from "@/components/ui/Sheet";
import { palette, size } from "@/constants/tokens";
import { later } from "@/navigation/later";
import { watchConnection } from "@/services/connection";
import { persistOptions, queryClient } from "@/services/queryCache";
import { restoreSession } from "@/services/session";
import { AboveKeyboard } from "./AboveKeyboard";
import { GestureRoot } from "./GestureRoot";

const SheetStack = later("SheetStack");

function OpenSheets(): ReactElement | null {
  const any = useSheets((sheets) => Object.keys(sheets).length > 0);
  return any ? <SheetStack /> : null;
}

/** What surrounds every screen. On a wide window the app keeps to one phone-sized column. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => {
    void restoreSession();
    return watchConnection();
  }, []);

  return (
    <GestureRoot style={styles.window}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <View style={styles.column}>
            <CrashBoundary>
              <AboveKeyboard>
                <OfflineBar />
                {children}
              </AboveKeyboard>
              <OpenSheets />
            </CrashBoundary>
            <Toast />
            <Dialog />
          </View>
        </PersistQueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: palette.quiet },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    overflow: "hidden",
    backgroundColor: palette.page,
  },
});
