import * as z from "zod";
import type { RouteTable } from "./route";

export const DEFAULT_SERVICE_NAME = "Event Meetup";

export const systemRoutes = {
  health: {
    method: "GET",
    path: "/health",
    summary: "200 while the server can reach its database, else 503",
    access: "public",
    reply: z.object({
      /** `degraded` while members who are signed in are served, but something needs the operator. */
      status: z.enum(["ok", "degraded"]),
      problem: z.string().optional(),
      /** True under `demo`, where codes are printed in the terminal and not mailed. */
      demo: z.boolean(),
      serviceName: z.string(),
    }),
  },
} as const satisfies RouteTable;
