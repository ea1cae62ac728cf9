import * as z from "zod/mini";

import type { Texts } from "../../i18n";
import type { NumberRule } from "../../i18n/numberRules";
import { INVISIBLE_MARKS, type NumberProblem, parseNumber } from "../../i18n/parseNumber";
import { MAX_NAME_LENGTH } from "../../model/limits";

/** An issue's message is a key, which the field translates. */
export type FormProblem = keyof Texts["formProblems"];

export function refuse(
  context: z.core.ParsePayload,
  problem: FormProblem | NumberProblem,
  path: (string | number)[] = [],
): never {
  context.issues.push({ code: "custom", message: problem, path, input: context.value });
  return z.NEVER;
}

export function numberText(rule: NumberRule): z.ZodMiniType<number, string> {
  return z.transform((text: string, context) => {
    const { value, problem } = parseNumber(text, rule);
    return problem ? refuse(context, problem) : value;
  });
}

export const shortText = z
  .string()
  .check(z.trim(), z.maxLength(MAX_NAME_LENGTH, "tooLong" satisfies FormProblem));

export const nameText = shortText.check(
  z.refine(
    (name) => name.replace(INVISIBLE_MARKS, "").trim() !== "",
    "nameRequired" satisfies FormProblem,
  ),
);
