import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { palette, space } from "@/constants/tokens";
import { PageHeader, type PageHeaderProps } from "./PageHeader";

type Props = Partial<PageHeaderProps> & {
  /** Stays at the foot, above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False for a screen that brings its own list and padding. */
  scroll?: boolean;
  children: ReactNode;
};

/** The frame of every screen. The app's own frame keeps it clear of the status bar and the keyboard. */
export function Page({ title, footer, scroll = true, children, ...header }: Props): ReactElement {
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { paddingBottom: aboveTabBar ? 0 : bottom }]}>
      {title !== undefined && <PageHeader title={title} {...header} />}
      {scroll ? (
        <ScrollView tabIndex={0} contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: palette.page },
  content: { flexGrow: 1, gap: space.page, padding: space.page },
  footer: {
    gap: space.gap,
    paddingHorizontal: space.page,
    paddingVertical: space.card,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
});
