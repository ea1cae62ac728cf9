import {
  type ReactNode,
  type Ref,
  use,
  useEffect,
  useId,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { Platform, type TextInput as NativeInput, type TextInputProps, View } from "react-native";
import { TextInput } from "react-native-paper";

import { useTexts } from "../../i18n";
import { layout, radius, size, space, themedStyles } from "../../theme";
import { maxScaleOf, scaledWidth, textStyle } from "../../theme/tokens/typography";
import { FieldTrackerContext } from "../screen/FieldTracker";
import { Caption, Text } from "../Text";
import { FieldError } from "./FieldError";

type InputProps = Pick<
  TextInputProps,
  | "autoCapitalize"
  | "autoCorrect"
  | "autoFocus"
  | "inputMode"
  | "multiline"
  | "placeholder"
  | "readOnly"
  | "enterKeyHint"
>;

export interface FieldProps extends InputProps {
  label: string;
  /** Where the label goes. It is the accessible name in every case. */
  labelAt?: "top" | "side" | "hidden";
  value: string;
  onChangeText?: (text: string) => void;
  onBlur?: () => void;
  /** Beside its label, leaves more room for the label. */
  narrow?: boolean;
  hint?: string;
  /** Shown under the field, and scrolled into view with it. */
  below?: ReactNode;
  error?: string;
  /** Shown inside the box, outside the editable text. */
  before?: ReactNode;
  after?: ReactNode;
  testID: string;
  ref?: Ref<{ focus: () => void }>;
}

export function Field(props: FieldProps): ReactNode {
  const {
    label,
    labelAt = "top",
    narrow,
    hint,
    below,
    error,
    before,
    after,
    onBlur,
    ref,
    ...inputProps
  } = props;
  const { value, multiline, readOnly } = props;
  const t = useTexts();
  const styles = useStyles();
  const id = useId();
  const tracker = use(FieldTrackerContext);
  const frame = useRef<View>(null);
  const input = useRef<NativeInput>(null);
  const [focused, setFocused] = useState(false);

  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);
  useEffect(() => {
    if (!frame.current || readOnly) return;
    return tracker.add(id, { frame: frame.current, focus: () => input.current?.focus() });
  }, [tracker, id, readOnly]);

  function handleFocus(): void {
    setFocused(true);
    tracker.follow(id);
    // selectTextOnFocus can miss a tap on iOS, and in a browser comes late enough to eat a key.
    if (Platform.OS === "ios") input.current?.setSelection(0, value.length);
    if (Platform.OS === "web") (document.activeElement as HTMLInputElement).select();
  }

  function handleBlur(): void {
    setFocused(false);
    tracker.blurred(id);
    onBlur?.();
  }

  const beside = labelAt === "side";
  // Kept apart from the hint, which can change at every key.
  const sideLabel = <Text variant="heading">{label}</Text>;
  return (
    <View ref={frame} collapsable={false} style={styles.field}>
      <View style={beside ? styles.beside : styles.above}>
        {labelAt === "top" && (
          <Text tone="secondaryText" style={styles.inset}>
            {label}
          </Text>
        )}
        {beside && (
          <View style={styles.sideLabel}>
            {sideLabel}
            {hint !== undefined && <Caption>{hint}</Caption>}
          </View>
        )}
        <View
          style={[
            styles.box,
            beside && (narrow ? styles.narrowSideBox : styles.sideBox),
            focused && styles.focused,
            error !== undefined && styles.invalid,
          ]}
        >
          {before}
          <TextInput
            ref={input}
            aria-label={label}
            aria-invalid={error !== undefined}
            autoComplete="off"
            // Left on, Android would select the text again at the next layout, while it is being typed.
            selectTextOnFocus={Platform.OS === "android" && !focused && value !== ""}
            enterKeyHint={multiline ? undefined : "next"}
            blurOnSubmit={false}
            onSubmitEditing={() => multiline || tracker.focusNext(id) || input.current?.blur()}
            inputAccessoryViewButtonLabel={t.common.next}
            onChange={() => tracker.follow(id)}
            onFocus={handleFocus}
            onBlur={handleBlur}
            maxFontSizeMultiplier={maxScaleOf("field")}
            style={multiline ? styles.tallInput : styles.input}
            contentStyle={multiline ? styles.tallText : styles.text}
            underlineStyle={styles.underline}
            {...inputProps}
          />
          {after}
        </View>
      </View>
      <FieldError message={error} />
      {hint !== undefined && !beside && <Caption style={styles.inset}>{hint}</Caption>}
      {below}
    </View>
  );
}

const useStyles = themedStyles((colors) => {
  const input = {
    flex: 1,
    height: size.field - 2,
    paddingHorizontal: 0,
    fontSize: textStyle("field").fontSize,
    backgroundColor: "transparent",
  };
  return {
    field: { gap: space.xs },
    above: { gap: 6 },
    beside: { ...layout.spread, rowGap: space.xs },
    sideLabel: { flexGrow: 100, flexShrink: 1, flexBasis: scaledWidth(90) },
    inset: { paddingHorizontal: space.xs },
    box: {
      flexDirection: "row",
      alignItems: "center",
      gap: 6,
      paddingHorizontal: space.md,
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.field,
    },
    sideBox: { flexGrow: 1, width: scaledWidth(148) },
    narrowSideBox: { flexGrow: 1, width: scaledWidth(120) },
    focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
    invalid: { borderColor: colors.tint.risk.ink, boxShadow: `0 0 0 1px ${colors.tint.risk.ink}` },
    input,
    tallInput: { ...input, height: 160 },
    text: { width: "100%", minWidth: 0 },
    tallText: { paddingTop: space.md, paddingBottom: space.md },
    underline: { display: "none" },
  };
});
