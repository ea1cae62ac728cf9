import type { ReactNode } from "react";

import { type Texts, useTexts } from "../../i18n";
import { formatQuantity, tidyNumber } from "../../i18n/format";
import type { NumberRule } from "../../i18n/numberRules";
import { type NumberProblem, parseNumber } from "../../i18n/parseNumber";
import { Text } from "../Text";
import { Field, type FieldProps } from "./Field";

function explain(problem: NumberProblem, text: string, rule: NumberRule, { input }: Texts): string {
  if (problem === "tooManyDecimals") return input.tooManyDecimals[rule.maxDecimals];
  if (problem === "outOfRange")
    return input.outOfRange(formatQuantity(rule.min), formatQuantity(rule.max));
  if (problem !== "ambiguous") return input[problem];
  const digits = text.replace(/\D/g, "");
  return input.ambiguous(digits, formatQuantity(Number(digits) / 1000));
}

export interface NumberInputProps extends Omit<FieldProps, "before" | "after"> {
  rule: NumberRule;
  /** For a quantity, whose unit is not part of its rule. */
  unit?: string;
  /** Whether it is time to say that a required number is missing. */
  demanded?: boolean;
}

/** Keeps the text as typed, names what is wrong with it, and tidies it on blur. */
export function NumberInput(props: NumberInputProps): ReactNode {
  const { rule, unit: ownUnit, demanded = true, error, onBlur, ...field } = props;
  const { value, onChangeText } = props;
  const t = useTexts();
  const { value: number, problem } = parseNumber(value, rule);
  const unit = ownUnit ?? rule.unit;
  const unitText = unit && (
    <Text variant="control" tone="secondaryText">
      {unit}
    </Text>
  );

  function handleBlur(): void {
    if (number !== undefined) {
      const tidy = /\d/.test(value) ? tidyNumber(number, rule) : "";
      if (tidy !== value) onChangeText?.(tidy);
    }
    onBlur?.();
  }

  return (
    <Field
      inputMode={rule.maxDecimals === 0 ? "numeric" : "decimal"}
      placeholder={rule.required ? undefined : tidyNumber(0, rule)}
      before={unit === "R$" && unitText}
      after={unit !== "R$" && unitText}
      error={
        problem && (demanded || problem !== "required") ? explain(problem, value, rule, t) : error
      }
      onBlur={handleBlur}
      {...field}
    />
  );
}
