import { routes, type NotificationToggles } from "@meetup/contract";
import { api } from "@/services/api/client";
import { pushService } from "@/services/push/pushService";
import { updateAccount } from "@/features/account/services/account.service";

export async function registerForPush(): Promise<string> {
  const pushToken = await pushService.register();
  await api(routes.saveNotifications, { body: { pushToken } });
  return pushToken;
}

export async function saveToggles(body: Partial<NotificationToggles>): Promise<void> {
  await api(routes.saveNotifications, { body });
  // Only what was sent: the replies to two quick taps may come in either order.
  updateAccount(({ notifications }) => ({ notifications: { ...notifications, ...body } }));
}
