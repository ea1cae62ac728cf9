import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Entry } from "./catalogue";
import { Icon, type IconName } from "../../../components/Icon";
import { Tappable } from "../../../components/Tappable";
import { Text } from "../../../components/Text";
import { useTexts } from "../../../i18n";
import { formatMoney } from "../../../i18n/format";
import type { BulkKind } from "../../../store/edits/bulk";
import { layout, size, space } from "../../../theme";

const ACTIONS: [BulkKind | "share", IconName][] = [
  ["cost", "trending-up-outline"],
  ["prices", "checkmark-done-outline"],
  ["share", "share-social-outline"],
  ["delete", "trash-outline"],
];

function priceList(title: string, entries: readonly Entry[]): string {
  const lines = entries.flatMap(({ product, current }) =>
    current ? `${product.name}: ${formatMoney(current.price)}` : [],
  );
  return [title, "", ...lines].join("\n");
}

interface SelectionBarProps {
  selected: readonly Entry[];
}

export function SelectionBar({ selected }: SelectionBarProps): ReactNode {
  const t = useTexts();
  const navigation = useNavigation();

  function open(action: BulkKind | "share"): void {
    if (action === "share")
      navigation.navigate("ShareText", {
        kind: "priceList",
        text: priceList(t.priceList.title, selected),
      });
    else
      navigation.navigate("BulkChange", {
        kind: action,
        ids: selected.map((entry) => entry.product.id),
      });
  }

  if (selected.length === 0)
    return (
      <Text tone="secondaryText" style={layout.centredText}>
        {t.selection.none}
      </Text>
    );
  return (
    <View style={styles.bar}>
      {ACTIONS.map(([action, icon]) => (
        <Tappable
          key={action}
          onPress={() => open(action)}
          style={styles.action}
          testID={`bulk-${action}`}
        >
          <Icon name={icon} size={22} tone={action === "delete" ? "risk" : "accent"} />
          <Text variant="strongCaption" style={layout.centredText}>
            {t.bulk.actions[action]}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: space.xs },
  action: { flex: 1, alignItems: "center", gap: space.xxs, minHeight: size.touch },
});
