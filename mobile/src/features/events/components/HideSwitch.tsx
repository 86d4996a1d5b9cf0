import type { ReactElement } from "react";
import { SwitchRow } from "@/components/ui/SwitchRow";

type Props = { value: boolean; disabled?: boolean; onChange: (hidden: boolean) => void };

export function HideSwitch(props: Props): ReactElement {
  return <SwitchRow label="Only people I like here can see me" detail="You can still see everyone." {...props} />;
}
