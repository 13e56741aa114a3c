import { useState } from "react";
import { TextInput, type TextInputProps } from "react-native";

import {
  createStylesHook,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
} from "@/theme";

import { Column } from "./Layout";
import { Text } from "./Text";
import { useVoiceOverAnnouncement } from "./useVoiceOverAnnouncement";

type TextFieldProps = Omit<TextInputProps, "style" | "onFocus" | "onBlur"> & {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
};

export function TextField({ label, hint, error, ...props }: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;
  useVoiceOverAnnouncement(error);
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, hasError && styles.invalid]}
        {...props}
      />
      {hasError && (
        <Text variant="bodySmall" color="missed" role="alert" accessibilityLiveRegion="polite">
          {error}
        </Text>
      )}
      {!hasError && hint !== undefined && (
        <Text variant="bodySmall" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    // A line height would push single-line text off center on iOS.
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    minHeight: sizes.largeControl,
    paddingHorizontal: spacing.lg,
    color: colors.body,
    backgroundColor: colors.control,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.missed, outlineColor: colors.missed },
}));
