import { useState } from "react";

import { hasFailureKind } from "@/api/apiError";
import {
  Button,
  Column,
  Header,
  type IconName,
  Notice,
  Row,
  Screen,
  Text,
  TextField,
  useAsyncAction,
} from "@/components/ui";
import { getEmailError, normalizeEmail } from "@/domain/account/signInInput";
import type { ScreenProps, SignInReason } from "@/routes";
import { selectUser } from "@/store/accountSlice";
import { requestSignInCode } from "@/store/authentication";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

import { SignInIntroduction } from "../components/SignInIntroduction";
import { describeFailure } from "../failureText";

type Introduction = { icon: IconName; title: string; message: string };

const INTRODUCTIONS: Record<SignInReason | "default", Introduction> = {
  default: {
    icon: "mail-outline",
    title: "Sign in",
    message:
      "Keep your progress, streak and grooves on every device. New here? This creates your account.",
  },
  compose: {
    icon: "grid-outline",
    title: "Sign in to compose",
    message:
      "Every groove you build is saved to your account. New here? This creates one, for free.",
  },
  grooves: {
    icon: "albums-outline",
    title: "Sign in for My Grooves",
    message: "Your grooves live in your account. New here? This creates one, for free.",
  },
  expired: {
    icon: "key-outline",
    title: "Sign in again",
    message:
      "Your sign-in expired, or the account was deleted elsewhere. Everything on this device is still here.",
  },
};

export function SignInScreen({ navigation, route }: ScreenProps<"SignIn">) {
  const reason = route.params?.reason;
  const { icon, title, message } = INTRODUCTIONS[reason ?? "default"];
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
    <Screen width="form" header={<Header onBack={navigation.goBack} />}>
      <Column gap="lg">
        <SignInIntroduction icon={icon} title={title}>
          {message}
        </SignInIntroduction>
        <TextField
          label="Email address"
          hint="We’ll email you a six-digit code. No password needed."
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
          <Row gap="xl" justify="center">
            <Button variant="text" label="Terms" onPress={() => navigation.navigate("Terms")} />
            <Button variant="text" label="Privacy" onPress={() => navigation.navigate("Privacy")} />
          </Row>
        </Column>
      </Column>
    </Screen>
  );
}
