import type { PushKind } from "@meetup/contract";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useAction } from "@/hooks/useAction";
import { useOnline } from "@/hooks/useOnline";
import { openAppSettings } from "@/services/device/links";
import { notificationsBlocked } from "@/services/device/notifications";
import { useAccount } from "@/features/account/hooks/useAccount";
import { saveToggles } from "@/features/notifications/services/notifications.service";

const TOGGLES: { kind: PushKind; label: string; detail?: string }[] = [
  { kind: "match", label: "New match" },
  { kind: "message", label: "New message" },
  { kind: "group", label: "Group message" },
  { kind: "eventReminder", label: "Event reminders", detail: "Two hours ahead, and when an event changes" },
];

export function NotificationSection(): ReactElement {
  const { notifications } = useAccount();
  const online = useOnline();
  const save = useAction(saveToggles);
  // Asked again whenever the app comes back, as it does from the phone's settings.
  const blocked = useQuery({
    queryKey: ["notificationsBlocked"],
    queryFn: notificationsBlocked,
    staleTime: 0,
    networkMode: "always",
  });
  return (
    <Section title="Notifications and e-mails">
      {blocked.data && (
        <Row
          icon="notifications-off-outline"
          label="Open Settings"
          detail="This phone blocks the app's notifications"
          onPress={openAppSettings}
        />
      )}
      {TOGGLES.map(({ kind, ...words }) => (
        <SwitchRow
          key={kind}
          {...words}
          value={notifications[kind]}
          disabled={!online}
          onChange={(on) => save.run({ [kind]: on })}
        />
      ))}
    </Section>
  );
}
