import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";

/** A TCP link to PostgreSQL whose connections can go silent, as after a failover or a firewall's restart. */
export async function startSilentLink(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const { port, hostname } = url;
  const live = new Set<Socket>();
  const all = new Set<Socket>();
  const link = createServer({ noDelay: true, allowHalfOpen: true }, (near) => {
    const far = connect({ port: Number(port), host: hostname, noDelay: true });
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      live.add(from);
      all.add(from);
      from.on("error", () => undefined).on("close", () => live.delete(from) && to.destroy());
      from.pipe(to);
    }
  });
  await once(link.listen(0, "127.0.0.1"), "listening");
  url.port = String((link.address() as AddressInfo).port);
  return {
    url: url.href,
    /** The connections that are open now pass nothing more, not even their end. New ones work. */
    silence() {
      for (const socket of live) socket.unpipe().pause();
      live.clear();
    },
    stop() {
      link.close();
      for (const socket of all) socket.destroy();
    },
  };
}
