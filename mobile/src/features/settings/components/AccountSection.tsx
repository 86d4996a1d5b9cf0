import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { useAction } from "@/hooks/useAction";
import { signOut } from "@/features/auth/services/signIn.service";
import { downloadOwnData } from "@/features/settings/services/ownData.service";

export function AccountSection({ email }: { email: string }): ReactElement {
  const navigation = useNavigation();
  const download = useAction(downloadOwnData);
  return (
    <Section title="Account">
      <Row
        icon="download-outline"
        label="Download my data"
        trailing={null}
        disabled={download.disabled}
        onPress={() => download.run()}
      />
      <Row icon="log-out-outline" label="Sign out" detail={email} trailing={null} onPress={signOut} />
      <Row danger icon="trash-outline" label="Delete account" onPress={() => navigation.navigate("DeleteAccount")} />
    </Section>
  );
}
