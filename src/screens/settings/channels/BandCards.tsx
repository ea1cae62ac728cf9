import type { ReactNode } from "react";
import { useFieldArray } from "react-hook-form";

import type { ChannelControl } from "./channelForm";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { FieldRow } from "../../../components/form/FieldRow";
import { NumberField } from "../../../components/form/fields";
import { IconButton } from "../../../components/IconButton";
import { Caption } from "../../../components/Text";
import { useTexts } from "../../../i18n";
import { MONEY, RATE, REQUIRED_MONEY } from "../../../i18n/numberRules";

interface BandCardsProps {
  control: ChannelControl;
}

export function BandCards({ control }: BandCardsProps): ReactNode {
  const t = useTexts();
  const { fields: bands, append, remove } = useFieldArray({ control, name: "bands" });
  return (
    <>
      {bands.map((band, index) => (
        <Card
          key={band.id}
          title={t.channels.band(index + 1)}
          icon="podium-outline"
          action={
            bands.length > 1 && (
              <IconButton
                icon="close"
                look="bare"
                label={t.channels.removeBand(index + 1)}
                onPress={() => remove(index)}
                testID="band-remove"
              />
            )
          }
          testID="band-card"
        >
          <NumberField
            control={control}
            name={`bands.${index}.from`}
            rule={REQUIRED_MONEY}
            label={t.channels.from}
            labelAt="side"
          />
          <FieldRow>
            <NumberField
              control={control}
              name={`bands.${index}.feePct`}
              rule={RATE}
              label={t.productFields.feePct}
            />
            <NumberField
              control={control}
              name={`bands.${index}.feeFixed`}
              rule={MONEY}
              label={t.productFields.feeFixed}
            />
          </FieldRow>
        </Card>
      ))}
      <Caption>{t.channels.bandsHint}</Caption>
      <Button
        kind="secondary"
        icon="add"
        label={t.channels.addBand}
        onPress={() => append({ from: "", feePct: "", feeFixed: "" })}
        testID="band-add"
      />
    </>
  );
}
