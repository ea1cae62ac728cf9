import type { ReactNode } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";

import { useTexts } from "../../i18n";
import { Choices, type ChoicesProps } from "../Choices";
import { Field, type FieldProps } from "./Field";
import { NumberInput, type NumberInputProps } from "./NumberInput";
import type { FormProblem } from "./schema";

/** Each bound field subscribes to its own value, so a keystroke renders no other field. */
interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type Bound<Props> = Omit<
  Props,
  "value" | "onChangeText" | "onBlur" | "error" | "testID" | "ref"
> & {
  onEdited?: (text: string) => void;
};

const testIdOf = (name: string): string => `field-${name.split(".").at(-1)}`;

function useBoundText<Values extends FieldValues, Output>(
  { control, name }: Binding<Values, Output>,
  onEdited: ((text: string) => void) | undefined,
): Pick<FieldProps, "value" | "onChangeText" | "onBlur" | "error" | "testID" | "ref"> & {
  invalid: boolean;
} {
  const t = useTexts();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return {
    ref,
    value,
    onChangeText(text) {
      onChange(text);
      onEdited?.(text);
    },
    error: t.formProblems[fieldState.error?.message as FormProblem],
    invalid: fieldState.invalid,
    testID: testIdOf(name),
  };
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  onEdited,
  ...props
}: Binding<Values, Output> & Bound<FieldProps>): ReactNode {
  const { invalid, ...bound } = useBoundText({ control, name }, onEdited);
  return <Field {...props} {...bound} />;
}

export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  onEdited,
  ...props
}: Binding<Values, Output> & Bound<NumberInputProps>): ReactNode {
  const { invalid, ...bound } = useBoundText({ control, name }, onEdited);
  return <NumberInput {...props} {...bound} demanded={invalid} />;
}

type ChoiceFieldProps<Value extends string> = Omit<ChoicesProps<Value>, "value" | "onChange"> & {
  /** Runs while the form still holds the previous choice. */
  beforeChange?: (option: Value) => void;
};

export function ChoiceField<Values extends FieldValues, Output, Value extends string>({
  control,
  name,
  beforeChange,
  ...props
}: Binding<Values, Output> & ChoiceFieldProps<Value>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;

  function choose(option: Value): void {
    beforeChange?.(option);
    onChange(option);
  }

  return <Choices {...props} value={value} onChange={choose} />;
}
