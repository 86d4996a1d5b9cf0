import { resolve } from "node:path";
import { DEFAULT_SERVICE_NAME, emailAddress, signInCode } from "@meetup/contract";
import * as z from "zod";
import { LOOPBACK_RANGES } from "../infrastructure/networks";
import { CommandFailure } from "./failure";

function need(example: string): { error: string } {
  return { error: `set it to ${example}` };
}

const PORT = need("a port number from 0 to 65535");
const SECRET = need("32 or more random characters (openssl rand -base64 32), and never change it");
const SENDER = need('a sender, like "Event Meetup <hello@example.org>"');
const CONTACT = need("the address at which members reach you");

// A range of length 0 would believe everyone.
const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).refine((range) => !range.endsWith("/0"));

function parsedAs(schema: z.ZodType<string, string>, example: string): z.ZodType<string, string> {
  return z
    .string()
    .refine((value) => schema.safeParse(value).success, need(example))
    .pipe(schema);
}

/** What `demo` and `serve` both read. */
export const commonVariables = z.object({
  PORT: z.coerce.number(PORT).int(PORT).min(0, PORT).max(65535, PORT).default(3000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z
    .string()
    .default(".data")
    .transform((path) => resolve(path)),
  SERVICE_NAME: z
    .string()
    .regex(/^\P{Cc}{1,40}$/u, need("a name of at most 40 characters, on one line"))
    .default(DEFAULT_SERVICE_NAME),
  LEGAL_DIR: z.string().optional(),
  SOURCES_FILE: z.string().optional(),
  TICKETMASTER_API_KEY: z.string().optional(),
  TRUSTED_PROXIES: z
    .string()
    .default(LOOPBACK_RANGES.join())
    .transform((list) => (list === "none" ? [] : list.split(/[\s,]+/).filter(Boolean)))
    .refine(
      (list) => list.every((range) => addressOrRange.safeParse(range).success),
      need("addresses or ranges, like 127.0.0.1,10.0.0.0/8, or none"),
    ),
  REVIEW_EMAIL: parsedAs(emailAddress, "the address that the stores' reviewers sign in with").optional(),
  REVIEW_CODE: parsedAs(signInCode, "six random digits").optional(),
  APP_ID: parsedAs(z.string().regex(/^[\w-]+(\.[\w-]+)+$/), "the store apps' id, like org.example.meetup").optional(),
  APPLE_TEAM_ID: parsedAs(z.string().regex(/^[A-Z0-9]{10}$/), "your Apple team's id, like ABCDE12345").optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) => list.toUpperCase().split(/[\s,]+/))
    .refine(
      (list) => list.every((fingerprint) => /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/.test(fingerprint)),
      need("the SHA-256 fingerprints of the app's signing keys, like AB:12:…, with commas between"),
    )
    .optional(),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"], need("debug, info, warn, error or silent"))
    .optional(),
});

export const databaseVariables = z.object({
  DATABASE_URL: z
    .string(need("postgres://user:password@host/database"))
    .regex(/^postgres(ql)?:\/\//, need("postgres://user:password@host/database")),
});

export const serveVariables = commonVariables.extend(databaseVariables.shape).extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, ...need("smtps://user:password@host") }),
  MAIL_FROM: z.string(SENDER).includes("@", SENDER),
  SECRET_KEY: z.string(SECRET).min(32, SECRET),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, ...need("the address that members open, like https://meet.example.org") })
    .transform((url) => new URL(url).origin),
  CONTACT_EMAIL: z.string(CONTACT).refine((address) => emailAddress.safeParse(address).success, CONTACT),
});

/** Reads settings from the environment, where a blank one counts as unset, and names every one that is wrong. */
export function readEnvironment<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  const given = Object.entries(process.env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const lines = new Set(result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`));
  throw new CommandFailure(["These settings are missing or wrong:", ...lines].join("\n"));
}
