import type { ReactNode } from "react";

import { Card } from "../../components/Card";
import { Screen } from "../../components/screen/Screen";
import { ShareButtons } from "../../components/ShareButtons";
import { Caption, Text } from "../../components/Text";
import { useTexts } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";

const PREVIEW_LINES = 100;

/** Shows what a customer will read, before it is sent. */
export function ShareTextScreen({ route }: ScreenProps<"ShareText">): ReactNode {
  const t = useTexts();
  const { kind, text } = route.params;
  const lines = text.split("\n");
  return (
    <Screen title={t[kind].title} footer={<ShareButtons text={text} idPrefix={kind} />}>
      <Text tone="secondaryText">{t[kind].privacy}</Text>
      <Card>
        <Text selectable testID="share-preview">
          {lines.slice(0, PREVIEW_LINES).join("\n")}
        </Text>
        {lines.length > PREVIEW_LINES && (
          <Caption>{t.share.moreLines(lines.length - PREVIEW_LINES)}</Caption>
        )}
      </Card>
    </Screen>
  );
}
