import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { layout, size, space } from "../theme";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface AccordionProps {
  title: string;
  icon: IconName;
  /** Keeps it unfolded, such as while it holds values that count. */
  heldOpen?: boolean;
  testID?: string;
  children: ReactNode;
}

export function Accordion({
  title,
  icon,
  heldOpen = false,
  testID,
  children,
}: AccordionProps): ReactNode {
  const [unfolded, setUnfolded] = useState(heldOpen);
  const open = unfolded || heldOpen;
  return (
    <Card>
      <Tappable
        aria-expanded={open}
        disabled={heldOpen}
        onPress={() => setUnfolded(!open)}
        style={[layout.row, styles.header]}
        testID={testID}
      >
        <Icon name={icon} />
        <Text variant="heading" style={layout.fill}>
          {title}
        </Text>
        {!heldOpen && (
          <Icon name={open ? "chevron-up" : "chevron-down"} size={18} tone="secondaryText" />
        )}
      </Tappable>
      {open && <View style={layout.stack}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { minHeight: size.touch, marginVertical: -space.sm } });
