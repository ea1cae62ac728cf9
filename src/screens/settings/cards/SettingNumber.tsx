import { type ReactNode, useState } from "react";

import { NumberInput, type NumberInputProps } from "../../../components/form/NumberInput";
import { fieldText } from "../../../i18n/format";
import { parseNumber } from "../../../i18n/parseNumber";
import type { Settings } from "../../../model/types";
import { changeSettings } from "../../../store/edits/settings";
import { useActions, useSetting } from "../../../store/hooks";

type Appearance = Pick<NumberInputProps, "rule" | "label" | "labelAt" | "hint" | "error">;

interface InstantNumberProps extends Appearance {
  value: number;
  /** Returns false if the change was refused. */
  onChange: (value: number) => boolean;
  testID: string;
}

interface Draft {
  text: string;
  /** The stored value that goes with this text. */
  stored: number;
  /** The stored value before typing began. */
  original: number;
}

/** Stores each valid keystroke. On invalid text it goes back, so that "150" does not leave 15 stored. */
export function InstantNumber({ value, onChange, ...field }: InstantNumberProps): ReactNode {
  const [lastDraft, setDraft] = useState<Draft | null>(null);
  // A value set from anywhere else replaces what was typed here.
  const draft = lastDraft?.stored === value ? lastDraft : null;
  const text = draft?.text ?? fieldText(value, field.rule);

  function handleText(typed: string): void {
    const original = draft?.original ?? value;
    const next = parseNumber(typed, field.rule).value ?? original;
    setDraft({ text: typed, stored: onChange(next) ? next : value, original });
  }

  function handleBlur(): void {
    if (parseNumber(text, field.rule).value === value) setDraft(null);
  }

  return <NumberInput {...field} value={text} onChangeText={handleText} onBlur={handleBlur} />;
}

type NumberSetting = {
  [Name in keyof Settings]: Settings[Name] extends number ? Name : never;
}[keyof Settings];

export function SettingNumber({ name, ...field }: Appearance & { name: NumberSetting }): ReactNode {
  const { commit } = useActions();
  return (
    <InstantNumber
      {...field}
      value={useSetting(name)}
      onChange={(value) => commit(changeSettings({ [name]: value }))}
      testID={`field-${name}`}
    />
  );
}
