import * as z from "zod";
import type { RouteTable } from "./route";

export const systemRoutes = {
  health: {
    method: "GET",
    path: "/health",
    summary: "200 while the server can reach its database, else 503",
    access: "public",
    reply: z.object({
      status: z.literal("ok"),
      /** True under `demo`, where codes are printed in the terminal and not mailed. */
      demo: z.boolean(),
    }),
  },
} as const satisfies RouteTable;
