import { ask, useQuestion } from "./questions";
import { endSession } from "./session";
import { showToast, useToast } from "./toasts";

test("the end of a session takes its Retry and its open question off the screen", async () => {
  showToast("Your like for Ben was not saved.", jest.fn());
  const agreed = ask({ title: "Block Ben?", text: "They are not told.", yes: "Block" });

  await endSession("expired");

  expect(useToast.getState()).toBeNull();
  expect(useQuestion.getState()).toBeNull();
  expect(await agreed).toBe(false);
});
