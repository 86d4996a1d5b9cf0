import type { ReactElement } from "react";
import { AgeScreen } from "../features/account/screens/AgeScreen";
import { ProfileSetupScreen } from "../features/profile/screens/ProfileSetupScreen";
import { Stack, stackOptions } from "./stack";

export function OnboardingFlow({ step }: { step: "age" | "profile" | "location" }): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      {step === "age" && <Stack.Screen name="Age" component={AgeScreen} />}

      {step === "profile" && <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />}
    </Stack.Navigator>
  );
}
