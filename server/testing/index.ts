import { onTestFinished } from "vitest";
import { startTestServer, type TestServerOptions } from "./testServer";

export { apiClient } from "./client";
export { photoForm, plainPicture, type TestMember } from "./members";
export { WAITING_AT_LOCKS, type TestServer } from "./testServer";

/** A server that lives as long as the calling test. */
export async function testServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  onTestFinished(server.stop);
  return server;
}
