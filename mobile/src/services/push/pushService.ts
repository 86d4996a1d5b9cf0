import type { ServerEventData } from "@meetup/contract";
import { askToNotify } from "@/services/device/notifications";
import { onServerEvent } from "@/services/socket/memberSocket";

export type Push = ServerEventData<"push">;

/** All that the app knows of push. A vendor's service would stand behind the same two calls. */
export type PushService = {
  /** Resolves to the token that the server keeps as `pushToken`. */
  register: () => Promise<string>;
  /** Returns the function that stops listening. */
  onReceive: (handle: (push: Push) => void) => () => void;
};

const token = `socket:${Math.random().toString(36).slice(2)}`;

/** With no vendor, pushes travel on the member's socket. The token only tells the server to send them. */
export const pushService: PushService = {
  async register() {
    await askToNotify();
    return token;
  },
  onReceive: (handle) => onServerEvent("push", handle),
};
