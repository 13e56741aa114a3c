import { Card, Column, Header, Screen, Text } from "@/components/ui";
import { useStackNavigation } from "@/routes";

import { type LegalSection, PRIVACY_SECTIONS, TERMS_SECTIONS } from "../legalText";

export function TermsScreen() {
  return <LegalDocument title="Terms of use" sections={TERMS_SECTIONS} />;
}

export function PrivacyScreen() {
  return <LegalDocument title="Privacy policy" sections={PRIVACY_SECTIONS} />;
}

function LegalDocument({ title, sections }: { title: string; sections: LegalSection[] }) {
  const navigation = useStackNavigation();
  return (
    <Screen width="reading" header={<Header title={title} onBack={navigation.goBack} />}>
      <Card>
        <Column gap="xl">
          {sections.map(({ heading, body }) => (
            <Column key={heading} gap="xs">
              <Text variant="titleSmall" role="heading">
                {heading}
              </Text>
              <Text>{body}</Text>
            </Column>
          ))}
        </Column>
      </Card>
    </Screen>
  );
}
