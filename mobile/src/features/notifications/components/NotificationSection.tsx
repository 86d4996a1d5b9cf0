import type { PushKind } from "@meetup/contract";
import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { openAppSettings } from "@/services/device/links";
import type { ToggleControls } from "@/features/notifications/hooks/useNotificationToggles";

const TOGGLES: { kind: PushKind; label: string; detail?: string }[] = [
  { kind: "match", label: "New match" },
  { kind: "message", label: "New message" },
  { kind: "group", label: "Group message" },
  { kind: "eventReminder", label: "Event reminders", detail: "Two hours ahead, and when an event changes" },
];

export function NotificationSection({ toggles, blocked, isDisabled, onChange }: ToggleControls): ReactElement {
  return (
    <Section title="Notifications and e-mails">
      {blocked && (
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
          value={toggles[kind]}
          disabled={isDisabled(kind)}
          onChange={(on) => onChange(kind, on)}
        />
      ))}
    </Section>
  );
}
