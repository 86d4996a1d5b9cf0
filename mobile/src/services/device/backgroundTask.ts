import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { onSessionEnd } from "@/services/session";

// The least that Android allows. Either system may wait for hours.
const EVERY_MINUTES = 15;

/**
 * Call it as the app loads, since the phone may wake the app with no screen. The function that it returns has the
 * phone run `work` now and then, until the session ends.
 */
export function backgroundTask(name: string, work: () => Promise<void>): () => Promise<void> {
  defineTask(name, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  onSessionEnd(() => unregisterTaskAsync(name));
  return () => registerTaskAsync(name, { minimumInterval: EVERY_MINUTES });
}
