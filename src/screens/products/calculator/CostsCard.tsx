import { useNavigation } from "@react-navigation/native";
import { dequal } from "dequal/lite";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";

import { RULES } from "./productForm";
import { type FormPartProps, ProductNumber } from "./ProductNumber";
import { Card } from "../../../components/Card";
import { FieldRow } from "../../../components/form/FieldRow";
import { NumberInput } from "../../../components/form/NumberInput";
import { AS_EDIT } from "../../../components/form/useEditor";
import { Caption } from "../../../components/Text";
import { TextLink } from "../../../components/TextLink";
import { useTexts } from "../../../i18n";
import { tidyNumber } from "../../../i18n/format";
import type { CostSheet } from "../../../model/types";
import { useReply } from "../../../navigation/reply";
import { fixedCostShare } from "../../../pricing/business";
import { sheetCost } from "../../../pricing/costSheet";
import { toReais } from "../../../pricing/units";
import { useProductSettings } from "../../../store/hooks";

interface CostsCardProps extends FormPartProps {
  autoFocus: boolean;
}

export function CostsCard({ form, autoFocus }: CostsCardProps): ReactNode {
  const t = useTexts();
  const navigation = useNavigation();
  const { control, setValue, base } = form;
  const { value: sheet, onChange: setSheet } = useController({ control, name: "costSheet" }).field;
  const coversFixedCosts = useWatch({ control, name: "coversFixedCosts" });
  const settings = useProductSettings();
  const cost = sheet && sheetCost(sheet, settings.materials);
  const sheetText = tidyNumber(cost ? toReais(cost.unit) : base.productCost, RULES.productCost);

  const replyTo = useReply((next: CostSheet | null) => {
    // Removing the sheet leaves its last cost in the field.
    if (!next) setValue("productCost", sheetText, AS_EDIT);
    if (!dequal(next, sheet)) setSheet(next);
  });
  const openSheet = (
    <TextLink
      label={t.costSheet.title}
      onPress={() => navigation.navigate("CostSheet", { sheet, replyTo })}
      testID="cost-sheet"
    />
  );

  return (
    <Card title={t.calculator.costs} icon="cube-outline" action={openSheet}>
      {sheet ? (
        <NumberInput
          readOnly
          label={t.productFields.productCost}
          hint={t.calculator.fromSheet}
          rule={RULES.productCost}
          value={sheetText}
          testID="field-productCost"
        />
      ) : (
        <ProductNumber form={form} name="productCost" autoFocus={autoFocus} />
      )}
      <FieldRow>
        <ProductNumber form={form} name="packagingCost" />
        <ProductNumber form={form} name="indirectCost" />
      </FieldRow>
      {coversFixedCosts && fixedCostShare(settings) !== null && (
        <Caption>{t.fixedCosts.notTwice}</Caption>
      )}
    </Card>
  );
}
