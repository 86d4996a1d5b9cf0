import { bounds, codePoints, routes, type ReportReason } from "@meetup/contract";
import { useState } from "react";
import type { Action } from "@/hooks/useAction";
import { useSubmit } from "@/hooks/useSubmit";
import { fieldsOf } from "@/services/api/apiError";
import { ask } from "@/services/questions";
import { sendReport, type ReportInput } from "@/features/safety/services/safety.service";

const CLAIM = "May be underage.";

type ReportForm = {
  reason?: ReportReason;
  setReason: (reason: ReportReason) => void;
  note: string;
  setNote: (note: string) => void;
  noteError?: string;
  send: Action<void>;
  sent: boolean;
};

/** Resolves to whether it went. Past the limits on underage reports, the member can still reach a moderator. */
async function sendOrOfferOther(report: ReportInput & { note: string }): Promise<boolean> {
  try {
    await sendReport(report);
  } catch (failure) {
    const limit = report.reason === "underage" && fieldsOf(failure).reason;
    if (!limit) throw failure;
    const text = `${limit} A moderator still reads a report sent as “Other”, but it hides nobody meanwhile.`;
    if (!(await ask({ title: "Send it as “Other”?", text, yes: "Send as Other" }))) return false;
    const note = `${CLAIM} ${report.note}`;
    await sendReport({ ...report, reason: "other", note: codePoints(note) > bounds.reportNote ? report.note : note });
  }
  return true;
}

export function useReportForm(about: Omit<ReportInput, "reason" | "note">): ReportForm {
  const [reason, setReason] = useState<ReportReason>();
  const [note, setNote] = useState("");
  const [sent, setSent] = useState(false);
  const noteError = routes.report.body.shape.note.safeParse(note).error?.issues[0]?.message;
  const send = useSubmit(
    { reason, note },
    async (form) => form.reason !== undefined && sendOrOfferOther({ ...about, reason: form.reason, note: form.note }),
    { onSuccess: (went) => setSent(went), ready: reason !== undefined && noteError === undefined },
  );
  return { reason, setReason, note, setNote, noteError, send, sent };
}
