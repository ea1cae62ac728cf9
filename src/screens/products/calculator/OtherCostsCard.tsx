import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";

import { type FormPartProps, ProductNumber } from "./ProductNumber";
import { Accordion } from "../../../components/Accordion";
import { LinkRow } from "../../../components/LinkRow";
import { ToggleRow } from "../../../components/Toggle";
import { useTexts } from "../../../i18n";
import { fixedCostShare } from "../../../pricing/business";
import { useProductSettings } from "../../../store/hooks";

export function OtherCostsCard({ form }: FormPartProps): ReactNode {
  const t = useTexts();
  const navigation = useNavigation();
  const { control } = form;
  const share = fixedCostShare(useProductSettings());
  const hasOther = useWatch({ control, name: "otherPct", compute: (text) => text !== "" });
  const { value: covers, onChange } = useController({ control, name: "coversFixedCosts" }).field;

  return (
    <Accordion
      title={t.calculator.otherCosts}
      icon="layers-outline"
      heldOpen={hasOther || (covers && share !== null)}
      testID="other-costs"
    >
      <ProductNumber form={form} name="otherPct" hint={t.calculator.otherHint} />
      {share === null ? (
        <LinkRow
          label={t.fixedCosts.title}
          detail={t.fixedCosts.setUp}
          onPress={() => navigation.navigate("FixedCosts")}
          testID="fixed-costs-open"
        />
      ) : (
        <ToggleRow
          label={t.fixedCosts.cover}
          hint={t.fixedCosts.share(share)}
          value={covers}
          onChange={onChange}
          testID="field-coversFixedCosts"
        />
      )}
    </Accordion>
  );
}
