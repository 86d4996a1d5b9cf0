import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef, type ReactElement } from "react";
import { BackHandler, Keyboard, StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { palette, radius, size, space } from "@/constants/tokens";
import { Copy } from "./Copy";
import { IconButton } from "./IconButton";
import { useSheets, type SheetProps } from "./Sheet";

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel="Dismiss" />;
}

// The library's own background and handle announce themselves as sliders.
function Background({ style }: ViewProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function SlidingSheet({ open, title, onClosed, children }: SheetProps): ReactElement {
  const modal = useRef<BottomSheetModal>(null);
  const shown = useRef(false);
  const { top, bottom } = useSafeAreaInsets();
  const dismiss = (): void => modal.current?.dismiss();

  // The library calls the callback that it had when the closing began, which is a render behind.
  const latestOnClosed = useRef(onClosed);
  useEffect(() => {
    latestOnClosed.current = onClosed;
  });

  useEffect(() => {
    if (!open) {
      // One that was closed before it could be drawn has nothing to slide.
      if (shown.current) dismiss();
      else latestOnClosed.current();
      return undefined;
    }
    shown.current = true;
    Keyboard.dismiss();
    modal.current?.present();
    if (process.env.EXPO_OS !== "android") return undefined;
    const back = BackHandler.addEventListener("hardwareBackPress", () => (dismiss(), true));
    return () => back.remove();
  }, [open]);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={top + size.header}
      handleComponent={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      onDismiss={() => latestOnClosed.current()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          style={[styles.content, { paddingBottom: bottom + space.page }]}
        >
          <View style={styles.header}>
            <Copy role="heading" aria-level={2} variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Copy>
            <IconButton icon="close" label="Close" onPress={dismiss} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Draws each open `Sheet` over the app. */
export function SheetStack(): ReactElement {
  const sheets = Object.entries(useSheets());
  return (
    <BottomSheetModalProvider>
      {sheets.map(([id, sheet]) => (
        <SlidingSheet key={id} {...sheet} />
      ))}
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  background: {
    backgroundColor: palette.page,
    borderTopLeftRadius: radius.bubble,
    borderTopRightRadius: radius.bubble,
  },
  content: { gap: space.card, paddingHorizontal: space.page, paddingTop: space.small },
  header: { flexDirection: "row", alignItems: "center", marginRight: -space.card },
  title: { flex: 1 },
});
