import * as Linking from "expo-linking";

export function openOutside(url: string): Promise<unknown> {
  return Linking.openURL(url);
}

/** Undefined where there is no settings page to open. */
export const openAppSettings: (() => Promise<void>) | undefined = () => Linking.openSettings();

/** So that the next member to sign in starts at Events, and not where the last link led. */
export function forgetOpenedLink(): void {
  Linking.clearInitialURL();
}
