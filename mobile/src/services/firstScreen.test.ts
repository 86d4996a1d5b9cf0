import { expectFirstScreen, noteScreenRendered, showStoredFirst } from "./firstScreen";
import { queryClient } from "./queryCache";

const fetch = jest.fn(() => Promise.resolve("fresh"));

beforeEach(() => {
  jest.useFakeTimers();
  fetch.mockClear();
  queryClient.setQueryData(["stored"], "old");
  expectFirstScreen();
});

afterEach(() => {
  queryClient.clear();
  jest.useRealTimers();
});

test("a query with nothing stored fetches at once", async () => {
  await expect(showStoredFirst(["other"], fetch)).resolves.toBe("fresh");
});

test("stored data is refreshed once the first screen is painted", async () => {
  void showStoredFirst(["stored"], fetch);
  await jest.advanceTimersByTimeAsync(1000);
  expect(fetch).not.toHaveBeenCalled();
  noteScreenRendered();
  await jest.advanceTimersByTimeAsync(200);
  expect(fetch).toHaveBeenCalledTimes(1);
});

test("it is also refreshed when no screen is ever painted", async () => {
  void showStoredFirst(["stored"], fetch);
  await jest.advanceTimersByTimeAsync(3000);
  expect(fetch).toHaveBeenCalledTimes(1);
});
