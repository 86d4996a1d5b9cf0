// expo-linking would replace the app's own tab.
export function openOutside(url: string): Promise<unknown> {
  return Promise.resolve(window.open(url, "_blank", "noopener"));
}

export const openAppSettings: (() => Promise<void>) | undefined = undefined;

export function forgetOpenedLink(): void {
  window.history.replaceState(null, "", "/app/");
}
