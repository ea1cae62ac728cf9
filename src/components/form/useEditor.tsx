import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import {
  type Control,
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
  useFormState,
} from "react-hook-form";
import { Platform } from "react-native";
import type * as z from "zod/mini";

import { useTexts } from "../../i18n";
import { useConfirm } from "../dialog/ConfirmDialog";

interface ExitGuardProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  finished: boolean;
}

function ExitGuard<Values extends FieldValues, Output>({
  control,
  finished,
}: ExitGuardProps<Values, Output>): ReactNode {
  const t = useTexts();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });

  const hasEdits = isDirty && !finished;

  usePreventRemove(hasEdits, ({ data }) =>
    confirm({
      ...t.discardEdits,
      icon: "alert-circle-outline",
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
  useEffect(() => {
    if (!hasEdits || Platform.OS !== "web") return;
    const askFirst = (event: Event): void => event.preventDefault();
    window.addEventListener("beforeunload", askFirst);
    return () => window.removeEventListener("beforeunload", askFirst);
  }, [hasEdits]);
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);
  return null;
}

interface EditorOptions<Values extends FieldValues, Output> {
  /** Called at the first Save, so that a form opens without waiting for zod to load. */
  schema: () => z.ZodMiniType<Output, Values>;
  defaultValues: DefaultValues<Values>;
  /** Returns false if the save was refused, and the form then stays as it is. */
  onSave: (output: Output) => boolean;
}

export interface Editor<Values extends FieldValues, Output> extends Pick<
  UseFormReturn<Values, unknown, Output>,
  "control" | "getValues" | "setValue"
> {
  /** Acts on the parsed form, or shows its errors and focuses the first. */
  whenValid: (act: (output: Output) => unknown) => void;
  save: () => void;
  /** Leaves without asking, such as after the record is deleted. */
  finish: () => void;
  /** Render this: it asks before any way out drops edits. */
  exitGuard: ReactNode;
}

/** A form on its own screen. It closes once when saved, however often Save is pressed. */
export function useEditor<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSave,
}: EditorOptions<Values, Output>): Editor<Values, Output> {
  const { control, getValues, setValue, handleSubmit, subscribe, trigger } = useForm<
    Values,
    unknown,
    Output
  >({
    resolver: (...form) => zodResolver(schema())(...form),
    defaultValues,
  });
  const [finished, setFinished] = useState(false);
  const [refused, setRefused] = useState(false);
  const finish = (): void => setFinished(true);
  const whenValid = (act: (output: Output) => unknown): void =>
    void handleSubmit(act, () => setRefused(true))();

  // One field's error can be mended in another, so after a refusal every edit checks them all.
  useEffect(() => {
    if (refused) return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [refused, subscribe, trigger]);
  return {
    control,
    getValues,
    setValue,
    whenValid,
    save: () => whenValid((output) => onSave(output) && finish()),
    finish,
    exitGuard: <ExitGuard control={control} finished={finished} />,
  };
}

/** For `setValue`, so that a value set by a tap counts as a typed one does. */
export const AS_EDIT = { shouldDirty: true } as const;
