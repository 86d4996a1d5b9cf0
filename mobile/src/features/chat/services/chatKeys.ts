export const chatKeys = {
  /** The list and each chat's header and members, but no messages. */
  all: ["chats"],
  list: ["chats", "list"],
  one: (id: string) => ["chats", "one", id],
  transcripts: ["transcript"],
  transcript: (id: string) => ["transcript", id],
  candidates: (eventId: string) => ["groupCandidates", eventId],
} as const;
