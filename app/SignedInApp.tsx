import type { ReactElement } from "react";

import { AccountGuard } from "@/src/components/account/AccountGuard";
import { ChatQueueProvider } from "@/src/components/chat/ChatQueueProvider";
import { OrphanedFileCleanupTask } from "@/src/components/import/pdf/OrphanedFileCleanupTask";
import { StalledImportExpiryTask } from "@/src/components/import/pdf/StalledImportExpiryTask";
import { TokenizationTask } from "@/src/components/import/text/TokenizationTask";
import { OnboardingScreen } from "@/src/components/onboarding/OnboardingScreen";
import { ReminderTask } from "@/src/components/settings/ReminderTask";
import { FirstSyncScreen } from "@/src/components/startup/FirstSyncScreen";
import { MeaningBackfillTask } from "@/src/components/words/MeaningBackfillTask";
import { useStoreSelector } from "@/src/hooks/useRecords";
import { useSyncStatus } from "@/src/hooks/useSession";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

import { SIGNED_IN_ROUTES } from "./routes";
import { StackNavigator } from "./StackNavigator";

export function SignedInApp({ initialUrl }: { initialUrl: string | null }): ReactElement {
  const targetLang = useStoreSelector((store) => store.getRecords("profiles").at(0)?.target_lang);

  return (
    <ThemeProvider lang={targetLang}>
      <AccountGuard>
        {targetLang ? (
          <ChatQueueProvider>
            <StackNavigator routes={SIGNED_IN_ROUTES} initialUrl={initialUrl}>
              <ReminderTask />
              <MeaningBackfillTask />
              <OrphanedFileCleanupTask />
              <StalledImportExpiryTask />
              <TokenizationTask />
            </StackNavigator>
          </ChatQueueProvider>
        ) : (
          <ProfileSetup />
        )}
      </AccountGuard>
    </ThemeProvider>
  );
}

/** Only the server knows whether another device has already created the profile. */
function ProfileSetup(): ReactElement {
  const { hasReachedServer } = useSyncStatus();
  return hasReachedServer ? <OnboardingScreen /> : <FirstSyncScreen />;
}
