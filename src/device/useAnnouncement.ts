import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

const PAUSE_IN_TYPING_MS = 600;

/** Speaks new text on iOS, which has no live regions. Elsewhere `aria-live` does it. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (Platform.OS !== "ios" || !text) return;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(text),
      PAUSE_IN_TYPING_MS,
    );
    return () => clearTimeout(timer);
  }, [text]);
}
