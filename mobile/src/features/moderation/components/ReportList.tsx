import type { QueuedReport } from "@meetup/contract";
import type { ReactElement } from "react";
import { PagedList } from "@/components/feedback/PagedList";
import type { PagedQuery } from "@/hooks/usePagedQuery";
import { ReportSummary } from "./ReportSummary";

type Props = { reports: PagedQuery<QueuedReport>; empty: ReactElement; onOpen: (reportId: string) => void };

export function ReportList({ reports, empty, onOpen }: Props): ReactElement {
  return (
    <PagedList query={reports} empty={empty}>
      {(report) => <ReportSummary key={report.id} report={report} onPress={() => onOpen(report.id)} />}
    </PagedList>
  );
}
