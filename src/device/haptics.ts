import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

export function lightTap(): void {
  // On Android, impactAsync would need the VIBRATE permission.
  if (Platform.OS === "android")
    void Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click);
  if (Platform.OS === "ios") void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}
