import type { ReactElement } from "react";
import { useFirstLull } from "@/hooks/useFirstLull";
import { useLiveAccount } from "@/features/account/hooks/useLiveAccount";
import { useLiveChats } from "@/features/chat/hooks/useLiveChats";
import { useLiveEvents } from "@/features/events/hooks/useEvents";
import { useFreshPosition } from "@/features/location/hooks/useFreshPosition";
import { useSwipeOutbox } from "@/features/matching/hooks/useSwipeOutbox";
import { NewMatchScreen } from "@/features/matching/screens/NewMatchScreen";
import { useBackgroundCheck } from "@/features/notifications/hooks/useBackgroundCheck";
import { usePush, useRegisteredForPush } from "@/features/notifications/hooks/usePush";
import { useReminders } from "@/features/notifications/hooks/useReminders";

/** The socket, which has everything fetched again when it opens, and the requests that no first screen needs. */
function AfterFirstScreen(): ReactElement {
  useLiveAccount();
  useLiveEvents();
  useRegisteredForPush();
  useReminders();
  useBackgroundCheck();
  return <NewMatchScreen />;
}

/** What runs whichever screen is open. It stands beside the navigator, so that its updates render no screen. */
export function BehindTheScreens(): ReactElement | null {
  useFreshPosition();
  useLiveChats();
  useSwipeOutbox();
  usePush();
  return useFirstLull() ? <AfterFirstScreen /> : null;
}
