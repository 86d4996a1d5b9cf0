import type { ReactElement } from "react";
import { SwitchRow } from "@/components/ui/SwitchRow";

type Props = { value: boolean; disabled?: boolean; onChange: (featured: boolean) => void };

export function FeatureSwitch(props: Props): ReactElement {
  return <SwitchRow icon="star-outline" label="Feature it" detail="It heads the picks of members nearby." {...props} />;
}
