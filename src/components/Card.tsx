import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { Card as PaperCard } from "react-native-paper";

import { layout, radius, space, themedStyles } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface CardProps {
  title?: string;
  icon?: IconName;
  /** A link at the right of the title. */
  action?: ReactNode;
  /** An accent border, for the card that holds the screen's main figure. */
  hero?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Card({ title, icon, action, hero, style, testID, children }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <PaperCard mode="contained" style={[styles.card, hero && styles.hero, style]} testID={testID}>
      <View style={styles.content}>
        {title !== undefined && (
          <View style={layout.spread}>
            <View style={[layout.row, layout.shrink]}>
              {icon && <Icon name={icon} />}
              <Text variant="heading" role="heading" aria-level={2} style={layout.shrink}>
                {title}
              </Text>
            </View>
            {action && <View style={styles.action}>{action}</View>}
          </View>
        )}
        {children}
      </View>
    </PaperCard>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A tinted strip inside a card, for totals and asides. */
export function Band({ children, testID }: Pick<CardProps, "children" | "testID">): ReactNode {
  return (
    <View style={useStyles().band} testID={testID}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  hero: { borderColor: colors.accent },
  content: { padding: space.lg, gap: space.md },
  action: { marginVertical: -space.sm, maxWidth: "100%" },
  divider: { height: 1, backgroundColor: colors.border },
  band: {
    backgroundColor: colors.field,
    borderRadius: radius.tile,
    padding: space.md,
    gap: space.xs,
  },
}));
