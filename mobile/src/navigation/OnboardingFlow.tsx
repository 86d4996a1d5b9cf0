import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { later } from "./later";
import { stackOptions } from "./stack";
import type { SetupRoutes } from "./types";

const Stack = createNativeStackNavigator<SetupRoutes>();

export function OnboardingFlow({ step }: { step: "age" | "profile" | "location" }): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      {step === "age" && <Stack.Screen name="Age" component={later("AgeScreen")} />}

      {step === "profile" && <Stack.Screen name="ProfileSetup" component={later("ProfileSetupScreen")} />}

      {step === "location" && (
        <>
          <Stack.Screen name="LocationPrompt" component={later("LocationPromptScreen")} />
          <Stack.Screen name="CityPicker" component={later("CityPickerScreen")} />
        </>
      )}

      <Stack.Screen name="DeleteAccount" component={later("DeleteAccountScreen")} />
    </Stack.Navigator>
  );
}
