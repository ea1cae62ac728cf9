import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../device/useAnnouncement";
import { useTexts } from "../../i18n";
import type { PricingProblem } from "../../pricing/solver";
import { layout } from "../../theme";
import type { TextVariant } from "../../theme/tokens/typography";
import { Text } from "../Text";

/** Longer figures are set smaller, to stay on one line with Save. */
function sizeFor({ length }: string): TextVariant {
  if (length <= "R$ 999,99".length) return "figure";
  return length <= "R$ 99.999,99".length ? "mediumFigure" : "longFigure";
}

interface HeadlineProps {
  label: string;
  figure: string;
  isLoss?: boolean;
  testID: string;
}

/** A screen's main figure, which a screen reader hears when it changes. */
export function Headline({ label, figure, isLoss, testID }: HeadlineProps): ReactNode {
  useAnnouncement(`${label}: ${figure}`);
  return (
    <View accessible aria-live="polite" aria-atomic style={styles.headline}>
      <Text variant="overline" tone="secondaryText">
        {label}
      </Text>
      <Text variant={sizeFor(figure)} tone={isLoss ? "risk" : "accent"} testID={testID}>
        {figure}
      </Text>
    </View>
  );
}

interface NoResultProps {
  problem?: PricingProblem;
  /** What to do next, unless the problem is an error of its own. */
  prompt: string;
}

/** Stands where the main figure would. */
export function NoResult({ problem, prompt }: NoResultProps): ReactNode {
  const t = useTexts();
  const error = problem === "impossible" || problem === "tooLarge" ? t.result[problem] : undefined;
  useAnnouncement(error);
  return (
    <Text
      variant={error ? "strong" : "body"}
      tone={error ? "risk" : "secondaryText"}
      role={error ? "alert" : undefined}
      aria-live="polite"
      style={layout.lead}
      testID={error ? "result-error" : "result-prompt"}
    >
      {error ?? prompt}
    </Text>
  );
}

const styles = StyleSheet.create({ headline: { flexGrow: 1, maxWidth: "100%" } });
