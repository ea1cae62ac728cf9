import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { ItemList } from "../../../components/list/ItemList";
import { Screen } from "../../../components/screen/Screen";
import { useBusy } from "../../../components/useBusy";
import { lightTap } from "../../../device/haptics";
import { useTexts } from "../../../i18n";
import type { BulkChange, BulkKind } from "../../../store/edits/bulk";
import { useActions } from "../../../store/hooks";

interface PreviewScreenProps<Item> {
  kind: BulkKind;
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  change: () => BulkChange;
  /** The options and the summary, above the rows. */
  children: ReactNode;
}

/** Shows what a bulk change would do, and applies it as one write. */
export function PreviewScreen<Item>({
  kind,
  items,
  renderRow,
  change,
  children,
}: PreviewScreenProps<Item>): ReactNode {
  const t = useTexts();
  const navigation = useNavigation();
  const { commitBulk } = useActions();
  const [busy, run] = useBusy();

  function apply(): void {
    if (!navigation.isFocused() || !commitBulk(change())) return;
    lightTap();
    navigation.goBack();
  }

  const footer = items.length > 0 && (
    <Button
      kind={kind === "delete" ? "danger" : "primary"}
      label={(kind === "delete" ? t.bulk.delete : t.bulk.apply)(items.length)}
      busy={busy}
      onPress={() => run(apply)}
      testID="confirm"
    />
  );
  return (
    <Screen title={t.bulk.actions[kind]} subtitle={t.bulk.preview} scrolls={false} footer={footer}>
      <ItemList
        tabIndex={0}
        data={items}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={
          <Card hero testID="bulk-summary">
            {children}
          </Card>
        }
      />
    </Screen>
  );
}
