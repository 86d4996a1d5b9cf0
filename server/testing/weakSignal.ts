import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";

/** `silent` drops packets both ways, and `deaf` only the replies. Neither closes anything, so the phone is not told. */
export type Signal = "good" | "silent" | "deaf";

/** A TCP relay on loopback that stands between a phone and the server. */
export async function startWeakSignal(serverUrl: () => string) {
  const open = new Set<Socket>();
  let signal: Signal = "good";

  // A stream with a hole in it never carries anything again.
  function relay(from: Socket, to: Socket, isLost: () => boolean) {
    let broken = false;
    open.add(from);
    from.on("data", (bytes) => (broken ||= isLost()) || to.write(bytes));
    from.on("error", () => undefined).on("close", () => (open.delete(from), to.end()));
  }

  const listener = createServer((phone) => {
    const server = connect(Number(new URL(serverUrl()).port), "127.0.0.1");
    relay(phone, server, () => signal === "silent");
    relay(server, phone, () => signal !== "good");
  }).listen(0, "127.0.0.1");
  await once(listener, "listening");

  return {
    url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    set: (next: Signal) => void (signal = next),
    stop() {
      open.forEach((socket) => socket.destroy());
      listener.close();
    },
  };
}
