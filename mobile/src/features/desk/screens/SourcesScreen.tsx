import { useState, type ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { PagedList } from "@/components/feedback/PagedList";
import { Page } from "@/components/ui/Page";
import { useNow } from "@/features/events/hooks/useNow";
import { RuleChoice } from "@/features/desk/components/RuleChoice";
import { SourceCard } from "@/features/desk/components/SourceCard";
import { useSources } from "@/features/desk/hooks/useDesk";
import { useRule } from "@/features/desk/hooks/useRule";
import { counted, inLine } from "@/features/desk/services/wording";

export function SourcesScreen(): ReactElement {
  const [sources, rule, now] = [useSources(), useRule(), useNow()];
  const [openId, setOpenId] = useState<string>();
  const all = sources.data;
  const summary = all && inLine(counted(all.length, "source"), `${all.filter(({ ok }) => !ok).length} failing`);
  const empty = (
    <Blank icon="cloud-download-outline" title="No sources yet" text="Add one on the server, with “sources add”." />
  );
  return (
    <Page title="Sources" subtitle={summary}>
      <PagedList query={sources} empty={empty}>
        {(source) => {
          const { id, label: name, rule: listed } = source;
          return (
            <SourceCard
              key={id}
              source={source}
              now={now}
              open={id === openId}
              onToggle={() => setOpenId(id === openId ? undefined : id)}
            >
              <RuleChoice
                label={`Everything from ${name}`}
                listed={listed}
                disabled={rule.disabled}
                onChoose={(chosen) => rule.choose({ scope: "source", id, name, listed }, chosen)}
              />
            </SourceCard>
          );
        }}
      </PagedList>
    </Page>
  );
}
