import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { onSessionEnd } from "@/services/session";

const folder = (): Directory => new Directory(Paths.cache, "shared");

/** Hands a file to the share sheet. It stays until sign-out, since the receiving app may read it later. */
export async function saveFile(name: string, mimeType: string, text: string): Promise<void> {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

onSessionEnd(() => folder().exists && folder().delete());
