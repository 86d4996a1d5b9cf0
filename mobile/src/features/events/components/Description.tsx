import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Copy } from "@/components/ui/Copy";

// Captured, so that `split` keeps each link at an odd index. Punctuation at its end belongs to the sentence.
const WEB_LINK = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)\]'])/i;

/** A provider's text, in which web addresses can be opened. */
export function Description({ text, onOpenLink }: { text: string; onOpenLink: (url: string) => void }): ReactElement {
  return (
    <Copy selectable>
      {text.split(WEB_LINK).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Copy key={index} role="link" tone="primary" style={styles.link} onPress={() => onOpenLink(part)}>
            {part}
          </Copy>
        ),
      )}
    </Copy>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
