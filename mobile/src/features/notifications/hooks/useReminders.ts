import { useEffect } from "react";
import { reportCrash } from "@/services/device/crashReports";
import { replaceReminders } from "@/services/device/notifications";
import { useAccount } from "@/features/account/hooks/useAccount";
import { useOwnEvents } from "@/features/events/hooks/useEvents";
import { planReminders } from "@/features/notifications/services/reminders";
import { useRegisteredForPush } from "./usePush";

/** Keeps the phone's reminders true to the member's events and their toggle. */
export function useReminders(): void {
  const wanted = useAccount().notifications.eventReminder;
  const marked = useOwnEvents().data;
  const registered = useRegisteredForPush();
  useEffect(() => {
    // Until the prompt is answered and the events have loaded, the reminders from the last run stand.
    if (!registered || !marked) return;
    replaceReminders(wanted ? planReminders(marked, new Date()) : []).catch(reportCrash);
  }, [registered, wanted, marked]);
}
