import type * as z from "zod";

/**
 * Who may call a route: anyone, any signed-in account (even an unfinished one), an account that passed
 * the age step, a member with a profile, or a moderator.
 */
export type Access = "public" | "account" | "adult" | "member" | "moderator";

export type Route = {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  summary: string;
  /** Defaults to `member`, so a route is closed unless it says otherwise. */
  access?: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The name of the one file field of a multipart request. */
  upload?: string;
  /** The JSON reply. A route with neither this nor `produces` answers 204. */
  reply?: z.ZodType;
  /** The media type of a reply that is not JSON. */
  produces?: string;
};

export type RouteTable = Record<string, Route>;

type Part = "params" | "query" | "body";

/** What a client passes. */
export type RouteInput<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };
/** What a handler receives, after validation. */
export type RouteRequest<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };
export type RouteReply<R extends Route> = R extends { reply: z.ZodType } ? z.output<R["reply"]> : undefined;

/** A route's path with its `:parameters` filled in. */
export function fillPath(path: string, params: Record<string, unknown> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}
