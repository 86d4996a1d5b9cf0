import { routes } from "@meetup/contract";
import { CanceledError, type AxiosRequestConfig } from "axios";
import { http } from "./http";
import { upload } from "./upload";

beforeEach(() => jest.useFakeTimers());
afterEach(() => (jest.useRealTimers(), jest.restoreAllMocks()));

/** An upload on a link that moves a tenth of the file every ten seconds, `steps` times. */
function uploadSlowly(steps: number) {
  jest.spyOn(http, "request").mockImplementation(
    ({ signal, timeout, onUploadProgress }: AxiosRequestConfig) =>
      new Promise((resolve, reject) => {
        expect(timeout).toBe(0);
        signal!.addEventListener!("abort", () => reject(new CanceledError()));
        for (let step = 1; step <= steps; step++)
          setTimeout(() => onUploadProgress!({ progress: step / 10 } as never), step * 10_000);
        if (steps === 10) setTimeout(() => resolve({ data: { id: "photo" } }), 120_000);
      }),
  );
  const onProgress = jest.fn();
  const watch = { onProgress, signal: new AbortController().signal };
  return { onProgress, outcome: upload(routes.uploadPhoto, new Blob([]), watch).catch((error) => error) };
}

test("an upload may take minutes while it moves, and reports how far it is", async () => {
  const { outcome, onProgress } = uploadSlowly(10);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(await outcome).toEqual({ id: "photo" });
  expect(onProgress.mock.calls.flat()).toEqual([0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 1]);
});

test("one that stops moving times out", async () => {
  const { outcome } = uploadSlowly(3);
  await jest.advanceTimersByTimeAsync(45_000);
  expect(await outcome).toMatchObject({ code: "timeout" });
});
