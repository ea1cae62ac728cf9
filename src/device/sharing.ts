import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";

/** False where there is no share sheet. Closing the sheet is not a failure. */
export function shareText(message: string): Promise<boolean> {
  return Share.share({ message }).then(
    () => true,
    (error: Error) => error.name === "AbortError",
  );
}

export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false);
}
