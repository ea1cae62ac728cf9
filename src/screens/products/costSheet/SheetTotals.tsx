import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { type SheetControl, sheetSchema } from "./sheetForm";
import { Headline, NoResult } from "../../../components/result/Headline";
import { Stat, Stats } from "../../../components/result/Stats";
import { useTexts } from "../../../i18n";
import { formatMoney } from "../../../i18n/format";
import { type SheetCost, sheetCost } from "../../../pricing/costSheet";
import { useSetting } from "../../../store/hooks";

interface TotalsProps {
  control: SheetControl;
}

/** Undefined while a field is refused, and null with an unknown material. */
function useSheetCost(control: SheetControl): SheetCost | null | undefined {
  const materials = useSetting("materials");
  const sheet = sheetSchema.safeParse(useWatch({ control })).data;
  return sheet && sheetCost(sheet, materials);
}

export function SheetParts({ control }: TotalsProps): ReactNode {
  const t = useTexts();
  const cost = useSheetCost(control);
  return (
    <Stats>
      <Stat label={t.costSheet.batchCost} value={cost?.batch} />
      <Stat label={t.costSheet.materialsEach} value={cost?.materials} />
      <Stat label={t.costSheet.labourEach} value={cost?.labour} />
    </Stats>
  );
}

export function UnitCost({ control }: TotalsProps): ReactNode {
  const t = useTexts();
  const cost = useSheetCost(control);
  if (!cost)
    return <NoResult prompt={cost === null ? t.costSheet.cannotCost : t.result.checkFields} />;
  return (
    <Headline
      label={t.costSheet.unitCost}
      figure={formatMoney(cost.unit)}
      testID="result-unitCost"
    />
  );
}
