import type { Control } from "react-hook-form";
import * as z from "zod/mini";

import { nameText, numberText, shortText } from "../../../components/form/schema";
import { fieldText } from "../../../i18n/format";
import { HOURS_PER_MONTH, MONEY, RATE } from "../../../i18n/numberRules";
import type { Collaborator } from "../../../model/types";

export const paySchema = z.object({
  salary: numberText(MONEY),
  benefits: numberText(MONEY),
  chargesPct: numberText(RATE),
  hoursPerMonth: numberText(HOURS_PER_MONTH),
});

export const collaboratorFormSchema = z.object({
  name: nameText,
  role: shortText,
  ...paySchema.shape,
});

type Values = z.input<typeof collaboratorFormSchema>;
export type CollaboratorControl = Control<Values, unknown, z.output<typeof collaboratorFormSchema>>;

export function collaboratorValues(person: Collaborator | undefined): Values {
  return {
    name: person?.name ?? "",
    role: person?.role ?? "",
    salary: fieldText(person?.salary, MONEY),
    benefits: fieldText(person?.benefits, MONEY),
    chargesPct: fieldText(person?.chargesPct, RATE),
    hoursPerMonth: fieldText(person?.hoursPerMonth, HOURS_PER_MONTH),
  };
}
