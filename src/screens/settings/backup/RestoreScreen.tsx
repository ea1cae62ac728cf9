import { type ReactNode, useState } from "react";

import { CodeField } from "./CodeField";
import { describeContents } from "./contents";
import { Button } from "../../../components/Button";
import { useConfirm } from "../../../components/dialog/ConfirmDialog";
import { Screen } from "../../../components/screen/Screen";
import { Text } from "../../../components/Text";
import { useBusy } from "../../../components/useBusy";
import { useTexts } from "../../../i18n";
import { reply } from "../../../navigation/reply";
import type { ScreenProps } from "../../../navigation/routes";
import { type Backup, type BackupProblem, readBackup } from "../../../storage/backupCode";
import { useAppStore } from "../../../store/hooks";

export function RestoreScreen({ route, navigation }: ScreenProps<"Restore">): ReactNode {
  const t = useTexts();
  const texts = t.restore;
  const store = useAppStore();
  const confirm = useConfirm();
  const [busy, run] = useBusy();
  const [pasted, setPasted] = useState("");
  const [problem, setProblem] = useState<BackupProblem>();

  async function restore(backup: Backup): Promise<void> {
    if (!(await run(() => store.getState().actions.restore(backup)))) return;
    reply(route.params.replyTo, "restored");
    navigation.goBack();
  }

  async function review(): Promise<void> {
    const { backup, problem: found } = await run(() => readBackup(pasted));
    setProblem(found);
    if (!backup) return;
    confirm({
      icon: "download-outline",
      title: texts.question,
      text: texts.comparison(
        backup.createdAt,
        describeContents(backup.data, t),
        describeContents(store.getState().data, t),
      ),
      confirmLabel: texts.replace,
      onConfirm: () => restore(backup),
    });
  }

  function handleText(text: string): void {
    setPasted(text);
    setProblem(undefined);
  }

  return (
    <Screen
      title={texts.title}
      footer={<Button label={texts.review} busy={busy} onPress={review} testID="restore" />}
    >
      <Text tone="secondaryText">{texts.intro}</Text>
      <CodeField
        text={pasted}
        onChangeText={handleText}
        error={problem && texts.problems[problem]}
      />
    </Screen>
  );
}
