import { routes } from "@meetup/contract";
import { api } from "@/services/api/client";
import { whileDeleting } from "@/services/deletionAsked";
import { saveFile } from "@/services/device/saveFile";
import { endSession } from "@/services/session";
import { refetchAccount } from "@/features/account/services/account.service";

export async function downloadOwnData(): Promise<void> {
  const data = await api(routes.exportAccount);
  await saveFile("event-meetup-data.json", "application/json", JSON.stringify(data, null, 2));
}

export async function deleteOwnAccount(): Promise<void> {
  try {
    await whileDeleting(() => api(routes.deleteAccount));
  } catch (error) {
    // Perhaps only the reply was lost. If the account is gone, this read ends the session and says so.
    void refetchAccount();
    throw error;
  }
  await endSession("deleted");
}
