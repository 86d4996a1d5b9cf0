import { createMemoryServer } from "./memorySocket";
import { keepSocketOpen } from "./steadySocket";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function start(token: string) {
  const memory = createMemoryServer();
  memory.admit("valid", { id: "ana", displayName: "Ana" });
  const run = { token, renewed: token, deaf: false, dialledAt: [] as number[], connections: 0 };
  const socket = keepSocketOpen({
    openConnection(given, handlers) {
      run.dialledAt.push(Date.now());
      return memory.openConnection(given, { ...handlers, onFrame: (frame) => run.deaf || handlers.onFrame(frame) });
    },
    currentToken: () => run.token,
    checkSession: async () => (run.token = run.renewed),
    onEvent: ({ type }) => type === "connected" && run.connections++,
  });
  return { run, socket };
}

test("a refused connection is tried again ever more slowly, up to a limit, and at once when woken", async () => {
  const { run, socket } = start("refused");
  await jest.advanceTimersByTimeAsync(120_000);
  const pauses = run.dialledAt.slice(1).map((at, index) => at - run.dialledAt[index]!);
  expect(pauses[0]).toBeLessThanOrEqual(1000);
  expect(Math.min(...pauses.slice(5))).toBeGreaterThanOrEqual(5000);
  expect(Math.max(...pauses)).toBeLessThanOrEqual(10_000);

  run.token = "valid";
  socket.wake();
  await jest.advanceTimersByTimeAsync(0);
  expect(run.connections).toBe(1);
});

test("an expired token is renewed before the next try", async () => {
  const { run } = start("expired");
  run.renewed = "valid";
  await jest.advanceTimersByTimeAsync(1000);
  expect(run.connections).toBe(1);
});

test("a quiet connection that answers pings stays, a silent one is replaced, and a stopped one is not", async () => {
  const { run, socket } = start("valid");
  await jest.advanceTimersByTimeAsync(600_000);
  expect(run.connections).toBe(1);

  run.deaf = true;
  await jest.advanceTimersByTimeAsync(36_500);
  expect(run.connections).toBe(2);

  socket.stop();
  socket.wake();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(run.dialledAt).toHaveLength(2);
});
