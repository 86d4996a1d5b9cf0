export type HomeScreenOffer = { add: () => void };

/** Only the web app in a browser's tab can be added to the home screen. */
export function useHomeScreenOffer(): HomeScreenOffer | undefined {
  return undefined;
}
