import type { ReactNode } from "react";

import { Notice } from "../../../components/Notice";
import { useTexts } from "../../../i18n";
import type { Channel } from "../../../model/types";
import type { PickedPrice } from "../../../navigation/routes";
import type { Breakdown } from "../../../pricing/breakdown";
import { lowerPriceAdvice } from "../../../pricing/whatIf";

interface LowerPriceNoticeProps {
  channel: Channel;
  current: Breakdown;
  onPick: (picked: PickedPrice) => void;
}

export function LowerPriceNotice({ channel, current, onPick }: LowerPriceNoticeProps): ReactNode {
  const t = useTexts();
  const advice = lowerPriceAdvice(current);
  if (!advice) return null;
  const { better, feeStepsAt } = advice;
  return (
    <Notice
      tint="attention"
      icon="bulb-outline"
      title={t.advice.title(channel.name)}
      text={t.advice.text(better, current, feeStepsAt)}
      action={{
        label: t.result.use(better.price),
        onPress: () => onPick({ price: better.price, channelId: channel.id }),
        testID: "advice-use",
      }}
      testID="advice"
    />
  );
}
