import type { ReactNode } from "react";
import { Modal, ScrollView } from "react-native";
import { Dialog } from "react-native-paper";

import { radius, space, themedStyles } from "../../theme";

interface DialogFrameProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The system's modal holds focus and screen readers inside Paper's dialog. The backdrop does not
 * close it, or lifting the finger from a long press would.
 */
export function DialogFrame({ label, onClose, children }: DialogFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <Dialog visible dismissable={false} onDismiss={onClose} style={styles.dialog} testID="dialog">
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      </Dialog>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  dialog: {
    alignSelf: "center",
    width: "90%",
    maxWidth: 400,
    maxHeight: "88%",
    marginHorizontal: 0,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.border,
  },
  content: { gap: space.md, padding: space.xl, paddingTop: 0 },
}));
