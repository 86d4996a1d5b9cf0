import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { palette, size, space, tightTextScale } from "@/constants/tokens";
import { Copy } from "./Copy";
import { IconButton } from "./IconButton";

export type PageHeaderProps = {
  title: string;
  subtitle?: string;
  /** The first screen of a tab or a flow: a large title and no way back. */
  root?: boolean;
  /** Before the title, such as a portrait. */
  leading?: ReactNode;
  actions?: ReactNode;
};

function BackButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" label="Back" tone="primary" onPress={() => navigation.goBack()} />;
}

export function PageHeader({ title, subtitle, root, leading, actions }: PageHeaderProps): ReactElement {
  return (
    <View style={[styles.header, root ? styles.root : styles.inner]}>
      {!root && <BackButton />}
      {leading}
      <View style={[styles.titles, leading ? styles.afterLeading : null]}>
        <Copy
          role="heading"
          aria-level={1}
          maxFontSizeMultiplier={tightTextScale}
          variant={root ? "title" : "cardTitle"}
          numberOfLines={root ? 2 : 1}
        >
          {title}
        </Copy>
        {subtitle ? (
          <Copy variant="meta" tone="muted" numberOfLines={1}>
            {subtitle}
          </Copy>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.header, flexDirection: "row", alignItems: "center", paddingHorizontal: space.tight },
  root: { paddingLeft: space.page, paddingTop: space.tight },
  inner: { borderBottomWidth: 1, borderColor: palette.border },
  titles: { flex: 1 },
  afterLeading: { marginLeft: space.gap },
});
