import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../device/useAnnouncement";
import { useTexts } from "../i18n";
import { layout, radius, space, type Tint } from "../theme";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { useTintStyles } from "./Tag";
import { Text } from "./Text";
import { type Action, TextLink } from "./TextLink";

export interface NoticeProps {
  tint: Tint;
  icon: IconName;
  title: string;
  text?: string;
  action?: Action;
  onDismiss?: () => void;
  testID?: string;
}

export function Notice({
  tint,
  icon,
  title,
  text,
  action,
  onDismiss,
  testID,
}: NoticeProps): ReactNode {
  const t = useTexts();
  useAnnouncement(`${title}. ${text ?? ""}`);
  return (
    <View
      role={tint === "risk" ? "alert" : "status"}
      aria-live="polite"
      style={[styles.notice, useTintStyles()[tint]]}
      testID={testID}
    >
      <View style={styles.icon}>
        <Icon name={icon} tone={tint} />
      </View>
      <View style={[layout.fill, layout.spread]}>
        <View style={[styles.message, text !== undefined && action && styles.aboveAction]}>
          <Text variant="strong" tone={tint}>
            {title}
          </Text>
          {text !== undefined && (
            <Text variant="caption" tone={tint}>
              {text}
            </Text>
          )}
        </View>
        {action && <TextLink {...action} tone={tint} />}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            icon="close"
            look="bare"
            tone={tint}
            label={t.common.dismiss}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.row,
  },
  icon: { paddingTop: space.md },
  message: { flexShrink: 1, gap: space.xxs, paddingVertical: space.md },
  aboveAction: { width: "100%", paddingBottom: 0 },
  dismiss: { marginRight: -space.md, marginLeft: -space.sm },
});
