import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";

import { type FormPartProps, ProductNumber } from "./ProductNumber";
import { useCalculation } from "./useCalculation";
import { Band, Card } from "../../../components/Card";
import { Chip, Choices } from "../../../components/Choices";
import { FieldRow } from "../../../components/form/FieldRow";
import { Caption, Text } from "../../../components/Text";
import { TextLink } from "../../../components/TextLink";
import { useTexts } from "../../../i18n";
import { formatFee } from "../../../i18n/format";
import { findById, withoutArchived } from "../../../model/lookup";
import { useReply } from "../../../navigation/reply";
import { productSale } from "../../../pricing/product";
import { bandAt, topOfBand } from "../../../pricing/sale";
import { useProductSettings, useSetting } from "../../../store/hooks";

const OWN_FEES = "ownFees";

function BandInForce({ form }: FormPartProps): ReactNode {
  const t = useTexts();
  const { product, outcome } = useCalculation(form);
  const sale = productSale(product, useProductSettings());
  const price = outcome?.result?.price;
  const band = bandAt(sale, price ?? 0);
  if (price === undefined && sale.feeBands.length > 1)
    return <Caption>{t.channels.dependsOnPrice}</Caption>;
  return (
    <>
      <Text variant="strong">{formatFee(band)}</Text>
      <Caption>{t.channels.range(band.from, topOfBand(sale, band))}</Caption>
    </>
  );
}

export function FeesCard({ form }: FormPartProps): ReactNode {
  const t = useTexts();
  const navigation = useNavigation();
  const channels = useSetting("channels");
  const { value: channelId, onChange } = useController({
    control: form.control,
    name: "channelId",
  }).field;
  const replyTo = useReply<string>(onChange);

  const offered = withoutArchived(channels).map((channel) => channel.id);
  const edit = offered.includes(channelId) && (
    <TextLink
      label={t.channels.editFees}
      onPress={() => navigation.navigate("ChannelForm", { id: channelId })}
      testID="channel-edit"
    />
  );

  return (
    <Card title={t.calculator.fees} icon="storefront-outline" action={edit}>
      <Choices
        look="chip"
        label={t.calculator.fees}
        // An archived channel stays on offer to the product that has it.
        options={[...new Set([OWN_FEES, ...offered, form.base.channelId ?? OWN_FEES])]}
        labelOf={(id) =>
          id === OWN_FEES
            ? t.channels.ownFees
            : (findById(channels, id)?.name ?? t.channels.unknown)
        }
        value={channelId || OWN_FEES}
        onChange={(id) => onChange(id === OWN_FEES ? "" : id)}
      >
        <Chip
          icon="add"
          label={t.channels.chip}
          onPress={() => navigation.navigate("ChannelTemplates", { replyTo })}
          testID="channel-new"
        />
      </Choices>
      {channelId === "" ? (
        <FieldRow>
          <ProductNumber form={form} name="feePct" />
          <ProductNumber form={form} name="feeFixed" />
        </FieldRow>
      ) : (
        <Band testID="band-in-force">
          <BandInForce form={form} />
        </Band>
      )}
    </Card>
  );
}
