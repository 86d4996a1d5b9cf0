import type { FastifyInstance } from "fastify";

// A request that is still unanswered by then has a caller who stalls.
const GRACE_MS = 15_000;

/**
 * On closing, ends every connection once no request is under way. Node would wait for a proxy's kept connection, and
 * for one that has never sent a byte.
 */
export function drainOnClose(app: FastifyInstance): void {
  const { server } = app;
  let underWay = 0;
  const onAnswered = (): void => void underWay--;
  server.on("request", (_, response) => {
    underWay++;
    response.on("close", onAnswered);
  });

  app.addHook("preClose", (done) => {
    const giveUpAt = performance.now() + GRACE_MS;
    const closing = setInterval(() => {
      if (underWay === 0 || performance.now() > giveUpAt) server.closeAllConnections();
      else server.closeIdleConnections();
    }, 50).unref();
    server.once("close", () => clearInterval(closing));
    done();
  });
}
