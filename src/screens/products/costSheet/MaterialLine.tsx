import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { lineSchema, type SheetControl } from "./sheetForm";
import { Amount } from "../../../components/Amount";
import { Divider } from "../../../components/Card";
import { FieldRow } from "../../../components/form/FieldRow";
import { ChoiceField, NumberField } from "../../../components/form/fields";
import { IconButton } from "../../../components/IconButton";
import { Caption, Text } from "../../../components/Text";
import { useTexts } from "../../../i18n";
import { QUANTITY } from "../../../i18n/numberRules";
import { findById } from "../../../model/lookup";
import { lineCost } from "../../../pricing/costSheet";
import { unitsLike } from "../../../pricing/measures";
import { useSetting } from "../../../store/hooks";
import { layout } from "../../../theme";

interface LineProps {
  control: SheetControl;
  index: number;
}

function LineCost({ control, index }: LineProps): ReactNode {
  const materials = useSetting("materials");
  const line = lineSchema.safeParse(useWatch({ control, name: `lines.${index}` })).data;
  return <Amount cents={(line && lineCost(line, materials)) ?? undefined} testID="material-cost" />;
}

interface MaterialLineProps extends LineProps {
  materialId: string;
  onRemove: () => void;
}

export function MaterialLine({
  control,
  index,
  materialId,
  onRemove,
}: MaterialLineProps): ReactNode {
  const t = useTexts();
  const navigation = useNavigation();
  const material = findById(useSetting("materials"), materialId);
  const unit = useWatch({ control, name: `lines.${index}.unit` });
  const units = unitsLike(material?.unit ?? unit);
  const name = material?.name ?? t.costSheet.unknownMaterial;

  return (
    <View style={layout.stack} testID="material-line">
      <View style={layout.spread}>
        <View style={layout.lead}>
          <Text variant="heading">{name}</Text>
          {material && <Caption>{t.materials.pack(material)}</Caption>}
        </View>
        <View style={layout.row}>
          {material && (
            <IconButton
              icon="create-outline"
              label={t.costSheet.edit(name)}
              onPress={() => navigation.navigate("MaterialForm", { id: materialId })}
              testID="material-edit"
            />
          )}
          <IconButton
            icon="close"
            label={t.costSheet.remove(name)}
            onPress={onRemove}
            testID="material-remove"
          />
        </View>
      </View>
      <FieldRow>
        <NumberField
          control={control}
          name={`lines.${index}.quantity`}
          rule={QUANTITY}
          unit={unit}
          label={t.costSheet.quantityOf(name)}
          labelAt="hidden"
          placeholder={t.costSheet.quantity}
        />
        <View style={[layout.spread, layout.fieldHigh]}>
          {units.some((other) => other !== unit) && (
            <ChoiceField
              control={control}
              name={`lines.${index}.unit`}
              label={t.materials.unit}
              options={units}
              labelOf={(option) => option}
            />
          )}
          <View style={layout.end}>
            <LineCost control={control} index={index} />
          </View>
        </View>
      </FieldRow>
      <Divider />
    </View>
  );
}
