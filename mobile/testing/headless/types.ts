import type { Conversation, Decision, Match, Message, ServerFrame } from "@meetup/contract";

/** The app's services with no screens, doing what its screens would. */
export type HeadlessApp = {
  write: (conversationId: string, text: string) => string;
  /** Returns the function that leaves the chat. */
  openChat: (conversationId: string) => () => void;
  chats: () => Conversation[];
  messagesIn: (conversationId: string) => Message[];
  unsentMessages: () => { id: string; text: string; stuck: boolean; failure?: string }[];
  toast: () => string | undefined;
  retry: (conversationId: string) => void;
  draftIn: (conversationId: string) => string | undefined;
  openDeck: (eventId: string) => {
    /** Each returns whom it concerned. */
    decide: (decision: Decision) => string;
    undo: () => string | undefined;
    /** Asks for more cards, and returns how many there are now. */
    lookAgain: () => number;
    cardsLeft: () => number;
  };
  /** As from a card that the member was dealt earlier. */
  like: (eventId: string, userId: string) => void;
  unsentSwipes: () => number;
  /** The matches that wait for their modal. */
  newMatches: () => Match[];
  /** Nothing is being fetched. */
  isIdle: () => boolean;
  onFrame: (listener: (frame: Extract<ServerFrame, { type: "message:new" | "error" }>) => void) => void;
};
