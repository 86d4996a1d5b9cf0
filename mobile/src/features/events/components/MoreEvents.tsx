import type { ReactElement } from "react";
import { Waiting } from "@/components/feedback/Waiting";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";

type Props = { online: boolean; loading: boolean; onPress: () => void };

/** The foot of a list that has another page. */
export function MoreEvents({ online, loading, onPress }: Props): ReactElement {
  if (online) return loading ? <Waiting /> : <Button kind="outline" label="Show more" onPress={onPress} />;
  return (
    <Copy variant="meta" tone="muted" centered>
      More will load once you are back online.
    </Copy>
  );
}
