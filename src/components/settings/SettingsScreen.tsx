import type { ReactElement } from "react";

import { Header } from "@/src/components/ui/Header";
import { NavigationRow } from "@/src/components/ui/NavigationRow";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { SectionTitle } from "@/src/components/ui/SectionTitle";
import { useProfile } from "@/src/hooks/useRecords";
import { useServices } from "@/src/hooks/useServices";
import type { ScreenProps } from "@/src/navigation/routes";

import { DeleteAccountRow } from "./DeleteAccountRow";
import { EmailRow } from "./EmailRow";
import { LearningSettings } from "./LearningSettings";
import { PlanRow } from "./PlanRow";
import { ReminderSettings } from "./ReminderSettings";
import { SignOutRow } from "./SignOutRow";
import { SpeechRateRow } from "./SpeechRateRow";
import { SyncRow } from "./SyncRow";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
  const { subscriptions } = useServices();
  const { target_lang } = useProfile();

  return (
    <Screen>
      <Header title="Settings" />
      <ScrollContent>
        <SectionTitle>Learning</SectionTitle>
        <LearningSettings />
        <ReminderSettings />

        <SectionTitle>Speech</SectionTitle>
        <RowGroup>
          <NavigationRow
            title="Voices"
            subtitle="Who reads each language aloud"
            onPress={() => navigation.navigate("Voices")}
          />
          <SpeechRateRow previewLang={target_lang} />
        </RowGroup>

        <SectionTitle>Account</SectionTitle>
        <RowGroup>
          <EmailRow />
          <SyncRow />
          {subscriptions && <PlanRow subscriptions={subscriptions} />}
          <NavigationRow
            title="About"
            subtitle="Version, privacy and licences"
            onPress={() => navigation.navigate("About")}
          />
        </RowGroup>
        <RowGroup>
          <SignOutRow />
          <DeleteAccountRow />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
