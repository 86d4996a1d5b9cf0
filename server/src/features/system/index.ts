import { routes } from "@meetup/contract";
import { version } from "../../../../package.json";
import { forgetSpentAllowances } from "../../infrastructure/allowances";
import { sql } from "../../infrastructure/database";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { openApiDocument } from "../../infrastructure/http/openapi";
import { sendQueuedMail } from "../../infrastructure/mailQueue";

export const systemFeature: Feature = {
  endpoints: [
    endpoint(routes.health, async ({ db, settings }) => {
      await db.run(sql`SELECT 1`);
      return { status: "ok" as const, demo: settings.demo };
    }),
  ],
  jobs: [
    { name: "send-mail", cron: "* * * * *", run: sendQueuedMail },
    { name: "forget-allowances", cron: "7 * * * *", run: ({ db, clock }) => forgetSpentAllowances(db, clock()) },
  ],
  extend(app) {
    let document: string | undefined;
    app.get("/openapi.json", (_, reply) =>
      reply.type("application/json").send((document ??= JSON.stringify(openApiDocument(routes, version)))),
    );
  },
};
