import type { ToldEvent } from "@meetup/contract";
import type { ReactElement, ReactNode } from "react";
import { Card } from "@/components/ui/Card";
import { Copy } from "@/components/ui/Copy";
import { inLine, whenAndWhere } from "@/features/desk/services/wording";

type Props = { told: ToldEvent; by: string; children?: ReactNode };

/** An event as members see it, or as one source tells it. */
export function ToldSummary({ told, by, children }: Props): ReactElement {
  const { title, addressText, approximate, town, status } = told;
  return (
    <Card>
      <Copy variant="label" tone="muted">
        {inLine(by, status !== "scheduled" && status)}
      </Copy>
      <Copy variant="cardTitle">{title}</Copy>
      <Copy variant="meta">
        {[whenAndWhere(told), addressText, approximate && `No exact place, shown in ${town}`]
          .filter(Boolean)
          .join("\n")}
      </Copy>
      {children}
    </Card>
  );
}
