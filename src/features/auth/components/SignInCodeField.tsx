import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { Row, Text } from "@/components/ui";
import { CODE_LENGTH, extractCode } from "@/domain/account/signInInput";
import { applyOpacity, createStylesHook, radii, useTheme } from "@/theme";

type SignInCodeFieldProps = { code: string; isInvalid: boolean; onChange: (code: string) => void };

/** One cell per digit, under a single invisible input that takes typing, paste and autofill. */
export function SignInCodeField({ code, isInvalid, onChange }: SignInCodeFieldProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <Row gap="sm" aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isInvalid && styles.invalid,
              isFocused && index === code.length && styles.active,
            ]}
          >
            <Text variant="titleLarge">{code[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Sign-in code"
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={scheme}
        value={code}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: {
    flex: 1,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.control,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  active: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.missed },
  // iOS sends no touches to a view with an opacity of 0.01 or less, and pasting needs a long press.
  input: { opacity: 0.015, color: applyOpacity(colors.body, 0) },
}));
