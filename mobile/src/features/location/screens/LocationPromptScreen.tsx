import type { ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";
import { useAction } from "@/hooks/useAction";
import type { SetupProps } from "@/navigation/types";
import { TroubleNotice } from "@/features/location/components/TroubleNotice";
import { useTroubleNotice } from "@/features/location/hooks/useLocationControls";
import { switchAwayFromDevice, switchToDevice } from "@/features/location/services/location.service";

// Apple rejects a screen before its prompt that says "Allow" or can skip the prompt.
const ONE_BUTTON = process.env.EXPO_OS === "ios";

export function LocationPromptScreen({ navigation }: SetupProps<"LocationPrompt">): ReactElement {
  const pickCity = (): void => navigation.navigate("CityPicker");
  const trouble = useTroubleNotice();
  const allow = useAction(switchToDevice, {
    onSuccess: (why) => why && (ONE_BUTTON || why === "denied" || why === "blocked") && pickCity(),
  });
  const skip = useAction(switchAwayFromDevice);

  const footer = (
    <>
      <Button
        label={ONE_BUTTON ? "Continue" : "Allow location"}
        busy={allow.busy}
        disabled={allow.disabled}
        onPress={() => allow.run()}
      />
      {!ONE_BUTTON && (
        <>
          <Button kind="outline" label="Choose a city instead" onPress={pickCity} />
          <Button kind="link" label="Keep location off" disabled={skip.disabled} onPress={() => skip.run("off")} />
        </>
      )}
    </>
  );
  return (
    <Page root title="Location" footer={footer}>
      <TroubleNotice {...trouble} />
      <Blank
        icon="navigate-outline"
        title="See what is on near you"
        text="Your rough position, read only while the app is open, finds events nearby and how far away they are."
      />
      <Notice
        icon="lock-closed-outline"
        text="It is rounded to about 1 km, and no member ever sees it. You can turn it off in Settings, which erases it."
      />
      {!ONE_BUTTON && (
        <Button kind="link" label="Delete account" onPress={() => navigation.navigate("DeleteAccount")} />
      )}
    </Page>
  );
}
