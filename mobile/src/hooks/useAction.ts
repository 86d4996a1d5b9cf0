import type { FieldErrors } from "@meetup/contract";
import { hashKey, useMutation } from "@tanstack/react-query";
import { useCallback, useRef } from "react";
import { endsSession, fieldsOf, isRetryable } from "@/services/api/apiError";
import { wordsFor } from "@/services/api/errorWords";
import { dismissToast, showToast, useToast } from "@/services/toasts";
import { useOnline } from "./useOnline";
import { useRetryOffer } from "./useRetryOffer";

export type Action<Input> = {
  /** Does nothing while the same input is on its way. */
  run: (input: Input) => void;
  busy: boolean;
  /** Busy, offline or not ready. */
  disabled: boolean;
  /** The last run's complaints, by field. */
  fields: FieldErrors;
};

export type ActionOptions<Input, Result> = {
  onSuccess?: (result: Result, input: Input) => unknown;
  onError?: (error: Error, input: Input) => unknown;
  /** The fields whose errors the screen shows itself. Any other failure becomes a toast. */
  shownFields?: readonly string[];
  /** False disables the action, and its Retry with it. */
  ready?: boolean;
};

/**
 * A write whose input is what was tapped: a person, a city, a switch. What is typed goes through `useSubmit`.
 * A failure that may pass gets a toast with Retry, for as long as the member stays on the screen.
 */
export function useAction<Input = void, Result = unknown>(
  perform: (input: Input) => Promise<Result>,
  { onSuccess, onError, shownFields = [], ready = true }: ActionOptions<Input, Result> = {},
): Action<Input> {
  const online = useOnline();
  const offerRetry = useRetryOffer(ready);
  const underWay = useRef(new Set<string>());

  const { mutate, isPending, error } = useMutation<Result, Error, Input>({
    mutationFn: (input) => perform(input),
    // An older Retry would undo what the member is doing now.
    onMutate: () => (useToast.getState()?.retry ? dismissToast() : undefined),
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError: (failure, input) => {
      const shown = Object.keys(fieldsOf(failure)).some((field) => shownFields.includes(field));
      if (isRetryable(failure)) offerRetry(failure.message, () => run(input));
      else if (!shown && !endsSession(failure)) showToast(failure.message || wordsFor("internal"));
      return onError?.(failure, input);
    },
    onSettled: (_result, _failure, input) => void underWay.current.delete(hashKey([input])),
  });

  const run: Action<Input>["run"] = useCallback(
    (input) => {
      const key = hashKey([input]);
      if (underWay.current.has(key)) return;
      underWay.current.add(key);
      mutate(input);
    },
    [mutate],
  );

  return { run, busy: isPending, disabled: isPending || !online || !ready, fields: fieldsOf(error) };
}
