import Constants from "expo-constants";
import type { ReactElement } from "react";

import { CONTEXT_MESSAGE_COUNT } from "@/core/contracts/tutor";
import { Wordmark } from "@/src/components/account/Wordmark";
import { Header } from "@/src/components/ui/Header";
import { IconBadge } from "@/src/components/ui/IconBadge";
import { ListRow } from "@/src/components/ui/ListRow";
import { NavigationRow } from "@/src/components/ui/NavigationRow";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { SectionTitle } from "@/src/components/ui/SectionTitle";
import { Text } from "@/src/components/ui/Text";
import type { ScreenProps } from "@/src/navigation/routes";

const AI_DISCLOSURES = [
  {
    icon: "comments",
    title: "Conversations",
    subtitle: `The last ${CONTEXT_MESSAGE_COUNT} messages, the topic or passage you're discussing, and a few words and grammar points you're practising.`,
  },
  {
    icon: "microphone",
    title: "Your voice",
    subtitle: "Each recording you send, to be turned into text.",
  },
  {
    icon: "book-open",
    title: "Look-ups",
    subtitle: "The word you tap or save with its sentence, and each sentence you translate.",
  },
  {
    icon: "dumbbell",
    title: "Exercises",
    subtitle: "The words, passage or grammar point they're made from.",
  },
];

export function AboutScreen({ navigation }: ScreenProps<"About">): ReactElement {
  return (
    <Screen>
      <Header title="About" />
      <ScrollContent>
        <Wordmark caption={`Version ${Constants.expoConfig?.version}`} />
        <SectionTitle>What is sent to the AI server</SectionTitle>
        <Text color="muted">
          Your languages and level, and what's listed here. Never your email address or password.
        </Text>
        <RowGroup>
          {AI_DISCLOSURES.map(({ icon, ...texts }) => (
            <ListRow key={icon} {...texts} leading={<IconBadge icon={icon} />} />
          ))}
        </RowGroup>
        <RowGroup>
          <NavigationRow
            title="Licences"
            subtitle="The open-source work in Verbena"
            onPress={() => navigation.navigate("Licences")}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
