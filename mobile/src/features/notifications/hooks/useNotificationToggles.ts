import type { NotificationToggles, PushKind } from "@meetup/contract";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useAction } from "@/hooks/useAction";
import { useOnline } from "@/hooks/useOnline";
import { notificationsBlocked } from "@/services/device/notifications";
import { useAccount } from "@/features/account/hooks/useAccount";
import { saveToggles } from "@/features/notifications/services/notifications.service";

export type ToggleControls = {
  toggles: NotificationToggles;
  /** The phone's own settings block the app's notifications. */
  blocked: boolean;
  isDisabled: (kind: PushKind) => boolean;
  onChange: (kind: PushKind, on: boolean) => void;
};

/** A toggle moves at once and waits alone for its reply, so the others can be tapped meanwhile. */
export function useNotificationToggles(): ToggleControls {
  const { notifications } = useAccount();
  const online = useOnline();
  const [saving, setSaving] = useState<Partial<NotificationToggles>>({});
  const save = useAction(async ({ kind, on }: { kind: PushKind; on: boolean }) => {
    setSaving((others) => ({ ...others, [kind]: on }));
    await saveToggles({ [kind]: on }).finally(() => setSaving(({ [kind]: _settled, ...others }) => others));
  });
  // Asked again whenever the app comes back, as it does from the phone's settings.
  const blocked = useQuery({
    queryKey: ["notificationsBlocked"],
    queryFn: notificationsBlocked,
    staleTime: 0,
    networkMode: "always",
  });
  return {
    toggles: { ...notifications, ...saving },
    blocked: blocked.data ?? false,
    isDisabled: (kind) => !online || kind in saving,
    onChange: (kind, on) => save.run({ kind, on }),
  };
}
