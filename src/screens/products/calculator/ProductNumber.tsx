import type { ReactNode } from "react";

import { type NumberName, type ProductForm, RULES } from "./productForm";
import { NumberField } from "../../../components/form/fields";
import { useTexts } from "../../../i18n";

export interface FormPartProps {
  form: ProductForm;
}

interface ProductNumberProps extends FormPartProps {
  name: NumberName;
  hint?: string;
  below?: ReactNode;
  autoFocus?: boolean;
}

export function ProductNumber({ form, name, ...field }: ProductNumberProps): ReactNode {
  const label = useTexts().productFields[name];
  return (
    <NumberField control={form.control} name={name} rule={RULES[name]} label={label} {...field} />
  );
}
