import type { ReactElement } from "react";
import { NotLoaded } from "@/components/feedback/Loaded";
import { Page } from "@/components/ui/Page";
import { useAccountQuery } from "@/features/account/hooks/useAccount";

export function StartingScreen(): ReactElement {
  return (
    <Page>
      <NotLoaded query={useAccountQuery()} />
    </Page>
  );
}
