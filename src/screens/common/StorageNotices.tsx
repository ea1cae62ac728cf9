import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Notice, type NoticeProps } from "../../components/Notice";
import { useTexts } from "../../i18n";
import { useActions, useAppState } from "../../store/hooks";
import { space } from "../../theme";

/** The most pressing thing to know about the stored data, if there is any. */
export function StorageNotices(): ReactNode {
  const t = useTexts();
  const navigation = useNavigation();
  const { refresh, dismissRefusal, dismissDamage } = useActions();
  const status = useAppState((state) => state.status);
  const refusal = useAppState((state) => state.refusal);
  const damageSeen = useAppState((state) => state.damageSeen);

  function review(): void {
    dismissDamage();
    navigation.navigate("SetAside");
  }

  const retry = { label: t.storage.retry, onPress: refresh, testID: "retry" };
  const error = { tint: "risk", icon: "alert-circle" } as const;
  const warning = { tint: "attention", icon: "warning" } as const;
  const notices: NoticeProps[] = [];

  if (refusal) notices.push({ ...error, title: t.refusals[refusal], onDismiss: dismissRefusal });
  if (status.writeFailure) {
    const text = status.writeFailure === "keySize" ? t.refusals.keySize : undefined;
    notices.push({ ...error, title: t.storage.notSaved, text, action: retry });
  } else if (status.newerVersion) {
    if (!refusal) notices.push({ ...warning, ...t.storage.newerVersion });
  } else if (status.readFailed) {
    notices.push({ ...warning, ...t.storage.readFailed, action: retry });
  } else if (status.damaged.length > 0 && !damageSeen) {
    const action = { label: t.storage.review, onPress: review, testID: "damage-review" };
    notices.push({ ...warning, ...t.storage.damaged, action, onDismiss: dismissDamage });
  }

  if (notices.length === 0) return null;
  return (
    <View style={styles.notices}>
      {notices.map((notice) => (
        <Notice key={notice.title} {...notice} testID="notice" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
