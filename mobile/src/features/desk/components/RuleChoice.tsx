import type { ReactElement } from "react";
import { ChoiceGroup } from "@/components/ui/ChoiceGroup";

const OPTIONS = [
  { value: null, label: "Automatic" },
  { value: false, label: "Hold" },
  { value: true, label: "List" },
];

type Props = { label: string; listed: boolean | null; disabled: boolean; onChoose: (listed: boolean | null) => void };

export function RuleChoice({ label, listed, disabled, onChoose }: Props): ReactElement {
  const choose = (value: boolean | null): void => (disabled ? undefined : onChoose(value));
  return <ChoiceGroup label={label} options={OPTIONS} chosen={listed} onChoose={choose} />;
}
