import type { FastifyInstance } from "fastify";
import type { Endpoint } from "./http/endpoint";
import type { MailKind } from "./mailQueue";
import type { Services } from "./services";

/** Runs on one server at a time. A run can die half-way, so it must be safe to repeat. */
export type Job = { name: string; cron: string; run: (services: Services) => Promise<void> };

export type Feature = {
  endpoints?: Endpoint[];
  jobs?: Job[];
  mails?: MailKind[];
  /** For what is no contract route: sockets, web pages and hooks. Runs before any endpoint is added. */
  extend?: (app: FastifyInstance, services: Services) => void | Promise<void>;
};
