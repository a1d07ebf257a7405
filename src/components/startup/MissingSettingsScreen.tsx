import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";

import { EmptyState } from "@/src/components/ui/EmptyState";

/** Replaces the app in a build that was made without its backend settings. */
export function MissingSettingsScreen({ names }: { names: string[] }): ReactElement {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <EmptyState
      icon="cog"
      title="Verbena isn't set up"
      message={`Set ${names.join(", ")} and build the app again.`}
    />
  );
}
