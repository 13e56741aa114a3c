import type { ProductId, Store } from "@/domain/entitlement/entitlement";
import type { Plan } from "@/services/billing/billingService";

export const PLAN_NAMES: Record<ProductId, string> = {
  stickwise_pro_yearly: "Yearly",
  stickwise_pro_monthly: "Monthly",
};

export const STORE_NAMES: Record<Store, string> = { apple: "the App Store", google: "Google Play" };

/** Returns the line under a plan's name: for a year, its price by the month and its saving. */
export function describePlan(plan: Plan, plans: readonly Plan[]): string {
  if (plan.period === "month") return "Cancel any time";
  const pricePerMonth = plan.price / 12;
  const currencyFormat = new Intl.NumberFormat(undefined, {
    style: "currency",
    currency: plan.currencyCode,
  });
  const description = `${currencyFormat.format(pricePerMonth)} a month`;
  const monthlyPlan = plans.find(({ period }) => period === "month");
  const savingPct = monthlyPlan ? Math.round((1 - pricePerMonth / monthlyPlan.price) * 100) : 0;
  return savingPct > 0 ? `${description} · save\u00A0${savingPct}%` : description;
}
