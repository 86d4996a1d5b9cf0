import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServerEvent } from "@/hooks/useServerEvent";
import { backgroundTask } from "@/services/device/backgroundTask";
import { reportCrash } from "@/services/device/crashReports";
import { useChats } from "@/features/chat/hooks/useChats";
import { checkWhileClosed } from "@/features/notifications/services/backgroundCheck";
import { latestIn, markHeard } from "@/features/notifications/services/heard";

const startChecking = backgroundTask("check-for-news", checkWhileClosed);

/** Has the phone poll while the app is closed, and keeps from that poll whatever the open app has told already. */
export function useBackgroundCheck(): void {
  useEffect(() => void startChecking().catch(reportCrash), []);

  const chats = useChats().data;
  useEffect(() => {
    if (chats && focusManager.isFocused()) markHeard(chats.map(latestIn)).catch(reportCrash);
  }, [chats]);
  useServerEvent("match:new", ({ conversationId }) => markHeard([{ conversationId, position: 0 }]));
  useServerEvent("message:new", (message) => markHeard([message]));
}
