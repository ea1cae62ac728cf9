import type { ReactNode } from "react";
import type { FallbackProps } from "react-error-boundary";
import { SafeAreaView } from "react-native-safe-area-context";

import { EmptyState } from "../../components/EmptyState";
import { useTexts } from "../../i18n";
import { layout } from "../../theme";

/** The store lives outside the error boundary, so even a change that is not written yet survives. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { title, text, action } = useTexts().crash;
  return (
    <SafeAreaView style={layout.fill}>
      <EmptyState
        icon="bandage-outline"
        title={title}
        text={text}
        action={{ label: action, onPress: resetErrorBoundary, testID: "back" }}
      />
    </SafeAreaView>
  );
}
