import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { circle, layout, space, themedStyles } from "../theme";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { LIST_END_PADDING } from "./list/ItemList";
import { Text } from "./Text";
import type { Action } from "./TextLink";

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  text: string;
  action: Action & { icon?: IconName };
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, action, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <View style={styles.circle}>
        <Icon name={icon} size={48} />
      </View>
      <Text variant="title" role="heading" aria-level={2} style={layout.centredText}>
        {title}
      </Text>
      <Text tone="secondaryText" style={layout.centredText}>
        {text}
      </Text>
      <Button {...action} />
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.lg,
    paddingHorizontal: space.xl,
    // Keeps the button clear of an add button, and the whole centred.
    paddingVertical: LIST_END_PADDING,
  },
  circle: { ...circle(104), backgroundColor: colors.accentSoft },
}));
