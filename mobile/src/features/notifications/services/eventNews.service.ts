import { routes, type EventNews } from "@meetup/contract";
import { api } from "@/services/api/client";
import { queryClient } from "@/services/queryCache";

export const eventNewsKey = ["eventNews"] as const;

export async function fetchEventNews(): Promise<EventNews[]> {
  return (await api(routes.listEventNews)).items;
}

export async function dismissEventNews(id: string): Promise<void> {
  await api(routes.dismissEventNews, { params: { id } });
  queryClient.setQueryData<EventNews[]>(eventNewsKey, (news) => news?.filter((one) => one.id !== id));
}
