import { use, useEffect, useRef, useState } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { StyleSheet, TextInput, View, type TextInputProps, type ViewInstance } from "react-native";
import { Text } from "@/components/display/text";
import { RADIUS } from "@/constants/layout";
import { FONTS } from "@/constants/typography";
import { useAnnouncement } from "@/hooks/display/use-announcement";
import { useColors } from "@/hooks/display/use-colors";
import { RevealFieldContext } from "./form-scroll";

interface Props<Values extends FieldValues> extends TextInputProps {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Schemas give their errors as codes; this puts one into words. */
  errorText: (code: string) => string;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  errorText,
  ...input
}: Props<Values>) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const { field, fieldState, formState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const error = fieldState.error?.message && errorText(fieldState.error.message);
  useAnnouncement(focused ? error : null);
  const restingBorder = focused ? colors.primary : colors.quiet;

  const box = useRef<ViewInstance>(null);
  const reveal = use(RevealFieldContext);
  const { submitCount } = formState;
  // A refused form focuses its first wrong field, and focus alone would show the input without its label.
  useEffect(() => {
    if (focused && submitCount > 0 && box.current) reveal(box.current);
  }, [focused, submitCount, reveal]);

  return (
    <View ref={box} style={styles.field}>
      <Text aria-hidden variant="strong">
        {label}
      </Text>
      <TextInput
        ref={ref}
        aria-label={label}
        accessibilityHint={error ?? hint}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur();
        }}
        scrollEnabled={!input.multiline}
        placeholderTextColor={colors.quiet}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          { color: colors.text, backgroundColor: colors.panel, borderColor: error ? colors.accent : restingBorder },
        ]}
        {...input}
      />
      {error ? (
        <Text role="alert" variant="label" color="accent">
          {error}
        </Text>
      ) : null}
      {hint ? (
        <Text variant="caption" color="quiet">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 52,
    padding: 12,
    borderWidth: 1.5,
    borderRadius: RADIUS,
    fontFamily: FONTS.regular,
    fontSize: 18,
  },
  multiline: { minHeight: 96, verticalAlign: "top" },
});
