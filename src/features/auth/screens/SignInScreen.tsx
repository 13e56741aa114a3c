import { useState } from "react";

import { hasFailureKind } from "@/api/apiError";
import { Button, Column, Notice, Row, Text, TextField, useAsyncAction } from "@/components/ui";
import { getEmailError, normalizeEmail } from "@/domain/account/signInInput";
import type { ScreenProps, SignInReason } from "@/routes";
import { selectUser } from "@/store/accountSlice";
import { requestSignInCode } from "@/store/authentication";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

import { SignInLayout } from "../components/SignInLayout";
import { describeFailure } from "../failureText";

type Introduction = { title: string; message: string };

const INTRODUCTIONS: Record<SignInReason | "default", Introduction> = {
  default: {
    title: "Sign in",
    message: "Keep your progress on every device. New here? This creates your free account.",
  },
  compose: {
    title: "Sign in to compose",
    message: "Your grooves are saved to your account. New here? This creates a free one.",
  },
  grooves: {
    title: "Sign in for My Grooves",
    message: "Your grooves live in your account. New here? This creates a free one.",
  },
  expired: {
    title: "Sign in again",
    message:
      "Your sign-in expired, or the account was deleted elsewhere. Your practice is still on this device.",
  },
};

export function SignInScreen({ navigation, route }: ScreenProps<"SignIn">) {
  const reason = route.params?.reason;
  const { title, message } = INTRODUCTIONS[reason ?? "default"];
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const [text, setText] = useState(user?.email ?? "");
  const [inputError, setInputError] = useState<string>();

  const request = useAsyncAction(async (email: string) => {
    const { resendAfterSec } = await dispatch(requestSignInCode(email));
    if (navigation.isFocused())
      navigation.navigate("SignInCode", { email, reason, resendAfterSec });
  });
  const isAddressRefused = hasFailureKind(request.error, "refused");

  function changeText(value: string) {
    setText(value);
    setInputError(undefined);
    request.clearError();
  }

  function submitEmail() {
    const email = normalizeEmail(text);
    const error = getEmailError(email);
    setInputError(error);
    if (error === undefined) void request.run(email);
  }

  return (
    <SignInLayout stepNumber={1} title={title} message={message}>
      <TextField
        label="Email address"
        hint="No password: we’ll email you a code."
        error={isAddressRefused ? describeFailure(request.error) : inputError}
        placeholder="drummer@example.com"
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitEmail}
      />
      {request.hasFailed && !isAddressRefused && (
        <Notice tone="danger" message={describeFailure(request.error)} />
      )}
      <Button label="Send code" isLoading={request.isPending} onPress={submitEmail} />
      <Column>
        <Text variant="caption" color="muted" align="center">
          By continuing you agree to our
        </Text>
        <Row gap="sm" justify="center" isWrapping>
          <Button variant="text" label="Terms" onPress={() => navigation.navigate("Terms")} />
          <Text variant="caption" color="muted">
            and
          </Text>
          <Button
            variant="text"
            label="Privacy policy"
            onPress={() => navigation.navigate("Privacy")}
          />
        </Row>
      </Column>
    </SignInLayout>
  );
}
