import type { Admission } from "./admission";
import type { Throttle } from "./allowances";
import type { Database } from "./database";
import type { Hub } from "./hub";
import type { Log } from "./log";
import type { Mailer } from "./mail";
import type { MailKind } from "./mailQueue";
import type { KeyedHash } from "./secrets";
import type { Clock } from "./time";

export type Settings = {
  /** Holds photos and cached event images. Servers share it. */
  dataDir: string;
  /** Without a trailing slash. */
  publicUrl: string;
  contactEmail: string;
  /** On pages and in mail. */
  serviceName: string;
  /** Holds the operator's own terms and policies. */
  legalDir?: string;
  /** Addresses or ranges of the proxies whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
  /** An address that signs in with a fixed code, for the stores' reviewers. */
  storeReview?: { email: string; code: string };
  /** The published phone apps, which this server's links may open. */
  storeApps?: { id: string; appleTeamId?: string; androidFingerprints?: string[] };
  sourcesFile?: string;
  ticketmasterApiKey?: string;
  /** Private addresses that feeds may lead to. Only tests, whose servers are on loopback, give any. */
  allowedFeedAddresses?: string[];
  demo: boolean;
};

/** Everything outside the process, and the clock. Features get it as their first argument. */
export type Services = {
  db: Database;
  /** The queue in front of the database. Requests and handshakes pass it before any feature sees them. */
  admission: Admission;
  clock: Clock;
  hub: Hub;
  /** Sends at once, for a request that waits for it. All other mail goes through `queueMail`. */
  mailer: Mailer;
  mailKinds: MailKind[];
  keyedHash: KeyedHash;
  throttle: Throttle;
  /** Aborted when the server begins to stop. */
  stopping: AbortSignal;
  log: Log;
  settings: Settings;
};
