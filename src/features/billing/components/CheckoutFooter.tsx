import { StyleSheet } from "react-native";

import { Button, Column, Row, Text, Touchable } from "@/components/ui";
import { useStackNavigation } from "@/routes";
import type { Plan } from "@/services/billing/billingService";
import { sizes, spacing, useWindowLayout } from "@/theme";

import type { CheckoutStatus } from "../hooks/useCheckout";
import { PLAN_NAMES } from "../planText";

type CheckoutFooterProps = { plan: Plan; status: CheckoutStatus; onBuy: () => void };

export function CheckoutFooter({ plan, status, onBuy }: CheckoutFooterProps) {
  const navigation = useStackNavigation();
  const { isLandscape } = useWindowLayout();
  const action =
    status === "purchaseFailed" ? "Try again" : `Buy ${PLAN_NAMES[plan.id].toLowerCase()}`;
  return (
    <Column style={isLandscape ? styles.oneRow : styles.twoRows}>
      <Button
        label={`${action} · ${plan.displayPrice}`}
        isLoading={status === "buying"}
        onPress={onBuy}
        style={isLandscape && styles.flexible}
      />
      <Row gap="sm" style={isLandscape && styles.flexible}>
        <Text variant="caption" color="muted" style={styles.flexible}>
          Renews each {plan.period} until you cancel.
        </Text>
        {(["Terms", "Privacy"] as const).map((route) => (
          <Touchable
            key={route}
            role="link"
            onPress={() => navigation.navigate(route)}
            style={styles.link}
          >
            <Text variant="caption" weight="semibold" color="primary" align="right">
              {route}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  oneRow: { flexDirection: "row-reverse", gap: spacing.lg },
  twoRows: { gap: spacing.xxs, marginBottom: -spacing.sm },
  flexible: { flex: 1 },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
});
