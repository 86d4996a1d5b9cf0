// A start with stored data paints that before it asks the server. The first request costs more than its own work: it
// builds every schema of the contract.
import type { QueryKey } from "@tanstack/react-query";
import { queryClient } from "./queryCache";

const PAINTED_WITHIN_MS = 100;
// An app that starts out of sight paints nothing.
const LONGEST_WAIT_MS = 3000;

let painted = Promise.resolve();
let stopWaiting = (): void => undefined;

/** Runs once what has been rendered is on the screen, on a slow phone too. */
export function afterPaint(run: () => void): void {
  requestAnimationFrame(() => setTimeout(run, PAINTED_WITHIN_MS));
}

/** Call it as the app mounts. Returns the function that ends the wait. */
export function expectFirstScreen(): () => void {
  painted = new Promise((resolve) => {
    const timer = setTimeout(resolve, LONGEST_WAIT_MS);
    stopWaiting = () => {
      clearTimeout(timer);
      resolve();
    };
  });
  return stopWaiting;
}

export function noteScreenRendered(): void {
  afterPaint(stopWaiting);
}

export function whenFirstScreenPainted(): Promise<void> {
  return painted;
}

/** For a query that runs at the start. With nothing stored to show, it fetches at once. */
export async function showStoredFirst<Data>(queryKey: QueryKey, fetch: () => Promise<Data>): Promise<Data> {
  if (queryClient.getQueryData(queryKey) !== undefined) await painted;
  return fetch();
}
