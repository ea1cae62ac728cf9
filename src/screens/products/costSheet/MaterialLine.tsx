import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { lineSchema, type SheetControl } from "./sheetForm";
import { Amount } from "../../../components/Amount";
import { Divider } from "../../../components/Card";
import { ChoiceField, NumberField } from "../../../components/form/fields";
import { Icon } from "../../../components/Icon";
import { IconButton } from "../../../components/IconButton";
import { Tappable } from "../../../components/Tappable";
import { Caption, Text } from "../../../components/Text";
import { useTexts } from "../../../i18n";
import { QUANTITY } from "../../../i18n/numberRules";
import { findById } from "../../../model/lookup";
import { lineCost } from "../../../pricing/costSheet";
import { unitsLike } from "../../../pricing/measures";
import { useSetting } from "../../../store/hooks";
import { layout, size, space } from "../../../theme";
import { scaledWidth } from "../../../theme/tokens/typography";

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
        <Tappable
          disabled={!material}
          accessibilityHint={t.costSheet.edit(name)}
          onPress={() => navigation.navigate("MaterialForm", { id: materialId })}
          style={[layout.lead, styles.material]}
          testID="material-edit"
        >
          <Text variant="heading">{name}</Text>
          {material && (
            <View style={layout.row}>
              <Caption style={layout.shrink}>{t.materials.pack(material)}</Caption>
              <Icon name="create-outline" size={16} />
            </View>
          )}
        </Tappable>
        <LineCost control={control} index={index} />
      </View>
      <View style={styles.controls}>
        <View style={styles.quantity}>
          <NumberField
            control={control}
            name={`lines.${index}.quantity`}
            rule={QUANTITY}
            unit={unit}
            label={t.costSheet.quantityOf(name)}
            labelAt="hidden"
            placeholder={t.costSheet.quantity}
          />
        </View>
        {units.some((other) => other !== unit) && (
          <View style={styles.besideField}>
            <ChoiceField
              control={control}
              name={`lines.${index}.unit`}
              look="chip"
              label={t.materials.unit}
              options={units}
              labelOf={(option) => option}
            />
          </View>
        )}
        <View style={[styles.besideField, layout.end]}>
          <IconButton
            icon="close"
            look="bare"
            label={t.costSheet.remove(name)}
            onPress={onRemove}
            testID="material-remove"
          />
        </View>
      </View>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  material: { minHeight: size.touch },
  controls: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    columnGap: space.sm,
    marginTop: -space.sm,
  },
  quantity: { flexGrow: 1, flexBasis: scaledWidth(92) },
  besideField: { minHeight: size.field, justifyContent: "center" },
});
