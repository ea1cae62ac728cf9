import { createContext, type ReactNode, use, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { lightTap } from "../../device/haptics";
import { useTexts } from "../../i18n";
import { circle, layout, space } from "../../theme";
import { Button, ButtonRow } from "../Button";
import { Icon, type IconName } from "../Icon";
import { useTintStyles } from "../Tag";
import { Text } from "../Text";
import { DialogFrame } from "./DialogFrame";

export interface Confirmation {
  title: string;
  text: string;
  onConfirm: () => void;
  /** By default, those of a deletion. */
  icon?: IconName;
  confirmLabel?: string;
}

const ConfirmContext = createContext<(confirmation: Confirmation) => void>(() => {
  throw new Error("A confirmation is asked outside its provider");
});

/** Asks before anything is lost. */
export function useConfirm(): (confirmation: Confirmation) => void {
  return use(ConfirmContext);
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  function ask(next: Confirmation): void {
    Keyboard.dismiss();
    setConfirmation(next);
  }

  return (
    <ConfirmContext value={ask}>
      {children}
      {confirmation && <ConfirmDialog {...confirmation} onClose={() => setConfirmation(null)} />}
    </ConfirmContext>
  );
}

interface ConfirmDialogProps extends Confirmation {
  onClose: () => void;
}

function ConfirmDialog({
  title,
  text,
  icon = "trash-outline",
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const t = useTexts();
  const tints = useTintStyles();

  function confirm(): void {
    lightTap();
    onClose();
    onConfirm();
  }

  return (
    <DialogFrame label={title} onClose={onClose}>
      <View style={[styles.circle, tints.risk]}>
        <Icon name={icon} size={28} tone="risk" />
      </View>
      <Text variant="title" role="heading" aria-level={2} style={layout.centredText}>
        {title}
      </Text>
      <Text tone="secondaryText" style={layout.centredText}>
        {text}
      </Text>
      <ButtonRow style={styles.buttons}>
        <Button grows kind="secondary" label={t.common.cancel} onPress={onClose} testID="cancel" />
        <Button
          grows
          kind="danger"
          label={confirmLabel ?? t.common.delete}
          onPress={confirm}
          testID="confirm"
        />
      </ButtonRow>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  circle: { ...circle(60), alignSelf: "center" },
  buttons: { marginTop: space.sm },
});
