import { Button, Card, Column, ProgressBar, Row, Text } from "@/components/ui";
import type { Subscription } from "@/domain/entitlement/entitlement";
import { FREE_COMPOSITION_LIMIT } from "@/domain/entitlement/freeTier";
import { useStackNavigation } from "@/routes";
import { selectSubscriptionStatus } from "@/store/entitlementSlice";
import { useAppSelector } from "@/store/hooks";

function describeAllowance(status: Subscription["status"], isFull: boolean): string {
  if (!isFull) return "Pro saves as many as you like.";
  if (status === "lapsed") {
    return "Pro has ended. You can still open, edit and practise every groove. Renew to save new ones.";
  }
  if (status === "unconfirmed") return "Go online to confirm Pro before you save a new one.";
  return "To save another, make room or get Pro.";
}

/** Shows how much of the free limit is used. Renders nothing with Pro. */
export function AllowanceCard({ savedCount }: { savedCount: number }) {
  const navigation = useStackNavigation();
  const status = useAppSelector(selectSubscriptionStatus);
  if (status === "active") return null;

  const isFull = savedCount >= FREE_COMPOSITION_LIMIT;
  const title =
    savedCount > FREE_COMPOSITION_LIMIT
      ? `${savedCount} grooves, ${FREE_COMPOSITION_LIMIT} included free`
      : `${savedCount} of ${FREE_COMPOSITION_LIMIT} free grooves used`;
  return (
    <Card>
      <Row gap="md">
        <Column flex={1} gap="sm">
          <Text variant="rowTitle">{title}</Text>
          <ProgressBar
            label="Free grooves used"
            value={Math.min(savedCount, FREE_COMPOSITION_LIMIT)}
            max={FREE_COMPOSITION_LIMIT}
            color={isFull ? "brass" : "primary"}
          />
        </Column>
        <Button
          label={status === "lapsed" ? "Renew" : "Get Pro"}
          variant={isFull ? "brass" : "secondary"}
          size="medium"
          onPress={() => navigation.navigate("Paywall", { reason: "compositions" })}
        />
      </Row>
      <Text variant="bodySmall" color="muted">
        {describeAllowance(status, isFull)}
      </Text>
    </Card>
  );
}
