import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";
import { Portrait } from "@/components/ui/Portrait";
import { palette, radius, space } from "@/constants/tokens";
import type { SignInProps } from "@/navigation/types";
import { PageLinks } from "@/features/auth/components/PageLinks";
import { useFarewell } from "@/features/auth/hooks/useFarewell";
import { useService } from "@/features/auth/hooks/useService";
import { Invitation } from "@/features/events/components/Invitation";
import { useInvitation } from "@/features/events/hooks/useInvitation";

const STEPS: { icon: IconName; title: string; text: string }[] = [
  { icon: "calendar", title: "Find an event", text: "Near you, or in a city you choose." },
  { icon: "people", title: "See who else is going", text: "Your likes stay private." },
  { icon: "chatbubbles", title: "Chat when it is mutual", text: "Then meet there, in public." },
];

export function WelcomeScreen({ navigation }: SignInProps<"Welcome">): ReactElement {
  const farewell = useFarewell();
  const { serviceName } = useService();
  const invitation = useInvitation();
  const footer = (
    <>
      <Button label="Sign up" onPress={() => navigation.navigate("Email", { returning: false })} />
      <Button kind="outline" label="Sign in" onPress={() => navigation.navigate("Email", { returning: true })} />
    </>
  );
  return (
    <Page footer={footer}>
      {farewell && <Notice text={farewell} />}
      <View style={styles.pitch}>
        <View style={styles.brand}>
          <View style={styles.mark}>
            <Icon name="ticket" tone="onDark" size={28} />
          </View>
          <Copy variant="heading" tone="primary">
            {serviceName}
          </Copy>
        </View>
        <Copy role="heading" aria-level={1} variant="title">
          {invitation ? "Sign up to see who is going." : "Good nights out are better with company."}
        </Copy>
        {invitation && <Invitation event={invitation} />}
        {STEPS.slice(invitation ? 1 : 0).map(({ icon, title, text }) => (
          <View key={title} style={styles.step}>
            <Portrait icon={icon} />
            <View style={styles.words}>
              <Copy variant="strong">{title}</Copy>
              <Copy tone="muted">{text}</Copy>
            </View>
          </View>
        ))}
      </View>
      <View>
        <Copy variant="meta" tone="muted" centered>
          For adults aged 18 and over.
        </Copy>
        <PageLinks pages={["Terms", "Privacy"]} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, justifyContent: "center", gap: space.section },
  brand: { flexDirection: "row", alignItems: "center", gap: space.card },
  mark: { padding: space.small, borderRadius: radius.bubble, backgroundColor: palette.primary },
  step: { flexDirection: "row", alignItems: "center", gap: space.card },
  words: { flex: 1 },
});
