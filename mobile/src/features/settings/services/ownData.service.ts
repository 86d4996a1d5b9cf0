import { routes } from "@meetup/contract";
import { api } from "@/services/api/client";
import { saveFile } from "@/services/device/saveFile";
import { endSession } from "@/services/session";

export async function downloadOwnData(): Promise<void> {
  const data = await api(routes.exportAccount);
  await saveFile("event-meetup-data.json", "application/json", JSON.stringify(data, null, 2));
}

export async function deleteOwnAccount(): Promise<void> {
  await api(routes.deleteAccount);
  await endSession("deleted");
}
