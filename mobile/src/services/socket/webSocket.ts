import { SOCKET_PATH, type ServerFrame } from "@meetup/contract";
import { serverUrl } from "@/services/api/serverUrl";
import { dial } from "./dial";
import type { OpenConnection } from "./connection";

export const openWebSocket: OpenConnection = (token, { onOpen, onFrame, onClose }) => {
  const socket = dial(serverUrl.replace(/^http/, "ws") + SOCKET_PATH, token);
  socket.onopen = onOpen;
  socket.onmessage = ({ data }) => onFrame(JSON.parse(data as string) as ServerFrame);
  socket.onclose = ({ code }) => onClose(code);
  // Every error is followed by a close.
  socket.onerror = () => undefined;
  return {
    send: (frame) => socket.send(JSON.stringify(frame)),
    close() {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
};
