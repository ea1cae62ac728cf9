import { type ReactNode, useState } from "react";

import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Choices } from "../../components/Choices";
import { NumberInput } from "../../components/form/NumberInput";
import { Headline, NoResult } from "../../components/result/Headline";
import { TotalBar } from "../../components/result/ResultBar";
import { Screen } from "../../components/screen/Screen";
import { Caption } from "../../components/Text";
import { useTexts } from "../../i18n";
import { formatRate } from "../../i18n/format";
import { MONEY } from "../../i18n/numberRules";
import { parseNumber } from "../../i18n/parseNumber";
import { reply } from "../../navigation/reply";
import type { ScreenProps } from "../../navigation/routes";
import {
  SIMPLES_ANNEXES,
  SIMPLES_CEILING,
  SIMPLES_YEARS,
  simplesRate,
} from "../../pricing/brazil/simples";
import { type BasisPoints, toCents, toPercent } from "../../pricing/units";

export function RateFinderScreen({ route, navigation }: ScreenProps<"RateFinder">): ReactNode {
  const t = useTexts();
  const texts = t.rateFinder;
  const [annex, setAnnex] = useState(route.params.annex);
  const [text, setText] = useState("");
  const revenue = parseNumber(text, MONEY).value;
  const rate = revenue === undefined ? null : simplesRate(annex, toCents(revenue));

  function take(found: BasisPoints): void {
    reply(route.params.replyTo, toPercent(found));
    if (navigation.isFocused()) navigation.goBack();
  }

  const footer = (
    <TotalBar
      actions={
        rate !== null && <Button label={texts.use} onPress={() => take(rate)} testID="save" />
      }
    >
      {rate === null ? (
        <NoResult
          prompt={revenue === undefined ? t.result.checkFields : texts.tooHigh(SIMPLES_CEILING)}
        />
      ) : (
        <Headline label={texts.effectiveRate} figure={formatRate(rate)} testID="result-taxRate" />
      )}
    </TotalBar>
  );

  return (
    <Screen title={texts.title} subtitle={texts.regime} footer={footer}>
      <Card>
        <Choices
          look="chip"
          label={texts.annex}
          showLabel
          options={SIMPLES_ANNEXES}
          labelOf={(option) => t.annexes[option].name}
          value={annex}
          onChange={setAnnex}
          idPrefix="annex"
        />
        <Caption>{t.annexes[annex].covers}</Caption>
        <NumberInput
          label={texts.revenue}
          hint={texts.revenueHint}
          rule={MONEY}
          value={text}
          onChangeText={setText}
          testID="field-revenue"
        />
      </Card>
      <Caption>{texts.note(SIMPLES_YEARS)}</Caption>
    </Screen>
  );
}
