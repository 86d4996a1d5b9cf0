// A module clears what it stored when the session ends, but only if it has run since the start, and most run only
// when their screen opens. So whatever outlives a restart is reached from here.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { onSessionEnd } from "@/services/session";
import { isUnsentKey } from "@/services/unsentStorage";
import "./notifications";
import "./pictures";
import "./saveFile";

onSessionEnd(async (ended) => {
  // The member did not choose to leave, so what they have not sent waits for their next sign-in.
  const stays = (key: string): boolean => ended === "expired" && isUnsentKey(key);
  await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter((key) => !stays(key)));
});
