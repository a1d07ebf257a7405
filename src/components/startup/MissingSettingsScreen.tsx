import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";

import { EmptyState } from "@/src/components/ui/EmptyState";
import { useTheme } from "@/src/theme/ThemeProvider";

/** Replaces the app in a build that was made without its backend settings. */
export function MissingSettingsScreen({ names }: { names: string[] }): ReactElement {
  const { colors } = useTheme();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <View style={{ flex: 1, backgroundColor: colors.canvas }}>
      <EmptyState
        icon="cog"
        title="Verbena isn't set up"
        message={`Set ${names.join(", ")} and build the app again.`}
      />
    </View>
  );
}
