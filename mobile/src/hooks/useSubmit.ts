import { hashKey } from "@tanstack/react-query";
import { useState } from "react";
import { useAction, type Action, type ActionOptions } from "./useAction";

/**
 * A form's write. `run` and Retry both send the values that the form holds at that moment, and a field's error goes
 * once its value has changed.
 */
export function useSubmit<Values extends Record<string, unknown>, Result>(
  values: Values,
  perform: (values: Values) => Promise<Result>,
  options?: ActionOptions<void, Result>,
): Action<void> {
  const [sent, setSent] = useState(values);
  const action = useAction(() => {
    setSent(values);
    return perform(values);
  }, options);
  const unchanged = ([field]: [string, string]): boolean => hashKey([values[field]]) === hashKey([sent[field]]);
  return { ...action, fields: Object.fromEntries(Object.entries(action.fields).filter(unchanged)) };
}
