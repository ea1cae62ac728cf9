import type { ReactNode } from "react";

import { useTexts } from "../../i18n";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { Field } from "./Field";

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const t = useTexts();
  const clear = (
    <IconButton
      icon="close-circle"
      look="bare"
      tone="secondaryText"
      label={t.common.clearSearch}
      onPress={() => onChangeText("")}
    />
  );
  return (
    <Field
      label={label}
      labelAt="hidden"
      placeholder={t.common.search}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={<Icon name="search" />}
      after={value !== "" && clear}
      testID="field-search"
    />
  );
}
