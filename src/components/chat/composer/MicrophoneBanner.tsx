import { useState, type ReactElement } from "react";
import { Linking, Platform } from "react-native";

import { Banner } from "@/src/components/ui/Banner";

export function MicrophoneBanner({ onRefresh }: { onRefresh: () => void }): ReactElement | null {
  const [isDismissed, setIsDismissed] = useState(false);
  // A web page cannot open the browser's settings.
  const { settingsName, action } = Platform.select({
    web: {
      settingsName: "your browser's site settings",
      action: { label: "Check again", onPress: onRefresh },
    },
    default: {
      settingsName: "Settings",
      action: { label: "Open Settings", onPress: () => void Linking.openSettings() },
    },
  });

  if (isDismissed) return null;
  return (
    <Banner
      tone="warning"
      icon="microphone-slash"
      title="Microphone access is off."
      message={`You can type, or allow it in ${settingsName}.`}
      action={action}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
