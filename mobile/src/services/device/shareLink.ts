import { Share } from "react-native";

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

export function shareLink(text: string, url: string): Promise<void> {
  // Android ignores a separate `url`.
  return shareText(`${text}\n${url}`);
}
