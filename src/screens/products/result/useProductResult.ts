import { StackActions, useNavigation } from "@react-navigation/native";

import { formatMoney } from "../../../i18n/format";
import { reply } from "../../../navigation/reply";
import type { PickedPrice, ProductResultParams } from "../../../navigation/routes";
import { toCents } from "../../../pricing/units";

interface ProductResult {
  subtitle: string;
  /** Takes a price back to the calculator. */
  pick: (picked: PickedPrice) => void;
}

export function useProductResult({ name, product, replyTo }: ProductResultParams): ProductResult {
  const navigation = useNavigation();
  return {
    subtitle: [name, formatMoney(toCents(product.price))].filter(Boolean).join(" · "),
    pick(picked) {
      reply(replyTo, picked);
      navigation.dispatch(StackActions.popTo("Calculator", undefined, { merge: true }));
    },
  };
}
