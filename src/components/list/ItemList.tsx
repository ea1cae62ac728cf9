import type { ReactNode, RefAttributes } from "react";
import { FlatList, type FlatListProps, StyleSheet, View } from "react-native";

import { size, space } from "../../theme";

/** Room to scroll the last row out from under the add button. */
export const LIST_END_PADDING = size.addButton + 2 * space.lg;

export const ROWS_ON_SCREEN = 7;

const Gap = (): ReactNode => <View style={styles.gap} />;

/** Mounts only the rows near the screen, however long the list. */
export function ItemList<Item>(
  props: FlatListProps<Item> & RefAttributes<FlatList<Item>>,
): ReactNode {
  return (
    <FlatList
      initialNumToRender={ROWS_ON_SCREEN}
      maxToRenderPerBatch={6}
      windowSize={5}
      ItemSeparatorComponent={Gap}
      ListHeaderComponentStyle={styles.gap}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  gap: { paddingBottom: space.md },
  content: { padding: space.lg, paddingBottom: LIST_END_PADDING },
});
