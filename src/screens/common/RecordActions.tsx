import type { ReactNode } from "react";

import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { useTexts } from "../../i18n";

interface RecordActionsProps {
  onDuplicate?: () => void;
  onDelete: () => void;
}

/** The header buttons of a saved record's form. */
export function RecordActions({ onDuplicate, onDelete }: RecordActionsProps): ReactNode {
  const t = useTexts();
  return (
    <>
      {onDuplicate && (
        <IconButton
          icon="copy-outline"
          label={t.common.duplicate}
          onPress={onDuplicate}
          testID="duplicate"
        />
      )}
      <IconButton
        icon="trash-outline"
        tone="risk"
        label={t.common.delete}
        onPress={onDelete}
        testID="delete"
      />
    </>
  );
}

export function SaveButton({ onPress }: { onPress: () => void }): ReactNode {
  return <Button label={useTexts().common.save} onPress={onPress} testID="save" />;
}
