import { create } from "zustand";
import { onSessionEnd } from "./session";

type Question = {
  title: string;
  text: string;
  yes: string;
  /** "Cancel" unless given. Null leaves only the one button. */
  no?: string | null;
  danger?: boolean;
};

export const useQuestion = create<(Question & { answer: (agreed: boolean) => void }) | null>(() => null);

/** Shows a dialog and resolves to whether the member agreed. An unanswered earlier one counts as "no". */
export function ask(question: Question): Promise<boolean> {
  useQuestion.getState()?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      useQuestion.setState(null, true);
      resolve(agreed);
    };
    useQuestion.setState({ ...question, answer }, true);
  });
}

onSessionEnd(() => useQuestion.getState()?.answer(false));
