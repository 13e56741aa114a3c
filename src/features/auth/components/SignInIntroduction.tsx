import type { ReactNode } from "react";

import { Column, IconBadge, type IconName, Notice, Text } from "@/components/ui";
import { useAppSelector } from "@/store/hooks";
import { selectIsOnline } from "@/store/syncSlice";
import { useWindowLayout } from "@/theme";

/** In a shorter window the icon would push the field behind the keyboard. */
const MIN_HEIGHT_FOR_ICON = 700;

type SignInIntroductionProps = { icon: IconName; title: string; children: ReactNode };

export function SignInIntroduction({ icon, title, children }: SignInIntroductionProps) {
  const isOnline = useAppSelector(selectIsOnline);
  const isTall = useWindowLayout().height >= MIN_HEIGHT_FOR_ICON;
  return (
    <Column gap="lg">
      {isTall && <IconBadge icon={icon} size={56} />}
      <Column gap="xs">
        <Text variant={isTall ? "display" : "titleLarge"} role="heading">
          {title}
        </Text>
        <Text variant={isTall ? "bodyLarge" : "body"} color="muted">
          {children}
        </Text>
      </Column>
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          message="You’re offline. Connect to the internet to sign in."
        />
      )}
    </Column>
  );
}
