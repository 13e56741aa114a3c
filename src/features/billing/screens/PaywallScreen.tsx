import { useState } from "react";
import { StyleSheet } from "react-native";

import {
  AdaptiveColumns,
  Button,
  Card,
  Column,
  Header,
  LoadingState,
  Notice,
  Screen,
} from "@/components/ui";
import type { ProductId } from "@/domain/entitlement/entitlement";
import { FREE_COMPOSITION_LIMIT } from "@/domain/entitlement/freeTier";
import type { PaywallReason, ScreenProps } from "@/routes";
import { selectUser } from "@/store/accountSlice";
import { selectSubscriptionStatus } from "@/store/entitlementSlice";
import { useAppSelector } from "@/store/hooks";
import { useWindowLayout } from "@/theme";

import { CheckoutFooter } from "../components/CheckoutFooter";
import { CheckoutNotice } from "../components/CheckoutNotice";
import { CourseLibrary } from "../components/CourseLibrary";
import { PlanPicker } from "../components/PlanPicker";
import { ProBenefits } from "../components/ProBenefits";
import { ProHero } from "../components/ProHero";
import { PurchaseScopeNotice } from "../components/PurchaseScopeNotice";
import { useCheckout } from "../hooks/useCheckout";
import { usePlans } from "../hooks/usePlans";

const HEADLINES: Record<PaywallReason, string> = {
  lesson: "From first beat\nto fast fills",
  expert: "Find out how tight\nyou really are",
  compositions: "Keep every groove\nyou write",
};

export function PaywallScreen({ navigation, route }: ScreenProps<"Paywall">) {
  const status = useAppSelector(selectSubscriptionStatus);
  if (status === "active") return <PurchaseSuccess onClose={navigation.goBack} />;
  return (
    <ProOffer
      reason={route.params?.reason ?? "lesson"}
      isUnconfirmed={status === "unconfirmed"}
      onClose={navigation.goBack}
    />
  );
}

type ProOfferProps = { reason: PaywallReason; isUnconfirmed: boolean; onClose: () => void };

function ProOffer({ reason, isUnconfirmed, onClose }: ProOfferProps) {
  const { isLandscape, isLandscapePhone } = useWindowLayout();
  const { plans, reloadPlans } = usePlans();
  const { status, startPurchase, startRestore } = useCheckout();
  const [selectedId, setSelectedId] = useState<ProductId>();
  const plan = plans?.find(({ id }) => id === selectedId) ?? plans?.[0];

  const hero = <ProHero title={HEADLINES[reason]} />;
  const planChoice = (
    <>
      {plans === null && (
        <Card>
          <LoadingState label="Loading plans…" />
        </Card>
      )}
      {plans?.length === 0 && (
        <Notice
          tone="danger"
          title="We couldn’t load the plans"
          message="The store didn’t answer. Check your connection."
          action={{ label: "Try again", onPress: reloadPlans }}
        />
      )}
      {plans && plan && <PlanPicker plans={plans} selectedId={plan.id} onSelect={setSelectedId} />}
    </>
  );

  return (
    <Screen
      width={isLandscape ? "page" : "reading"}
      header={
        <Header
          backAction="close"
          onBack={onClose}
          trailing={
            <Button
              variant="text"
              label="Restore"
              isLoading={status === "restoring"}
              onPress={startRestore}
            />
          }
        />
      }
      footer={
        plan && <CheckoutFooter plan={plan} status={status} onBuy={() => startPurchase(plan.id)} />
      }
      banner={<CheckoutNotice status={status} />}
    >
      {isUnconfirmed && (
        <Notice
          tone="warning"
          title="Already have Pro?"
          message="We haven’t been able to confirm your subscription for 7 days. Go online and tap Restore."
        />
      )}
      {reason === "compositions" && (
        <Notice
          message={`The free plan saves ${FREE_COMPOSITION_LIMIT} grooves. Get Pro or delete one to save another.`}
        />
      )}
      {isLandscapePhone ? (
        <>
          <AdaptiveColumns
            first={hero}
            second={
              <>
                {planChoice}
                <ProBenefits />
              </>
            }
          />
          <CourseLibrary />
        </>
      ) : (
        <Column justify={isLandscape ? "center" : "flex-start"} style={styles.offer}>
          <AdaptiveColumns
            isStacked={!isLandscape}
            first={
              <>
                {hero}
                <ProBenefits />
              </>
            }
            second={
              <>
                {planChoice}
                <CourseLibrary />
              </>
            }
          />
        </Column>
      )}
    </Screen>
  );
}

function PurchaseSuccess({ onClose }: { onClose: () => void }) {
  const isGuest = useAppSelector(selectUser) === null;
  return (
    <Screen
      width="reading"
      header={<Header backAction="close" onBack={onClose} />}
      footer={<Button label="Continue" onPress={onClose} />}
    >
      <ProHero title={"You’re in.\nPro is unlocked."} />
      <Card title="Now yours">
        <ProBenefits />
      </Card>
      <PurchaseScopeNotice />
      {isGuest && (
        <Notice message="Sign in from Settings whenever you like, and Pro follows you to your other devices." />
      )}
      <CourseLibrary />
    </Screen>
  );
}

const styles = StyleSheet.create({ offer: { flexGrow: 1 } });
