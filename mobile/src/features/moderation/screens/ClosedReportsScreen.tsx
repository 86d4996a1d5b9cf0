import { useState, type ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { Page } from "@/components/ui/Page";
import { SearchField } from "@/components/ui/SearchField";
import { useSettled } from "@/hooks/useSettled";
import type { SettingsTabProps } from "@/navigation/types";
import { ReportList } from "@/features/moderation/components/ReportList";
import { useReports } from "@/features/moderation/hooks/useModeration";

export function ClosedReportsScreen({ navigation }: SettingsTabProps<"ClosedReports">): ReactElement {
  const [typed, setTyped] = useState("");
  const q = useSettled(typed.trim());
  const reports = useReports({ status: "closed", q });
  const empty = q ? (
    <Blank icon="search-outline" title="No such report" text="Try part of a name, of a group's name or of the note." />
  ) : (
    <Blank icon="archive-outline" title="No closed reports" text="A report comes here once it is decided." />
  );
  return (
    <Page title="Closed reports">
      <SearchField label="Search reports" placeholder="Name or note" value={typed} onChangeText={setTyped} />
      <ReportList reports={reports} empty={empty} onOpen={(reportId) => navigation.navigate("Review", { reportId })} />
    </Page>
  );
}
