import { type ReactNode, useDeferredValue, useState } from "react";

import { CalculatorBar } from "./CalculatorBar";
import { CostsCard } from "./CostsCard";
import { FeesCard } from "./FeesCard";
import { GoalCard } from "./GoalCard";
import { OtherCostsCard } from "./OtherCostsCard";
import { blankProduct, productValues } from "./productForm";
import { productFormSchema } from "./productFormSchema";
import { ResultsCard } from "./ResultsCard";
import { TaxesCard } from "./TaxesCard";
import { TextField } from "../../../components/form/fields";
import { useEditor } from "../../../components/form/useEditor";
import { Screen } from "../../../components/screen/Screen";
import { useTexts } from "../../../i18n";
import type { ScreenProps } from "../../../navigation/routes";
import { deleteProduct, saveProduct } from "../../../store/edits/products";
import { useActions, useAppStore } from "../../../store/hooks";
import { RecordActions } from "../../common/RecordActions";
import { useDeletion } from "../../common/useDeletion";
import { useOpenedRecord } from "../../common/useOpenedRecord";

export function CalculatorScreen({ route, navigation }: ScreenProps<"Calculator">): ReactNode {
  const t = useTexts();
  const store = useAppStore();
  const { commit } = useActions();
  const askToDelete = useDeletion();
  const { id, source, isSaved } = useOpenedRecord(route.params, (data) => data.productCalcs);
  const [base] = useState(() => source ?? blankProduct(store.getState().data.settings));

  const { control, getValues, setValue, save, finish, exitGuard } = useEditor({
    schema: () => productFormSchema(base, store.getState().data.settings),
    defaultValues: productValues(base),
    onSave: (product) => commit(saveProduct({ ...product, id })),
  });
  const form = { control, getValues, setValue, base };
  // The cards below the fold mount just after the first paint.
  const painted = useDeferredValue(true, false);

  const actions = isSaved && (
    <RecordActions
      onDuplicate={() => navigation.replace("Calculator", { id, asCopy: true })}
      onDelete={() => askToDelete({ name: base.name, edit: deleteProduct(id), onDeleted: finish })}
    />
  );

  return (
    <Screen
      title={isSaved ? t.calculator.editTitle : t.calculator.newTitle}
      actions={actions}
      footer={<CalculatorBar form={form} onSave={save} />}
    >
      {exitGuard}
      <TextField
        control={control}
        name="name"
        label={t.common.name}
        placeholder={t.calculator.namePlaceholder}
      />
      <CostsCard form={form} autoFocus={!source} />
      <GoalCard form={form} />
      {painted && (
        <>
          <FeesCard form={form} />
          <TaxesCard form={form} />
          <OtherCostsCard form={form} />
          <ResultsCard form={form} />
        </>
      )}
    </Screen>
  );
}
