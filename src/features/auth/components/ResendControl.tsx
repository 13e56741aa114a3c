import { StyleSheet } from "react-native";

import { Button, Column, Text } from "@/components/ui";
import { sizes } from "@/theme";

type ResendControlProps = { remainingSec: number; isLoading: boolean; onResend: () => void };

export function ResendControl({ remainingSec, isLoading, onResend }: ResendControlProps) {
  return (
    <Column>
      <Text variant="bodySmall" color="muted" align="center">
        Nothing yet? Look in your junk mail.
      </Text>
      <Column justify="center" style={styles.action}>
        {remainingSec > 0 ? (
          <Text weight="semibold" color="muted" align="center">
            Send a new code in {remainingSec} s
          </Text>
        ) : (
          <Button variant="text" label="Send a new code" isLoading={isLoading} onPress={onResend} />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ action: { minHeight: sizes.touchTarget } });
