import type { ReactNode } from "react";

import { LowerPriceNotice } from "./LowerPriceNotice";
import { useProductResult } from "./useProductResult";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { HealthBadge } from "../../../components/result/HealthBadge";
import { Stat, Stats } from "../../../components/result/Stats";
import { Screen } from "../../../components/screen/Screen";
import { Caption, Text } from "../../../components/Text";
import { useTexts } from "../../../i18n";
import { formatShare } from "../../../i18n/format";
import type { ScreenProps } from "../../../navigation/routes";
import { type ChannelOffer, compareChannels } from "../../../pricing/channelComparison";
import { useProductSettings } from "../../../store/hooks";

interface OfferCardProps {
  offer: ChannelOffer;
  targetPct: number;
}

function OfferCard({ offer, targetPct }: OfferCardProps): ReactNode {
  const t = useTexts();
  const { channel, isCurrent, atThisPrice, forTarget } = offer;
  const name = channel?.name ?? t.channels.ownFees;
  const { problem } = forTarget;
  return (
    <Card
      title={isCurrent ? t.compare.current(name) : name}
      hero={isCurrent}
      action={<HealthBadge health={atThisPrice.health} />}
      testID="channel-offer"
    >
      <Stats>
        <Stat label={t.result.profit} value={atThisPrice.profit} />
        <Stat label={t.result.margin} value={formatShare(atThisPrice.margin)} />
        <Stat label={t.compare.priceFor(targetPct)} value={forTarget.result?.price} tone="accent" />
      </Stats>
      {(problem === "impossible" || problem === "tooLarge") && (
        <Caption>{t.result[problem]}</Caption>
      )}
    </Card>
  );
}

export function CompareChannelsScreen({
  route,
  navigation,
}: ScreenProps<"CompareChannels">): ReactNode {
  const t = useTexts();
  const { product } = route.params;
  const { subtitle, pick } = useProductResult(route.params);
  const offers = compareChannels(product, useProductSettings());

  return (
    <Screen title={t.compare.title} subtitle={subtitle}>
      {offers.map(
        ({ channel, atThisPrice }) =>
          channel && (
            <LowerPriceNotice
              key={channel.id}
              channel={channel}
              current={atThisPrice}
              onPick={pick}
            />
          ),
      )}
      <Text tone="secondaryText">{offers.length > 1 ? t.compare.intro : t.compare.nothingYet}</Text>
      {offers.map((offer) => (
        <OfferCard
          key={offer.channel?.id ?? ""}
          offer={offer}
          targetPct={product.targetMarginPct}
        />
      ))}
      <Button
        kind="secondary"
        icon="add"
        label={t.channels.add}
        onPress={() => navigation.navigate("ChannelTemplates", {})}
        testID="channel-new"
      />
    </Screen>
  );
}
