import * as z from "zod";
import { bounds } from "./limits";
import type { RouteTable } from "./route";

const NOT_AN_ADDRESS = "Enter an e-mail address, like name@example.org.";
const { digits } = bounds.signInCode;

export const emailAddress = z
  .string(NOT_AN_ADDRESS)
  .trim()
  .toLowerCase()
  .max(254, NOT_AN_ADDRESS)
  .regex(z.regexes.html5Email, NOT_AN_ADDRESS)
  .regex(/@.+\./, NOT_AN_ADDRESS);

export const signInCode = z
  .string(`Enter the ${digits}-digit code.`)
  .overwrite((typed) => typed.normalize("NFKC").replace(/[\s-]/g, ""))
  .regex(new RegExp(`^\\d{${digits}}$`), `Enter the ${digits}-digit code.`);

export const tokens = z.object({ sessionToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokens>;

const withRefreshToken = z.object({ refreshToken: z.string().min(1).max(200) });

export const authRoutes = {
  requestCode: {
    method: "POST",
    path: "/auth/code",
    summary: "E-mail a one-time code",
    access: "public",
    body: z.object({ email: emailAddress }),
    reply: z.object({ expiresInSeconds: z.int() }),
  },
  verifyCode: {
    method: "POST",
    path: "/auth/verify",
    summary: "Exchange a code for tokens, creating the account if it is new",
    access: "public",
    body: z.object({ email: emailAddress, code: signInCode }),
    reply: tokens,
  },
  refreshSession: {
    method: "POST",
    path: "/auth/refresh",
    summary: "Exchange a refresh token for new tokens",
    access: "public",
    body: withRefreshToken,
    reply: tokens,
  },
  signOut: {
    method: "POST",
    path: "/auth/sign-out",
    summary: "End this device's session",
    access: "public",
    body: withRefreshToken,
  },
} as const satisfies RouteTable;
