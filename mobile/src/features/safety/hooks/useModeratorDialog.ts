import type { Removal, Warning } from "@meetup/contract";
import { useEffect } from "react";
import { useAction } from "@/hooks/useAction";
import { ask, useQuestion } from "@/services/questions";
import { acknowledgeRemoval, acknowledgeWarning } from "@/features/safety/services/safety.service";
import { removalWords, warningWords } from "@/features/safety/services/wording";

async function show(notice: Warning | Removal): Promise<void> {
  const isRemoval = "kind" in notice;
  const words = isRemoval ? removalWords(notice) : warningWords(notice);
  if (await ask({ ...words, yes: "I understand", no: null })) {
    await (isRemoval ? acknowledgeRemoval : acknowledgeWarning)(notice.id);
  }
}

/** Shows a notice again and again until the server has its acknowledgement. It waits while offline. */
export function useModeratorDialog(notice: Warning | Removal | undefined): void {
  const { run, disabled } = useAction(show);
  const dialogOpen = useQuestion((question) => question !== null);
  useEffect(() => {
    if (notice && !disabled && !dialogOpen) run(notice);
  }, [notice, disabled, dialogOpen, run]);
}
