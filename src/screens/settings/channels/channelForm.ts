import type { Control } from "react-hook-form";
import * as z from "zod/mini";

import { nameText, numberText, refuse } from "../../../components/form/schema";
import { fieldText } from "../../../i18n/format";
import { MONEY, RATE, REQUIRED_MONEY, REQUIRED_RATE } from "../../../i18n/numberRules";
import { firstBandOutOfOrder } from "../../../model/schemas";
import type { ChannelBand } from "../../../model/types";

export const channelFormSchema = z.object({
  name: nameText,
  commission: numberText(REQUIRED_RATE),
  bands: z
    .array(
      z.object({
        from: numberText(REQUIRED_MONEY),
        feePct: numberText(RATE),
        feeFixed: numberText(MONEY),
      }),
    )
    .check((context) => {
      const index = firstBandOutOfOrder(context.value);
      if (index >= 0) refuse(context, index === 0 ? "startAtZero" : "mustRise", [index, "from"]);
    }),
});

type ChannelValues = z.input<typeof channelFormSchema>;
export type ChannelControl = Control<ChannelValues, unknown, z.output<typeof channelFormSchema>>;

export function channelValues(
  name: string,
  bands: readonly ChannelBand[],
  commission: number,
): ChannelValues {
  return {
    name,
    commission: fieldText(commission, REQUIRED_RATE),
    bands: bands.map(({ from, feePct, feeFixed }) => ({
      from: fieldText(from, REQUIRED_MONEY),
      feePct: fieldText(feePct, RATE),
      feeFixed: fieldText(feeFixed, MONEY),
    })),
  };
}
