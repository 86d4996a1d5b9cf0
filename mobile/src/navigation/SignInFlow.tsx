import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { CodeScreen } from "@/features/auth/screens/CodeScreen";
import { EmailScreen } from "@/features/auth/screens/EmailScreen";
import { RefusedScreen } from "@/features/auth/screens/RefusedScreen";
import { WelcomeScreen } from "@/features/auth/screens/WelcomeScreen";
import { useSession } from "@/services/session";
import { stackOptions } from "./stack";
import type { SignInRoutes } from "./types";

const Stack = createNativeStackNavigator<SignInRoutes>();

export function SignInFlow(): ReactElement {
  const ended = useSession((session) => session.ended);
  if (ended === "underage" || ended === "suspended") return <RefusedScreen reason={ended} />;
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}
