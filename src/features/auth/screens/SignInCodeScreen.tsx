import { useState } from "react";

import { getErrorBody, hasFailureKind } from "@/api/apiError";
import {
  Button,
  Column,
  Header,
  Notice,
  Screen,
  Sheet,
  Text,
  useAsyncAction,
} from "@/components/ui";
import { CODE_LENGTH } from "@/domain/account/signInInput";
import type { ScreenProps } from "@/routes";
import { selectUser } from "@/store/accountSlice";
import { requestSignInCode, signIn } from "@/store/authentication";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

import { CodeField } from "../components/CodeField";
import { ResendControl } from "../components/ResendControl";
import { SignInIntroduction } from "../components/SignInIntroduction";
import { describeFailure } from "../failureText";
import { useCountdown } from "../hooks/useCountdown";
import { useLeaveSignIn } from "../hooks/useLeaveSignIn";

export function SignInCodeScreen({ navigation, route }: ScreenProps<"SignInCode">) {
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
      if (previousUser?.email === user.email && previousUser.id !== user.id)
        setIsAccountRecreated(true);
      else leaveSignIn();
    } catch (error) {
      const errorCode = getErrorBody(error)?.code;
      if (errorCode === "code_expired" || errorCode === "code_attempts_exceeded")
        restartCountdown(0);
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
    <Screen width="form" header={<Header onBack={navigation.goBack} />}>
      <Column gap="lg">
        <SignInIntroduction icon="mail-unread-outline" title="Check your email">
          Enter the six-digit code we sent to {email}
        </SignInIntroduction>
        <CodeField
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
      </Column>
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
    </Screen>
  );
}
