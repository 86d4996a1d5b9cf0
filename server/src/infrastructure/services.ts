import type { Throttle } from "./allowances";
import type { Database } from "./database";
import type { Hub } from "./hub";
import type { Log } from "./log";
import type { SendMail } from "./mail";
import type { MailKind } from "./mailQueue";
import type { KeyedHash } from "./secrets";
import type { Clock } from "./time";

export type Settings = {
  /** Holds photos and cached event images. Servers share it. */
  dataDir: string;
  /** Without a trailing slash. */
  publicUrl: string;
  contactEmail: string;
  /** Addresses or ranges of the proxies whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
  sourcesFile?: string;
  ticketmasterApiKey?: string;
  /** Private addresses that feeds may lead to. Only tests, whose servers are on loopback, give any. */
  allowedFeedAddresses?: string[];
  demo: boolean;
};

/** Everything outside the process, and the clock. Features get it as their first argument. */
export type Services = {
  db: Database;
  clock: Clock;
  hub: Hub;
  /** Sends at once, for a request that waits for it. All other mail goes through `queueMail`. */
  sendMail: SendMail;
  mailKinds: MailKind[];
  keyedHash: KeyedHash;
  throttle: Throttle;
  log: Log;
  settings: Settings;
};
