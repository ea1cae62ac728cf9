import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTexts } from "../../i18n";
import { formatMoney, formatShare } from "../../i18n/format";
import type { Outcome } from "../../pricing/solver";
import { layout, size, space } from "../../theme";
import { Caption } from "../Text";
import { TextLink } from "../TextLink";
import { Headline, NoResult } from "./Headline";
import { HealthBadge } from "./HealthBadge";

interface TotalBarProps {
  /** A Headline, or a NoResult in its place. */
  children: ReactNode;
  actions: ReactNode;
}

export function TotalBar({ children, actions }: TotalBarProps): ReactNode {
  return (
    <View collapsable={false} aria-live="polite" style={[layout.spread, styles.total]}>
      {children}
      <View style={[layout.row, layout.end]}>{actions}</View>
    </View>
  );
}

interface ResultBarProps {
  /** Undefined while a field is refused. */
  outcome: Outcome | undefined;
  label: string;
  lead?: "price" | "margin";
  prompt: string;
  actions: ReactNode;
  onExplain: () => void;
}

/** A form's live price, margin and badge, beside its Save. */
export function ResultBar({
  outcome,
  label,
  lead = "price",
  prompt,
  actions,
  onExplain,
}: ResultBarProps): ReactNode {
  const t = useTexts();
  const result = outcome?.result;
  const figures = result && {
    price: formatMoney(result.price),
    margin: formatShare(result.margin),
  };
  const second = lead === "price" ? "margin" : "price";
  const explain = (
    <TextLink
      label={t.result.explain}
      icon="chevron-forward"
      onPress={onExplain}
      testID="explain"
    />
  );
  return (
    <View>
      <TotalBar actions={actions}>
        {figures ? (
          <Headline
            label={label}
            figure={figures[lead]}
            isLoss={lead === "margin" && result.margin < 0}
            testID={`result-${lead}`}
          />
        ) : (
          <NoResult problem={outcome?.problem} prompt={prompt} />
        )}
      </TotalBar>
      {figures && (
        <View style={[layout.row, styles.details]}>
          <View collapsable={false} aria-live="polite" style={[layout.fill, layout.wrap]}>
            <HealthBadge health={result.health} testID="result-health" />
            <Caption style={layout.lead}>
              <Caption testID={`result-${second}`}>{figures[second]}</Caption>
              {` · ${t.result.leaves(result.profit)}`}
            </Caption>
          </View>
          {explain}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  total: { minHeight: size.field },
  details: { marginBottom: -space.xs },
});
