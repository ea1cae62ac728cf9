import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "../../theme";
import { scaledWidth } from "../../theme/tokens/typography";

interface FieldRowProps {
  children: ReactNode;
}

/** Side by side where each has room for the largest amount, and otherwise one under the other. */
export function FieldRow({ children }: FieldRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm, rowGap: space.md },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: scaledWidth(142) },
});
