import type { ReactNode } from "react";
import { View } from "react-native";

import { useTexts } from "../../i18n";
import { formatMoney } from "../../i18n/format";
import { type Breakdown, linesOf, profitPerHundred } from "../../pricing/breakdown";
import type { Outcome } from "../../pricing/solver";
import { layout } from "../../theme";
import { Card } from "../Card";
import { Text } from "../Text";
import { BreakdownLine } from "./BreakdownLine";
import { Headline, NoResult } from "./Headline";
import { HealthBadge } from "./HealthBadge";
import { HealthBands } from "./HealthBands";
import { MarginAndMarkup } from "./MarginAndMarkup";
import { PriceBar } from "./PriceBar";

interface PriceHeadlineProps {
  label: string;
  outcome: Outcome | undefined;
  prompt: string;
  testID?: string;
}

/** A hero card's price and badge, or the reason that there is none. */
export function PriceHeadline({
  label,
  outcome,
  prompt,
  testID = "result-price",
}: PriceHeadlineProps): ReactNode {
  const result = outcome?.result;
  return (
    <View style={layout.spread}>
      {result ? (
        <>
          <Headline label={label} figure={formatMoney(result.price)} testID={testID} />
          <HealthBadge health={result.health} testID="result-health" />
        </>
      ) : (
        <NoResult problem={outcome?.problem} prompt={prompt} />
      )}
    </View>
  );
}

function WhereItGoes({ result }: { result: Breakdown }): ReactNode {
  const t = useTexts();
  const lines = linesOf(result);
  return (
    <>
      <Text tone="secondaryText">{t.detail.perHundred(profitPerHundred(result))}</Text>
      <PriceBar result={result} lines={lines} />
      {lines.map((line) => (
        <BreakdownLine key={line.kind} line={line} />
      ))}
    </>
  );
}

interface ResultDetailProps {
  label: string;
  outcome: Outcome | undefined;
}

/** Explains any price: a product's, an hour's or a project's. */
export function ResultDetail({ label, outcome }: ResultDetailProps): ReactNode {
  const t = useTexts();
  const result = outcome?.result;
  return (
    <>
      <Card hero>
        <PriceHeadline label={label} outcome={outcome} prompt={t.result.noPrice} />
        {result && <WhereItGoes result={result} />}
      </Card>
      {result && <MarginAndMarkup result={result} />}

      <HealthBands current={result?.health} />
    </>
  );
}
