import type { ReactNode } from "react";
import { View } from "react-native";

import { Notice } from "../../../components/Notice";
import { useTexts } from "../../../i18n";
import { useActions, useAppState } from "../../../store/hooks";
import { layout } from "../../../theme";

export function UndoNotice(): ReactNode {
  const t = useTexts();
  const { undoBulk, forgetBulkHistory } = useActions();
  const latest = useAppState((state) => state.bulkHistory.at(-1));
  if (!latest) return null;
  return (
    <View style={layout.aboveList}>
      <Notice
        tint="healthy"
        icon="checkmark-circle"
        title={t.bulk.done[latest.kind](latest.before.length)}
        action={{ label: t.bulk.undo, onPress: undoBulk, testID: "undo" }}
        onDismiss={forgetBulkHistory}
        testID="bulk-done"
      />
    </View>
  );
}
