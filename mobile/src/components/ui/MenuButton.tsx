import { useRef, useState, type ReactElement } from "react";
import { View } from "react-native";
import type { IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Sheet } from "./Sheet";

export type MenuItem = { label: string; icon: IconName; danger?: boolean; disabled?: boolean; onPress: () => void };

type Props = { title: string; items: MenuItem[]; label?: string };

/** The "…" button and its sheet. The chosen item runs once the sheet has closed. */
export function MenuButton({ title, items, label = "More" }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = useRef<() => void>(undefined);

  function choose(action: () => void): void {
    chosen.current = action;
    setOpen(false);
  }

  function finish(): void {
    setOpen(false);
    chosen.current?.();
    chosen.current = undefined;
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={label} onPress={() => setOpen(true)} />
      <Sheet open={open} title={title} onClosed={finish}>
        <View>
          {items.map(({ onPress, ...item }) => (
            <Row key={item.label} {...item} trailing={null} onPress={() => choose(onPress)} />
          ))}
        </View>
      </Sheet>
    </>
  );
}
