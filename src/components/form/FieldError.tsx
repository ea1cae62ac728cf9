import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useAnnouncement } from "../../device/useAnnouncement";
import { space } from "../../theme";
import { Text } from "../Text";

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactNode {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Text variant="strongCaption" tone="risk" role="alert" aria-live="polite" style={styles.error}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({ error: { paddingHorizontal: space.xs } });
