import type { ServerFrame } from "@meetup/contract";
import type pg from "pg";

export const ANNOUNCEMENT_CHANNEL = "hub";

/** Both take effect when the transaction commits, in commit order and on every server. A rollback drops them. */
export type Announcer = {
  /** Sends a frame to every open socket of these members. */
  announce: (userIds: readonly string[], frame: ServerFrame) => void;
  /** Closes every socket of a member. Those with a valid session connect again. */
  disconnect: (userId: string) => void;
};

/** Without `frameText`, the members' sockets are to be closed. */
export type Announcement = { userIds: string[]; frameText?: string };

// One announcement is the ids, a tab and the frame. JSON holds no raw tab or line end.
export function collectAnnouncements(): { announcer: Announcer; encoded: () => string } {
  const entries: string[] = [];
  return {
    announcer: {
      announce(userIds, frame) {
        if (userIds.length > 0) entries.push(`${userIds.join()}\t${JSON.stringify(frame)}`);
      },
      disconnect: (userId) => void entries.push(userId),
    },
    encoded: () => entries.join("\n"),
  };
}

export function decodeAnnouncements(encoded: string): Announcement[] {
  return encoded.split("\n").map((entry) => {
    const [userIds = "", frameText] = entry.split("\t");
    return { userIds: userIds.split(","), frameText };
  });
}

// PostgreSQL refuses a payload of 8,000 bytes, and each piece gets a short prefix.
const pieceBuffer = new Uint8Array(7900);
const encoder = new TextEncoder();

/** Sends text of any length to every listening process, when `client` commits. */
export async function publish(client: pg.ClientBase, text: string): Promise<void> {
  const pieces: string[] = [];
  for (let rest = text; rest;) {
    const { read } = encoder.encodeInto(rest, pieceBuffer);
    pieces.push(rest.slice(0, read));
    rest = rest.slice(read);
  }
  // Counting down marks the last piece, and keeps PostgreSQL from dropping a piece that equals an earlier one.
  const payloads = pieces.map((piece, index) => `${pieces.length - index - 1}:${piece}`);
  await client.query({
    name: "publish",
    text: "SELECT pg_notify($1, payload) FROM unnest($2::text[]) payload",
    values: [ANNOUNCEMENT_CHANNEL, payloads],
  });
}
