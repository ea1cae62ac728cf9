import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { ChangeRow } from "./ChangeRow";
import { PreviewScreen } from "./PreviewScreen";
import { Choices } from "../../../components/Choices";
import { NumberInput } from "../../../components/form/NumberInput";
import { useRowStyles } from "../../../components/LinkRow";
import { PriceSummary } from "../../../components/result/PriceSummary";
import { Caption, Text } from "../../../components/Text";
import { ToggleRow } from "../../../components/Toggle";
import { useTexts } from "../../../i18n";
import { RATE } from "../../../i18n/numberRules";
import { parseNumber } from "../../../i18n/parseNumber";
import { findById } from "../../../model/lookup";
import type { ProductCalc } from "../../../model/types";
import type { ScreenProps } from "../../../navigation/routes";
import { countBandChanges, planCostChange, planSuggestedPrices } from "../../../pricing/bulk";
import { standingOf } from "../../../pricing/product";
import { toBasisPoints } from "../../../pricing/units";
import { bulkRevision } from "../../../store/edits/bulk";
import { useAppStore, useProductSettings } from "../../../store/hooks";

const COST_DIRECTIONS = ["up", "down"] as const;

interface PreviewProps {
  products: ProductCalc[];
}

function CostPreview({ products }: PreviewProps): ReactNode {
  const t = useTexts();
  const [direction, setDirection] = useState<(typeof COST_DIRECTIONS)[number]>("up");
  const [text, setText] = useState("");
  const rate = toBasisPoints(parseNumber(text, RATE).value ?? 0);
  const { changes, leftOut } = planCostChange(
    products,
    useProductSettings(),
    direction === "up" ? rate : -rate,
  );
  return (
    <PreviewScreen
      kind="cost"
      items={changes}
      renderRow={(change) => <ChangeRow change={change} field="productCost" />}
      change={() => bulkRevision("cost", changes)}
    >
      <Choices
        label={t.bulk.actions.cost}
        options={COST_DIRECTIONS}
        labelOf={(option) => t.bulk[option]}
        value={direction}
        onChange={setDirection}
      />
      <NumberInput
        autoFocus
        label={t.bulk.byHowMuch}
        labelAt="side"
        rule={RATE}
        value={text}
        onChangeText={setText}
        testID="field-changePct"
      />
      <Text variant="strong" aria-live="polite">
        {rate === 0
          ? t.bulk.typePercent
          : t.bulk.summary(changes.length, countBandChanges(changes))}
      </Text>
      <Caption>{t.bulk.pricesStay}</Caption>
      {leftOut > 0 && <Caption>{t.bulk.sheetsLeftOut(leftOut)}</Caption>}
    </PreviewScreen>
  );
}

function PricesPreview({ products }: PreviewProps): ReactNode {
  const t = useTexts();

  const { changes: all, leftOut } = planSuggestedPrices(products, useProductSettings());
  const behind = all.filter((change) => change.wasBehind);
  // A price set above its suggestion on purpose is not lowered along with those that fell behind.
  const [onlyBehind, setOnlyBehind] = useState(behind.length > 0);
  const changes = onlyBehind ? behind : all;
  return (
    <PreviewScreen
      kind="prices"
      items={changes}
      renderRow={(change) => <ChangeRow change={change} field="price" />}
      change={() => bulkRevision("prices", changes)}
    >
      <Text variant="strong" aria-live="polite">
        {all.length === 0
          ? t.bulk.nothingToAccept
          : t.bulk.summary(changes.length, countBandChanges(changes))}
      </Text>
      {behind.length < all.length && (
        <ToggleRow
          label={t.bulk.onlyBehind}
          hint={t.bulk.onTarget(all.length - behind.length)}
          value={onlyBehind}
          onChange={setOnlyBehind}
          testID="field-onlyBehind"
        />
      )}
      {leftOut > 0 && <Caption>{t.bulk.typedLeftOut(leftOut)}</Caption>}
    </PreviewScreen>
  );
}

function DeletePreview({ products }: PreviewProps): ReactNode {
  const t = useTexts();
  const settings = useProductSettings();
  const { frame } = useRowStyles();
  return (
    <PreviewScreen
      kind="delete"
      items={products}
      renderRow={(product) => (
        <View accessible style={frame} testID="change-row">
          <PriceSummary
            name={product.name}
            detail={t.bulk.toDelete}
            result={standingOf(product, settings).current}
          />
        </View>
      )}
      change={() => ({ kind: "delete", before: products, after: [] })}
    >
      <Text variant="strong">{t.bulk.deleteSummary(products.length)}</Text>
      <Caption>{t.bulk.canUndo}</Caption>
    </PreviewScreen>
  );
}

const PREVIEWS = { cost: CostPreview, prices: PricesPreview, delete: DeletePreview };

export function BulkChangeScreen({ route }: ScreenProps<"BulkChange">): ReactNode {
  const { kind, ids } = route.params;
  const store = useAppStore();
  // Read once, so that applying the change does not preview it again on top of itself.
  const [products] = useState(() =>
    ids.flatMap((id) => findById(store.getState().data.productCalcs, id) ?? []),
  );
  const Preview = PREVIEWS[kind];
  return <Preview products={products} />;
}
