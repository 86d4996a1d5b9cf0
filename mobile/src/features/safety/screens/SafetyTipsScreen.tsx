import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Copy } from "@/components/ui/Copy";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";

const TIPS: [IconName, string, string][] = [
  ["people-outline", "Meet in public", "Meet at the venue, and stay where there are other people. We do not check who members are."],
  ["chatbubble-outline", "Tell a friend your plan", "Say who you are meeting, where, and when you expect to be home."],
  ["calendar-outline", "Confirm the event", "Times and places change. Check the organiser's official page before you set out."],
  ["walk-outline", "Make your own way", "Arrange your own way there and back, and keep your drink with you. You can leave at any time."],
  ["card-outline", "Never send money", "Not for tickets, travel or an emergency. Keep your address and your sign-in code to yourself."],
  ["flag-outline", "Block and report", "Both are in the menu of every card, profile and chat. The other person is not told."],
]; // prettier-ignore

export function SafetyTipsScreen(): ReactElement {
  return (
    <Page title="Safety tips">
      <Notice icon="call-outline" text="In danger, find the venue's staff or call your local emergency number." />
      {TIPS.map(([icon, title, text]) => (
        <Card key={title} style={styles.tip}>
          <Icon name={icon} tone="primary" />
          <View style={styles.words}>
            <Copy role="heading" aria-level={2} variant="cardTitle">
              {title}
            </Copy>
            <Copy tone="muted">{text}</Copy>
          </View>
        </Card>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({ tip: { flexDirection: "row" }, words: { flex: 1 } });
