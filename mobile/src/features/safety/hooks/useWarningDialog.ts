import type { Warning } from "@meetup/contract";
import { useEffect } from "react";
import { useAction } from "@/hooks/useAction";
import { ask, useQuestion } from "@/services/questions";
import { acknowledgeWarning } from "@/features/safety/services/safety.service";
import { reasonLabels } from "@/features/safety/services/wording";

async function showWarning({ id, reason }: Warning): Promise<void> {
  const about = reason === "other" ? "" : ` (${reasonLabels[reason].toLowerCase()})`;
  const text = `Something that you did broke the terms of use${about}. If it happens again, your account may be suspended.`;
  if (await ask({ title: "A warning from a moderator", text, yes: "I understand", no: null })) {
    await acknowledgeWarning(id);
  }
}

/** Shows a warning again and again until the server has its acknowledgement. It waits while offline. */
export function useWarningDialog(warning: Warning | undefined): void {
  const { run, disabled } = useAction(showWarning);
  const dialogOpen = useQuestion((question) => question !== null);
  useEffect(() => {
    if (warning && !disabled && !dialogOpen) run(warning);
  }, [warning, disabled, dialogOpen, run]);
}
