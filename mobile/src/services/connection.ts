import { routes } from "@meetup/contract";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import { failedWith, toApiError } from "./api/apiError";
import { backOffMs } from "./api/backOff";
import { http } from "./api/http";

const PROBE_TIMEOUT_MS = 8000;

function probe(): Promise<unknown> {
  return http.get(routes.health.path, { timeout: PROBE_TIMEOUT_MS });
}

let doubt: Promise<unknown> | undefined;

/** For a request that timed out: a weak signal drops packets and tells nobody, and one slow answer looks the same. */
export function doubtConnection(): void {
  doubt ??= probe()
    .catch((error) => failedWith(toApiError(error), "offline", "timeout") && onlineManager.setOnline(false))
    .finally(() => (doubt = undefined));
}

/**
 * Keeps the query cache's idea of "online" true. The app goes offline when the phone says so or a request finds no
 * server, and comes back only when the server answers: a venue's Wi-Fi often connects and leads nowhere.
 */
export function watchConnection(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let watching = true;

  function probeAfter(delayMs: number, failures = 0): void {
    clearTimeout(timer);
    if (!watching || onlineManager.isOnline()) return;
    timer = setTimeout(() => {
      probe().then(
        () => onlineManager.setOnline(true),
        (error) => probeAfter(backOffMs(failures, toApiError(error)), failures + 1),
      );
    }, delayMs);
  }

  function onNetwork({ isConnected }: NetworkState): void {
    if (isConnected === false) onlineManager.setOnline(false);
    else probeAfter(0);
  }

  onlineManager.setEventListener(() => undefined);
  const unsubscribe = onlineManager.subscribe(() => probeAfter(backOffMs(0)));
  const network = addNetworkStateListener(onNetwork);
  void getNetworkStateAsync().then(onNetwork);
  const appState = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    probeAfter(0);
  });

  return () => {
    watching = false;
    clearTimeout(timer);
    unsubscribe();
    network.remove();
    appState.remove();
  };
}
