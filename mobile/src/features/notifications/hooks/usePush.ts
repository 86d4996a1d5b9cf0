import { focusManager, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { navigationRef } from "@/navigation/linking";
import { reportCrash } from "@/services/device/crashReports";
import { onNotificationTap, showNotification } from "@/services/device/notifications";
import type { NotificationTarget } from "@/services/device/notificationTypes";
import { pushService, type Push } from "@/services/push/pushService";
import { registerForPush } from "@/features/notifications/services/notifications.service";

function isLookingAt({ conversationId, eventId }: NotificationTarget): boolean {
  const route = focusManager.isFocused() ? navigationRef.getCurrentRoute() : undefined;
  if (conversationId) return route?.name === "Chat" && route.params?.conversationId === conversationId;
  return Boolean(eventId) && route?.name === "Event" && route.params?.eventId === eventId;
}

function raise({ kind, title, body, conversationId, eventId }: Push): void {
  // With the app in front, a match has its modal.
  if (kind === "match" && focusManager.isFocused()) return;
  if (isLookingAt({ conversationId, eventId })) return;
  showNotification({ title, body, target: { conversationId, eventId } }).catch(reportCrash);
}

function open({ conversationId, eventId, inbox }: NotificationTarget): void {
  if (conversationId) navigationRef.navigate("Chat", { conversationId });
  else if (eventId) navigationRef.navigate("Event", { eventId });
  else if (inbox) navigationRef.navigate("Home", { screen: "MatchesTab" }, { pop: true });
}

/** True once the member has answered the phone's prompt and the server has the token. */
export function useRegisteredForPush(): boolean {
  // A query, so that it waits for the network and runs once for each member.
  return useQuery({ queryKey: ["pushToken"], queryFn: registerForPush, staleTime: "static" }).isSuccess;
}

/** Raises what arrives, and follows taps. */
export function usePush(): void {
  useEffect(() => pushService.onReceive(raise), []);
  useEffect(() => onNotificationTap(open), []);
}
