import { BEARER_PROTOCOL } from "@meetup/contract";

export function dial(url: string, token: string): WebSocket {
  return new WebSocket(url, [BEARER_PROTOCOL, token]);
}
