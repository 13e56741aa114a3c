import { Notice } from "@/components/ui";
import { selectPurchaseRefusalCode } from "@/store/entitlementSlice";
import { useAppSelector } from "@/store/hooks";

/** Says that Pro holds on this device only, when the server refused to attach the purchase. */
export function PurchaseScopeNotice() {
  const refusalCode = useAppSelector(selectPurchaseRefusalCode);
  if (refusalCode === null) return null;
  return (
    <Notice
      tone="warning"
      title="Pro is on for this device only"
      message={
        refusalCode === "purchase_bound_to_other_account"
          ? "This subscription belongs to another Stickwise account. Sign in to that account to use it on your other devices."
          : "We couldn’t add this subscription to your account. We’ll try again the next time you open Stickwise."
      }
    />
  );
}
