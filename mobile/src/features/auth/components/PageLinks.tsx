import { publicPages } from "@meetup/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { serverUrl } from "@/services/api/serverUrl";
import { openOutside } from "@/services/device/links";

const { terms, privacy, contact, deleteAccount } = publicPages;
const PAGES = { Terms: terms, Privacy: privacy, Contact: contact, "Delete account": deleteAccount };

/** Links to the server's public pages. */
export function PageLinks({ pages }: { pages: (keyof typeof PAGES)[] }): ReactElement {
  return (
    <View style={styles.links}>
      {pages.map((page) => (
        <Button
          key={page}
          kind="link"
          role="link"
          label={page}
          onPress={() => openOutside(serverUrl + PAGES[page].path)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" } });
