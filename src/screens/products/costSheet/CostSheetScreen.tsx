import { type ReactNode, useState } from "react";
import { useFieldArray } from "react-hook-form";

import { MaterialLine } from "./MaterialLine";
import { finishedSheetSchema, sheetValues } from "./sheetForm";
import { SheetParts, UnitCost } from "./SheetTotals";
import { Button } from "../../../components/Button";
import { Band, Card } from "../../../components/Card";
import { useConfirm } from "../../../components/dialog/ConfirmDialog";
import { NumberField } from "../../../components/form/fields";
import { useEditor } from "../../../components/form/useEditor";
import { TotalBar } from "../../../components/result/ResultBar";
import { Screen } from "../../../components/screen/Screen";
import { Text } from "../../../components/Text";
import { useTexts } from "../../../i18n";
import { MINUTES, MONEY, QUANTITY } from "../../../i18n/numberRules";
import { withoutArchived } from "../../../model/lookup";
import type { CostSheet, Material } from "../../../model/types";
import { reply, useReply } from "../../../navigation/reply";
import type { ScreenProps } from "../../../navigation/routes";
import { MEASURES } from "../../../pricing/measures";
import { changeSettings } from "../../../store/edits/settings";
import { useActions, useSetting } from "../../../store/hooks";
import { RecordActions } from "../../common/RecordActions";

export function CostSheetScreen({ route, navigation }: ScreenProps<"CostSheet">): ReactNode {
  const t = useTexts();
  const confirm = useConfirm();
  const { commit } = useActions();
  const { sheet, replyTo } = route.params;
  const hasMaterials = withoutArchived(useSetting("materials")).length > 0;
  const [hourlyPay] = useState(useSetting("lastHourlyPay"));

  function handOver(next: CostSheet): boolean {
    if (next.hourlyPay > 0) commit(changeSettings({ lastHourlyPay: next.hourlyPay }));
    const isBlank = next.lines.length === 0 && next.minutes === 0;
    if (sheet || !isBlank) reply(replyTo, isBlank ? null : next);
    return true;
  }

  const { control, save, finish, exitGuard } = useEditor({
    schema: () => finishedSheetSchema,
    defaultValues: sheetValues(sheet ?? { lines: [], yield: 1, minutes: 0, hourlyPay }),
    onSave: handOver,
  });
  const { fields: lines, append, remove } = useFieldArray({ control, name: "lines" });

  // Recipes are written in the small unit: a kilo is bought, and grams are used.
  const addLine = useReply((material: Material) =>
    append({ materialId: material.id, quantity: "", unit: MEASURES[material.unit].base }),
  );

  function removeSheet(): void {
    reply(replyTo, null);
    finish();
  }

  const footer = (
    <TotalBar actions={<Button label={t.costSheet.use} onPress={save} testID="save" />}>
      <UnitCost control={control} />
    </TotalBar>
  );

  return (
    <Screen
      title={t.costSheet.title}
      actions={
        sheet && (
          <RecordActions
            onDelete={() => confirm({ ...t.costSheet.deletion, onConfirm: removeSheet })}
          />
        )
      }
      footer={footer}
    >
      {exitGuard}
      <Card title={t.costSheet.materials} icon="basket-outline">
        {lines.length === 0 && <Text tone="secondaryText">{t.costSheet.noLines}</Text>}
        {lines.map((line, index) => (
          <MaterialLine
            key={line.id}
            control={control}
            index={index}
            materialId={line.materialId}
            onRemove={() => remove(index)}
          />
        ))}
        <Button
          kind="secondary"
          icon="add"
          label={t.materials.add}
          onPress={() =>
            navigation.navigate(hasMaterials ? "MaterialPicker" : "MaterialForm", {
              replyTo: addLine,
            })
          }
          testID="material-add"
        />
      </Card>
      <Card title={t.costSheet.batch} icon="time-outline">
        <NumberField
          control={control}
          name="yield"
          rule={QUANTITY}
          unit="un"
          labelAt="side"
          label={t.costSheet.yield}
          hint={t.costSheet.yieldHint}
        />
        <NumberField
          control={control}
          name="minutes"
          rule={MINUTES}
          labelAt="side"
          label={t.costSheet.minutes}
          hint={t.costSheet.minutesHint}
        />
        <NumberField
          control={control}
          name="hourlyPay"
          rule={MONEY}
          labelAt="side"
          label={t.costSheet.hourlyPay}
          hint={t.costSheet.hourlyPayHint}
        />
        <Band testID="results">
          <SheetParts control={control} />
        </Band>
      </Card>
    </Screen>
  );
}
