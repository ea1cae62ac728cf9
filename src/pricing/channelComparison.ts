import { type Breakdown, breakDown } from "./breakdown";
import { productSale } from "./product";
import { type Outcome, priceForMargin } from "./solver";
import { toBasisPoints, toCents } from "./units";
import { findById, withoutArchived } from "../model/lookup";
import type { Channel, ProductInputs, ProductSettings } from "../model/types";

export interface ChannelOffer {
  /** Undefined stands for the product's own fees. */
  channel: Channel | undefined;
  isCurrent: boolean;
  atThisPrice: Breakdown;
  forTarget: Outcome;
}

/** The product on each channel, the most profitable first. */
export function compareChannels(product: ProductInputs, settings: ProductSettings): ChannelOffer[] {
  const current = findById(settings.channels, product.channelId);
  const others = withoutArchived(settings.channels).filter((channel) => channel !== current);
  return [current, ...others]
    .map((channel) => {
      const sale = productSale({ ...product, channelId: channel?.id }, settings);
      return {
        channel,
        isCurrent: channel === current,
        atThisPrice: breakDown(sale, toCents(product.price)),
        forTarget: priceForMargin(sale, toBasisPoints(product.targetMarginPct)),
      };
    })
    .sort((a, b) => b.atThisPrice.profit - a.atThisPrice.profit);
}
