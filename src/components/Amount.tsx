import type { ReactNode } from "react";

import { Text, type TextProps } from "./Text";
import { formatMoney, NO_VALUE } from "../i18n/format";
import type { Cents } from "../pricing/units";

interface AmountProps extends Omit<TextProps, "children"> {
  cents: Cents | undefined;
}

/** An amount in reais, in the risk colour when it is a loss. */
export function Amount({ cents, tone, ...rest }: AmountProps): ReactNode {
  const isLoss = cents !== undefined && cents < 0;
  return (
    <Text variant="value" tone={isLoss ? "risk" : tone} {...rest}>
      {cents === undefined ? NO_VALUE : formatMoney(cents)}
    </Text>
  );
}
