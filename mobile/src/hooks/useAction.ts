import type { FieldErrors } from "@meetup/contract";
import { useMutation } from "@tanstack/react-query";
import { ApiError, failedWith, isRetryable } from "@/services/api/apiError";
import { hideToast, showToast, useToast } from "@/services/toasts";
import { useOnline } from "./useOnline";

export type Action<Input> = {
  run: (input: Input) => void;
  busy: boolean;
  /** Busy or offline. */
  disabled: boolean;
  /** The last run's complaints, by field. */
  fields: FieldErrors;
};

type Options<Input, Result> = {
  onSuccess?: (result: Result, input: Input) => unknown;
  onError?: (error: Error, input: Input) => unknown;
  /** The fields whose errors the screen shows itself. Any other failure becomes a toast. */
  shownFields?: readonly string[];
};

/** A write. A failure that may pass gets a toast with Retry; the screen's input is never touched. */
export function useAction<Input = void, Result = unknown>(
  perform: (input: Input) => Promise<Result>,
  { onSuccess, onError, shownFields = [] }: Options<Input, Result> = {},
): Action<Input> {
  const online = useOnline();
  const { mutate, isPending, error } = useMutation<Result, Error, Input>({
    mutationFn: (input) => perform(input),
    // An older Retry would send what the member has since changed.
    onMutate: () => (useToast.getState()?.retry ? hideToast() : undefined),
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError: (failure, input) => {
      const shown = Object.keys(fieldsOf(failure)).some((field) => shownFields.includes(field));
      if (isRetryable(failure)) showToast(failure.message, () => mutate(input));
      else if (!shown && !failedWith(failure, "suspended", "underage", "unauthenticated")) showToast(failure.message);
      return onError?.(failure, input);
    },
  });
  return { run: mutate, busy: isPending, disabled: isPending || !online, fields: fieldsOf(error) };
}

function fieldsOf(error: Error | null): FieldErrors {
  return (error instanceof ApiError && error.fields) || {};
}
