import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod/mini";

import { Card } from "../../../components/Card";
import { FieldRow } from "../../../components/form/FieldRow";
import { ChoiceField, NumberField, TextField } from "../../../components/form/fields";
import { nameText, numberText } from "../../../components/form/schema";
import { useEditor } from "../../../components/form/useEditor";
import { Screen } from "../../../components/screen/Screen";
import { Caption } from "../../../components/Text";
import { useTexts } from "../../../i18n";
import { fieldText } from "../../../i18n/format";
import { QUANTITY, REQUIRED_MONEY } from "../../../i18n/numberRules";
import { countUsingMaterial } from "../../../model/usage";
import { reply } from "../../../navigation/reply";
import type { ScreenProps } from "../../../navigation/routes";
import { MEASURE_UNITS, unitsLike } from "../../../pricing/measures";
import { saveMaterial } from "../../../store/edits/settings";
import { useActions, useData } from "../../../store/hooks";
import { RecordActions, SaveButton } from "../../common/RecordActions";
import { useOpenedRecord } from "../../common/useOpenedRecord";
import { useRetirement } from "../useRetirement";

const materialFormSchema = z.object({
  name: nameText,
  packPrice: numberText(REQUIRED_MONEY),
  packSize: numberText(QUANTITY),
  unit: z.enum(MEASURE_UNITS),
});

export function MaterialFormScreen({ route }: ScreenProps<"MaterialForm">): ReactNode {
  const t = useTexts();
  const texts = t.materials;
  const { commit } = useActions();
  const retire = useRetirement("materials");
  const { name, replyTo, deletable } = route.params;
  const { id, source } = useOpenedRecord(route.params, (data) => data.settings.materials);
  const users = countUsingMaterial(useData("productCalcs"), id);
  // Opened from a cost sheet, it is in use there even if that product is not saved yet.
  const inUse = source && (users > 0 || !deletable);

  const { control, save, finish, exitGuard } = useEditor({
    schema: () => materialFormSchema,
    defaultValues: {
      name: source?.name ?? name ?? "",
      packPrice: fieldText(source?.packPrice, REQUIRED_MONEY),
      packSize: fieldText(source?.packSize, QUANTITY),
      unit: source?.unit ?? "kg",
    },
    onSave(details) {
      const saved = commit(saveMaterial({ id, ...details }));
      if (saved) reply(replyTo, { id, ...details });
      return saved;
    },
  });
  const unit = useWatch({ control, name: "unit" });

  return (
    <Screen
      title={source ? texts.editTitle : texts.newTitle}
      actions={source && deletable && <RecordActions onDelete={() => retire(source, finish)} />}
      footer={<SaveButton onPress={save} />}
    >
      {exitGuard}
      <TextField
        control={control}
        name="name"
        label={t.common.name}
        placeholder={texts.namePlaceholder}
        autoFocus={!source}
      />
      <Card title={texts.asBought} icon="cart-outline">
        <Caption>{texts.example}</Caption>
        <FieldRow>
          <NumberField
            control={control}
            name="packPrice"
            rule={REQUIRED_MONEY}
            label={texts.packPrice}
          />
          <NumberField
            control={control}
            name="packSize"
            rule={QUANTITY}
            unit={unit}
            label={texts.packSize}
          />
        </FieldRow>
        <ChoiceField
          control={control}
          name="unit"
          look="chip"
          label={texts.unit}
          showLabel
          options={inUse ? unitsLike(source.unit) : MEASURE_UNITS}
          labelOf={(option) => option}
        />
        {inUse && <Caption>{texts.unitLocked}</Caption>}
      </Card>
      {users > 0 && <Caption>{texts.editEffect(users)}</Caption>}
    </Screen>
  );
}
