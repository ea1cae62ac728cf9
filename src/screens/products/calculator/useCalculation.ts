import { useWatch } from "react-hook-form";

import {
  calculate,
  type Calculation,
  type ProductForm,
  type ProductValues,
  RULES,
} from "./productForm";
import { AS_EDIT } from "../../../components/form/useEditor";
import { tidyNumber } from "../../../i18n/format";
import { useReply } from "../../../navigation/reply";
import type { PickedPrice, ProductResultParams } from "../../../navigation/routes";
import { toReais } from "../../../pricing/units";
import { useProductSettings } from "../../../store/hooks";

/** The live result. Whatever calls this renders on every keystroke. */
export function useCalculation({ control, base }: ProductForm): Calculation {
  return calculate(useWatch({ control }) as ProductValues, base, useProductSettings());
}

interface ResultActions {
  /** The result as it stands, read without subscribing to it. */
  current: () => Calculation;
  /** Sets the price, and keeps the direction and the target. */
  pickPrice: (picked: PickedPrice) => void;
  resultParams: () => ProductResultParams;
}

export function useResultActions({ getValues, setValue, base }: ProductForm): ResultActions {
  const settings = useProductSettings();
  const current = (): Calculation => calculate(getValues(), base, settings);

  function pickPrice({ price, channelId }: PickedPrice): void {
    if (channelId) setValue("channelId", channelId, AS_EDIT);
    if (getValues("direction") === "priceToMargin") {
      setValue("price", tidyNumber(toReais(price), RULES.price), AS_EDIT);
    } else {
      setValue("keptPrice", toReais(price), AS_EDIT);
      setValue("keptFor", current().signature, AS_EDIT);
    }
  }

  const replyTo = useReply(pickPrice);
  return {
    current,
    pickPrice,
    resultParams: () => ({ name: getValues("name").trim(), product: current().product, replyTo }),
  };
}
