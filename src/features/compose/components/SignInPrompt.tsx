import { Button, EmptyState } from "@/components/ui";
import { type SignInReason, useStackNavigation } from "@/routes";

import { GridIllustration } from "./GridIllustration";

export function SignInPrompt({ reason }: { reason: SignInReason }) {
  const navigation = useStackNavigation();
  return (
    <EmptyState
      illustration={<GridIllustration />}
      title="Write your own grooves"
      message="Build a pattern, hear it, then practise it for a score. Sign in so that every groove is saved to your account."
    >
      <Button
        label="Sign in to compose"
        onPress={() => navigation.navigate("SignIn", { reason })}
      />
    </EmptyState>
  );
}
