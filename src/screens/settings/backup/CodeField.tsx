import { type ReactNode, useEffect } from "react";
import { Platform } from "react-native";

import { Field } from "../../../components/form/Field";
import { useTexts } from "../../../i18n";

const LONGEST_SHOWN_WHOLE = 200;
const END_LENGTH = 40;
const MIDDLE_MARK = "⋯";

interface CodeFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
}

/** Laying out a long code takes seconds, so the field shows its two ends and a mark for the middle. */
export function CodeField({ text, onChangeText, error }: CodeFieldProps): ReactNode {
  const t = useTexts();
  const middle = text.length > LONGEST_SHOWN_WHOLE ? text.slice(END_LENGTH, -END_LENGTH) : "";

  // A browser would lay the whole paste out before reporting it.
  useEffect(() => {
    if (Platform.OS !== "web" || text !== "") return;
    function takePaste(event: ClipboardEvent): void {
      event.preventDefault();
      onChangeText(event.clipboardData?.getData("text") ?? "");
    }
    window.addEventListener("paste", takePaste);
    return () => window.removeEventListener("paste", takePaste);
  }, [text, onChangeText]);

  return (
    <Field
      multiline
      label={t.backup.title}
      placeholder={t.restore.placeholder}
      value={middle ? text.slice(0, END_LENGTH) + MIDDLE_MARK + text.slice(-END_LENGTH) : text}
      onChangeText={(shown) => onChangeText(shown.replace(MIDDLE_MARK, () => middle))}
      error={error}
      autoCapitalize="none"
      autoCorrect={false}
      testID="field-backupCode"
    />
  );
}
