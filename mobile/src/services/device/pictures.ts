import { Image, type ImageSource } from "expo-image";
import { useMemo } from "react";
import { serverUrl } from "@/services/api/serverUrl";
import { onSessionEnd, useSession } from "@/services/session";

function bearer(token: string | undefined): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** Follows the token, so a picture that an expired one could not load is tried again after the renewal. */
export function usePictureSource(path: string): ImageSource | undefined {
  const token = useSession(({ tokens }) => tokens?.sessionToken);
  return useMemo(() => ({ uri: serverUrl + path, headers: bearer(token) }), [path, token]);
}

export function prefetchPicture(path: string): void {
  void Image.prefetch(serverUrl + path, { headers: bearer(useSession.getState().tokens?.sessionToken) });
}

onSessionEnd(() => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]));
