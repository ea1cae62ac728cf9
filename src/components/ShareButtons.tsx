import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { copyText, shareText } from "../device/sharing";
import { useTexts } from "../i18n";
import { layout } from "../theme";
import { Button, ButtonRow } from "./Button";
import { Notice } from "./Notice";

interface ShareButtonsProps {
  text: string;
  idPrefix: string;
}

export function ShareButtons({ text, idPrefix }: ShareButtonsProps): ReactNode {
  const t = useTexts();
  const [status, setStatus] = useState<"copied" | "copyFailed" | "shareFailed" | null>(null);
  const copied = status === "copied";
  return (
    <View style={layout.stack}>
      {status && (
        <Notice
          tint={copied ? "healthy" : "attention"}
          icon={copied ? "checkmark-circle" : "alert-circle"}
          title={t.share[status]}
        />
      )}
      <ButtonRow>
        <Button
          grows
          kind="secondary"
          icon="copy-outline"
          label={t.share.copy}
          onPress={async () => setStatus((await copyText(text)) ? "copied" : "copyFailed")}
          testID={`${idPrefix}-copy`}
        />
        <Button
          grows
          icon="share-social-outline"
          label={t.share.share}
          onPress={async () => setStatus((await shareText(text)) ? null : "shareFailed")}
          testID={`${idPrefix}-share`}
        />
      </ButtonRow>
    </View>
  );
}
