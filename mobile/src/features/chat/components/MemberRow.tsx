import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { Copy } from "@/components/ui/Copy";
import { Portrait } from "@/components/ui/Portrait";

type Props = ComponentProps<typeof Card> & { photo?: string; name: string };

/** A portrait and a name, with `children` at the end. */
export function MemberRow({ photo, name, children, ...rest }: Props): ReactElement {
  return (
    <Card style={styles.row} {...rest}>
      <Portrait photo={photo} />
      <Copy variant="strong" numberOfLines={2} style={styles.name}>
        {name}
      </Copy>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", alignItems: "center" }, name: { flex: 1 } });
