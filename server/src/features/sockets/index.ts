import fastifyWebsocket from "@fastify/websocket";
import { BEARER_PROTOCOL, bounds, SOCKET_PATH } from "@meetup/contract";
import type { FastifyRequest } from "fastify";
import type { Feature } from "../../infrastructure/feature";
import { authorize } from "../auth";

function bearerHeader({ headers }: FastifyRequest): string | undefined {
  const [protocol, token] = headers["sec-websocket-protocol"]?.split(/\s*,\s*/) ?? [];
  return protocol === BEARER_PROTOCOL ? `Bearer ${token}` : headers.authorization;
}

export const socketsFeature: Feature = {
  async extend(app, services) {
    await app.register(fastifyWebsocket, { options: { maxPayload: bounds.bodyBytes } });
    const onRequest = async (request: FastifyRequest): Promise<void> => {
      request.viewer = await authorize(services, bearerHeader(request), "member");
    };
    app.get(SOCKET_PATH, { websocket: true, onRequest }, (socket, { viewer }) => {
      if (viewer) services.hub.attach(viewer.id, socket);
    });
  },
};
