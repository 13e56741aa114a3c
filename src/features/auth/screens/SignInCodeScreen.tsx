import { useState } from "react";

import { getErrorBody, hasFailureKind } from "@/api/apiError";
import { Button, Notice, Sheet, Text, useAsyncAction } from "@/components/ui";
import { CODE_LENGTH } from "@/domain/account/signInInput";
import type { ScreenProps } from "@/routes";
import { selectUser } from "@/store/accountSlice";
import { requestSignInCode, signIn } from "@/store/authentication";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

import { ResendControl } from "../components/ResendControl";
import { SignInCodeField } from "../components/SignInCodeField";
import { SignInLayout } from "../components/SignInLayout";
import { describeFailure } from "../failureText";
import { useCountdown } from "../hooks/useCountdown";
import { useLeaveSignIn } from "../hooks/useLeaveSignIn";

export function SignInCodeScreen({ route }: ScreenProps<"SignInCode">) {
  const { email, reason, resendAfterSec } = route.params;
  const dispatch = useAppDispatch();
  const previousUser = useAppSelector(selectUser);
  const leaveSignIn = useLeaveSignIn(reason);
  const { remainingSec, restartCountdown } = useCountdown(resendAfterSec);
  const [code, setCode] = useState("");
  const [isCodeResent, setIsCodeResent] = useState(false);
  const [isAccountRecreated, setIsAccountRecreated] = useState(false);

  const verification = useAsyncAction(async (enteredCode: string) => {
    setIsCodeResent(false);
    try {
      const user = await dispatch(signIn(email, enteredCode));
      const isRecreated = previousUser?.email === user.email && previousUser.id !== user.id;
      if (isRecreated) setIsAccountRecreated(true);
      else leaveSignIn();
    } catch (error) {
      const errorCode = getErrorBody(error)?.code;
      const needsNewCode = errorCode === "code_expired" || errorCode === "code_attempts_exceeded";
      if (needsNewCode) restartCountdown(0);
      if (hasFailureKind(error, "refused")) setCode("");
      throw error;
    }
  });

  const resend = useAsyncAction(async () => {
    verification.clearError();
    setIsCodeResent(false);
    const receipt = await dispatch(requestSignInCode(email));
    restartCountdown(receipt.resendAfterSec);
    setCode("");
    setIsCodeResent(true);
  });

  function changeCode(value: string) {
    setCode(value);
    verification.clearError();
    resend.clearError();
    if (value.length === CODE_LENGTH) void verification.run(value);
  }

  const failure = verification.error ?? resend.error;
  return (
    <SignInLayout
      stepNumber={2}
      title="Check your email"
      message={
        <>
          Enter the six-digit code sent to{"\n"}
          <Text weight="semibold" color="onHero">
            {email}
          </Text>
        </>
      }
    >
      <SignInCodeField
        code={code}
        isInvalid={hasFailureKind(failure, "refused")}
        onChange={changeCode}
      />
      {failure !== undefined && <Notice tone="danger" message={describeFailure(failure)} />}
      {isCodeResent && <Notice tone="success" message="A new code is on its way." />}
      <Button
        label="Sign in"
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verification.run(code)}
      />
      <ResendControl
        remainingSec={remainingSec}
        isLoading={resend.isPending}
        onResend={resend.run}
      />
      <Sheet
        isVisible={isAccountRecreated}
        title="This is a new account"
        onClose={leaveSignIn}
        footer={<Button label="Continue" onPress={leaveSignIn} />}
      >
        <Text variant="bodyLarge" color="muted">
          Your earlier account with this address was deleted, along with its progress and grooves,
          so you’re starting fresh. If you have Pro, restore it in Settings.
        </Text>
      </Sheet>
    </SignInLayout>
  );
}
