import { useIsRestoring } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { NotLoaded } from "@/components/feedback/Loaded";
import { Page } from "@/components/ui/Page";
import { useAccountQuery } from "@/features/account/hooks/useAccount";

export function StartingScreen(): ReactElement | null {
  const account = useAccountQuery();
  // Reading the storage takes less time than drawing a spinner.
  if (useIsRestoring()) return null;
  return (
    <Page>
      <NotLoaded query={account} />
    </Page>
  );
}
