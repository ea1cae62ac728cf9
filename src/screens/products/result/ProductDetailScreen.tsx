import { type ReactNode, useState } from "react";

import { NextSteps } from "./NextSteps";
import { Choices } from "../../../components/Choices";
import { ResultDetail } from "../../../components/result/ResultDetail";
import { Screen } from "../../../components/screen/Screen";
import { useTexts } from "../../../i18n";
import type { ScreenProps } from "../../../navigation/routes";
import { atOwnPrice } from "../../../pricing/product";
import { useProductSettings } from "../../../store/hooks";

const PRICES = ["suggested", "own"] as const;

export function ProductDetailScreen({ route }: ScreenProps<"ProductDetail">): ReactNode {
  const t = useTexts();
  const settings = useProductSettings();
  const { name, product: shown, ownPrice, replyTo } = route.params;
  const [which, setWhich] = useState<(typeof PRICES)[number]>("suggested");
  const product = which === "own" ? { ...shown, price: ownPrice } : shown;

  return (
    <Screen
      title={t.detail.title}
      subtitle={name}
      footer={<NextSteps params={() => ({ name, product, replyTo })} />}
    >
      {ownPrice !== shown.price && (
        <Choices
          label={t.productFields.price}
          options={PRICES}
          labelOf={(price) => (price === "own" ? t.ownPrice.yours : t.result.suggestedPrice)}
          value={which}
          onChange={setWhich}
        />
      )}
      <ResultDetail label={t.productFields.price} outcome={atOwnPrice(product, settings)} />
    </Screen>
  );
}
