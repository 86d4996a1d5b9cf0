import { Share } from "react-native";

export async function shareLink(text: string, url: string): Promise<void> {
  // Android ignores a separate `url`.
  await Share.share({ message: `${text}\n${url}` });
}
