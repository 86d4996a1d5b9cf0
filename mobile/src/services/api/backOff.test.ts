import { AxiosError, type AxiosResponse } from "axios";
import { toApiError } from "./apiError";
import { backOffMs } from "./backOff";

const pauses = (failures: number, error?: unknown) => Array.from({ length: 200 }, () => backOffMs(failures, error));

function busy(retryAfter: string) {
  const response = { status: 503, data: "", headers: { "retry-after": retryAfter } } as unknown as AxiosResponse;
  return toApiError(new AxiosError("", "ERR_BAD_RESPONSE", undefined, undefined, response));
}

test("pauses grow, are spread out and stay bounded", () => {
  expect(Math.max(...pauses(0))).toBeLessThanOrEqual(Math.min(...pauses(1)));
  expect(new Set(pauses(0).map(Math.round)).size).toBeGreaterThan(50);
  expect(Math.max(...pauses(2000))).toBeLessThanOrEqual(10_000);
});

test("Retry-After is waited out, with jitter on top, and nonsense in it is ignored", () => {
  expect(Math.min(...pauses(0, busy("7")))).toBeGreaterThanOrEqual(7000);
  expect(new Set(pauses(0, busy("7")).map(Math.round)).size).toBeGreaterThan(50);
  expect(Math.max(...pauses(0, busy("soon")))).toBeLessThanOrEqual(1000);
});
