import type { RouteTable } from "./route";
import { byId } from "./values";

export function eventImageUrl(eventId: string): string {
  return `/events/${eventId}/image`;
}

export const importingRoutes = {
  readEventImage: {
    method: "GET",
    path: "/events/:id/image",
    summary: "The provider's image for an event, resized",
    params: byId,
    produces: "image/jpeg",
  },
} as const satisfies RouteTable;
