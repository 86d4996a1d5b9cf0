// A module clears what it stored when the session ends, but only if it has run since the start, and most run only
// when their screen opens. So whatever outlives a restart is reached from here.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { onSessionEnd } from "@/services/session";
import "./notifications";
import "./pictures";
import "./saveFile";

onSessionEnd(() => AsyncStorage.clear());
