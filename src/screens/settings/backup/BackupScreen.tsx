import { type ReactNode, useEffect, useState } from "react";
import { ActivityIndicator, View } from "react-native";

import { describeContents } from "./contents";
import { Band, Card } from "../../../components/Card";
import { Notice } from "../../../components/Notice";
import { Screen } from "../../../components/screen/Screen";
import { ShareButtons } from "../../../components/ShareButtons";
import { Caption, Text } from "../../../components/Text";
import { nextPaint } from "../../../components/useBusy";
import { useTexts } from "../../../i18n";
import { timestamp } from "../../../model/records";
import { type Backup, createBackup } from "../../../storage/backupCode";
import { useAppState, useAppStore } from "../../../store/hooks";
import { layout, useColors } from "../../../theme";

const LONGEST_MESSAGE = 60_000;
const PREVIEW_LENGTH = 90;

/** Made from a fresh read, so that it holds what another browser tab saved too. */
function useBackup(possible: boolean): Backup | undefined {
  const store = useAppStore();
  const [backup, setBackup] = useState<Backup>();
  useEffect(() => {
    if (!possible) return;
    void nextPaint()
      .then(store.getState().actions.refresh)
      .then(() => setBackup(createBackup(store.getState().data, timestamp())));
  }, [store, possible]);
  return possible ? backup : undefined;
}

export function BackupScreen(): ReactNode {
  const t = useTexts();
  const texts = t.backup;
  const { accent } = useColors();
  const incomplete = useAppState(({ status }) => status.readFailed || status.newerVersion);
  const backup = useBackup(!incomplete);

  return (
    <Screen
      title={texts.title}
      footer={backup && <ShareButtons text={backup.code} idPrefix="backup" />}
    >
      <Text tone="secondaryText">{texts.intro}</Text>
      {incomplete && <Notice tint="risk" icon="alert-circle" title={texts.incomplete} />}
      {!incomplete && !backup && (
        <View style={layout.row}>
          <ActivityIndicator color={accent} accessibilityLabel={texts.making} />
          <Text style={layout.shrink}>{texts.making}</Text>
        </View>
      )}
      {backup && (
        <>
          <Card hero title={texts.ready} icon="shield-checkmark-outline" testID="backup-summary">
            <Text>{texts.holds(describeContents(backup.data, t))}</Text>
            <Band>
              <Caption aria-hidden>{`${backup.code.slice(0, PREVIEW_LENGTH)}…`}</Caption>
            </Band>
            <Caption>{texts.length(backup.code.length)}</Caption>
          </Card>
          {backup.code.length > LONGEST_MESSAGE && (
            <Notice tint="attention" icon="mail-outline" title={texts.tooLongForChat} />
          )}
          <Notice tint="optimal" icon="lock-closed" title={texts.keepPrivate} />
        </>
      )}
    </Screen>
  );
}
