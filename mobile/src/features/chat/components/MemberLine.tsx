import type { Person } from "@meetup/contract";
import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { Copy } from "@/components/ui/Copy";
import { Portrait } from "@/components/ui/Portrait";

type Props = ComponentProps<typeof Card> & { person: Person };

/** A portrait and a name, with `children` at the end. */
export function MemberLine({ person, children, ...rest }: Props): ReactElement {
  return (
    <Card style={styles.line} {...rest}>
      <Portrait photo={person.photos[0]} />
      <Copy variant="strong" numberOfLines={2} style={styles.name}>
        {person.displayName}, {person.age}
      </Copy>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: "row", alignItems: "center" }, name: { flex: 1 } });
