import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { Card, Divider } from "../../../components/Card";
import { useConfirm } from "../../../components/dialog/ConfirmDialog";
import { LinkRow } from "../../../components/LinkRow";
import { Notice } from "../../../components/Notice";
import { Caption } from "../../../components/Text";
import { useTexts } from "../../../i18n";
import { useReply } from "../../../navigation/reply";
import { useActions, useAppState } from "../../../store/hooks";

export function DataCard(): ReactNode {
  const t = useTexts();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const { deleteAll } = useActions();
  const hasDamage = useAppState((state) => state.status.damaged.length > 0);
  const [done, setDone] = useState<"restored" | "deleted" | null>(null);
  const replyTo = useReply<"restored">(setDone);
  useFocusEffect(() => () => setDone(null));

  function askToDeleteAll(): void {
    confirm({
      ...t.data.deleteQuestion,
      onConfirm: async () => setDone((await deleteAll()) ? "deleted" : null),
    });
  }

  return (
    <Card title={t.data.title} icon="shield-checkmark-outline">
      <Caption>{t.data.onlyCopy}</Caption>
      {done && (
        <Notice tint="healthy" icon="checkmark-circle" title={t.data[done]} testID="data-done" />
      )}
      <LinkRow
        icon="share-outline"
        label={t.backup.create}
        onPress={() => navigation.navigate("Backup")}
        testID="backup-create"
      />
      <LinkRow
        icon="download-outline"
        label={t.restore.title}
        onPress={() => navigation.navigate("Restore", { replyTo })}
        testID="backup-restore"
      />
      {hasDamage && (
        <LinkRow
          icon="warning-outline"
          label={t.setAside.title}
          onPress={() => navigation.navigate("SetAside")}
          testID="set-aside-open"
        />
      )}
      <Divider />
      <LinkRow
        destructive
        icon="trash-outline"
        label={t.data.deleteAll}
        onPress={askToDeleteAll}
        testID="delete-all"
      />
    </Card>
  );
}
