import type { ReactNode } from "react";
import { Modal, ScrollView, useWindowDimensions } from "react-native";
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
  // Numbers, not percentages: on iOS Paper splits these between two nested views.
  const { width, height } = useWindowDimensions();
  const bounds = { width: Math.min(400, width * 0.9), maxHeight: height * 0.8 };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <Dialog
        visible
        dismissable={false}
        onDismiss={onClose}
        style={[styles.dialog, bounds]}
        testID="dialog"
      >
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      </Dialog>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  dialog: {
    alignSelf: "center",

    marginHorizontal: 0,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.border,
  },
  content: { gap: space.md, padding: space.xl, paddingTop: 0 },
}));
