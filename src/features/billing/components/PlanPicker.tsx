import { Column, Icon, Text, Touchable } from "@/components/ui";
import type { ProductId } from "@/domain/entitlement/entitlement";
import type { Plan } from "@/services/billing/billingService";
import { createStylesHook, radii, spacing } from "@/theme";

import { describePlan, PLAN_NAMES } from "../planText";

type PlanPickerProps = { plans: Plan[]; selectedId: ProductId; onSelect: (id: ProductId) => void };

export function PlanPicker({ plans, selectedId, onSelect }: PlanPickerProps) {
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label="Plans" gap="md">
      {plans.map((plan) => {
        const isSelected = plan.id === selectedId;
        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(plan.id)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon
              name={isSelected ? "radio-button-on" : "radio-button-off"}
              color={isSelected ? "primary" : "muted"}
            />
            <Column flex={1}>
              <Text variant="rowTitle">{PLAN_NAMES[plan.id]}</Text>
              <Text variant="caption" color="muted">
                {describePlan(plan, plans)}
              </Text>
            </Column>
            <Column align="flex-end">
              <Text variant="titleSmall">{plan.displayPrice}</Text>
              <Text variant="caption" color="muted">
                a {plan.period}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
