import type { ReactElement } from "react";
import { Icon } from "./Icon";
import { Row, type RowProps } from "./Row";

const MARKS = { checkbox: ["square-outline", "checkbox"], radio: ["radio-button-off", "radio-button-on"] } as const;

type Props = Omit<RowProps, "trailing" | "role"> & { checked: boolean; role?: keyof typeof MARKS };

export function CheckRow({ checked, role = "checkbox", ...rest }: Props): ReactElement {
  const mark = <Icon name={MARKS[role][checked ? 1 : 0]} tone={checked ? "primary" : "muted"} size={24} />;
  return <Row role={role} aria-checked={checked} trailing={mark} {...rest} />;
}
