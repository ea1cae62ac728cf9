import type { ReactNode } from "react";

import { Band, Card } from "../../../components/Card";
import { useConfirm } from "../../../components/dialog/ConfirmDialog";
import { Screen } from "../../../components/screen/Screen";
import { ShareButtons } from "../../../components/ShareButtons";
import { Caption, Text } from "../../../components/Text";
import { TextLink } from "../../../components/TextLink";
import { useTexts } from "../../../i18n";
import { useActions, useAppState } from "../../../store/hooks";

const PREVIEW_LENGTH = 400;

export function SetAsideScreen(): ReactNode {
  const texts = useTexts().setAside;
  const confirm = useConfirm();
  const { discardSetAside } = useActions();
  const damaged = useAppState((state) => state.status.damaged);
  return (
    <Screen title={texts.title}>
      <Text tone="secondaryText">{damaged.length > 0 ? texts.intro : texts.none}</Text>
      {damaged.map(({ key, text }) => (
        <Card
          key={key}
          title={texts.keys[key]}
          icon="warning-outline"
          action={
            <TextLink
              tone="risk"
              label={texts.discard.confirmLabel}
              onPress={() => confirm({ ...texts.discard, onConfirm: () => discardSetAside(key) })}
              testID="damaged-discard"
            />
          }
        >
          <Band>
            <Caption>
              {text.length > PREVIEW_LENGTH ? `${text.slice(0, PREVIEW_LENGTH)}…` : text}
            </Caption>
          </Band>
          <ShareButtons text={text} idPrefix="damaged" />
        </Card>
      ))}
    </Screen>
  );
}
