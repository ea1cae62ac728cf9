import type { KeyboardEvent, ReactElement, ReactNode } from "react";
import { Platform, Pressable, StyleSheet, View, type ViewStyle } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { useTexts } from "../../i18n";
import { layout, size, space } from "../../theme";
import { Icon } from "../Icon";
import { LIST_END_PADDING } from "./ItemList";

const STEPS: Record<string, number> = { moveUp: -1, moveDown: 1, ArrowUp: -1, ArrowDown: 1 };

interface HandleProps {
  name: string;
  onDrag: () => void;
  onMove: (step: number) => void;
}

function Handle({ name, onDrag, onMove }: HandleProps): ReactNode {
  const t = useTexts();
  const keyboard = {
    onKeyDown(event: KeyboardEvent): void {
      const step = STEPS[event.key];
      if (!step) return;
      event.preventDefault();
      onMove(step);
    },
  };
  return (
    <Pressable
      role="button"
      aria-label={t.reorder.handle(name)}
      // Enter also presses in, and would start a drag that no pointer ends.
      onPressIn={(event) => !("key" in event) && onDrag()}
      accessibilityActions={[
        { name: "moveUp", label: t.reorder.moveUp },
        { name: "moveDown", label: t.reorder.moveDown },
      ]}
      onAccessibilityAction={({ nativeEvent }) => onMove(STEPS[nativeEvent.actionName] ?? 0)}
      style={styles.handle}
      testID="drag-handle"
      {...keyboard}
    >
      <Icon name="reorder-two-outline" size={22} tone="secondaryText" />
    </Pressable>
  );
}

interface DragListProps<Item> {
  items: Item[];
  header: ReactElement;
  renderRow: (item: Item, handle: ReactNode) => ReactNode;
  onReorder: (ids: string[]) => void;
}

// In a browser the list's own scroll gesture would take the drag for itself.
const scrollGesture = Platform.OS === "web" && { enabled: false };

/** Reorders by dragging a handle, by its arrow keys and by its screen reader actions. */
export function DragList<Item extends { id: string; name: string }>({
  items,
  header,
  renderRow,
  onReorder,
}: DragListProps<Item>): ReactNode {
  function move(id: string, step: number): void {
    const others = items.map((item) => item.id).filter((other) => other !== id);
    const to = Math.max(0, items.findIndex((item) => item.id === id) + step);
    onReorder([...others.slice(0, to), id, ...others.slice(to)]);
  }

  return (
    <GestureHandlerRootView>
      <DraggableFlatList
        data={items}
        keyExtractor={(item) => item.id}
        ListHeaderComponent={header}
        renderItem={({ item, drag }) => (
          <View style={styles.cell}>
            {renderRow(
              item,
              <Handle name={item.name} onDrag={drag} onMove={(step) => move(item.id, step)} />,
            )}
          </View>
        )}
        onDragEnd={({ data }) => onReorder(data.map((item) => item.id))}
        containerStyle={layout.fill}
        contentContainerStyle={styles.content}
        windowSize={5}
        {...scrollGesture}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg, paddingBottom: LIST_END_PADDING },
  cell: { paddingTop: space.md },
  handle: {
    width: size.touch,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    ...(Platform.OS === "web" && ({ touchAction: "none" } as ViewStyle)),
  },
});
