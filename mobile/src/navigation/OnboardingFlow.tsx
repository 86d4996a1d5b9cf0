import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { AgeScreen } from "@/features/account/screens/AgeScreen";
import { CityPickerScreen } from "@/features/location/screens/CityPickerScreen";
import { LocationPromptScreen } from "@/features/location/screens/LocationPromptScreen";
import { ProfileSetupScreen } from "@/features/profile/screens/ProfileSetupScreen";
import { stackOptions } from "./stack";
import type { SetupRoutes } from "./types";

const Stack = createNativeStackNavigator<SetupRoutes>();

export function OnboardingFlow({ step }: { step: "age" | "profile" | "location" }): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      {step === "age" && <Stack.Screen name="Age" component={AgeScreen} />}

      {step === "profile" && <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />}

      {step === "location" && (
        <>
          <Stack.Screen name="LocationPrompt" component={LocationPromptScreen} />
          <Stack.Screen name="CityPicker" component={CityPickerScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
