import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { memo, useEffect, type ReactElement } from "react";
import { palette } from "@/constants/tokens";
import { useStage, type Stage } from "@/features/account/hooks/useStage";
import { StartingScreen } from "@/features/account/screens/StartingScreen";
import { finishSignOuts } from "@/features/auth/services/signOut.service";
import { expectFirstScreen, noteScreenRendered } from "@/services/firstScreen";
import { linking, navigationRef } from "./linking";
import { MemberFlow } from "./MemberFlow";
import { OnboardingFlow } from "./OnboardingFlow";
import { SignInFlow } from "./SignInFlow";

const { page, primary, text, border } = palette;
const colours = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: page, card: page, primary, text, border },
};
const documentTitle = { enabled: false };

/** The only place that picks a flow. Links are read once the member is in, so a shared one survives sign-in. */
const Flow = memo(function Flow({ stage }: { stage: Stage }): ReactElement {
  if (stage === "starting") return <StartingScreen />;
  if (stage === "ready") {
    return (
      <NavigationContainer
        key={stage}
        ref={navigationRef}
        linking={linking}
        theme={colours}
        documentTitle={documentTitle}
        onReady={noteScreenRendered}
      >
        <MemberFlow />
      </NavigationContainer>
    );
  }
  return (
    <NavigationContainer key={stage} theme={colours} documentTitle={documentTitle} onReady={noteScreenRendered}>
      {stage === "signedOut" ? <SignInFlow /> : <OnboardingFlow step={stage} />}
    </NavigationContainer>
  );
});

export function AppNavigator(): ReactElement {
  const stage = useStage();
  useEffect(() => expectFirstScreen(), []);
  // At each stage, since signing in or out empties the cache and with it a try that is waiting for the network.
  useEffect(() => void finishSignOuts(), [stage]);
  // Memoised, or each change of the account would render every screen again.
  return <Flow stage={stage} />;
}
