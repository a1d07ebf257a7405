import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";

import { EmptyState } from "@/src/components/ui/EmptyState";
import { Text } from "@/src/components/ui/Text";
import { SystemThemeProvider, useTheme } from "@/src/theme/ThemeProvider";
import { FONT_ASSETS } from "@/src/theme/typography";

type MissingSettingsProps = { names: string[] };

/** Replaces `App` in a build without backend settings, so it provides its own theme and fonts. */
export function MissingSettingsScreen({ names }: MissingSettingsProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  useEffect(() => SplashScreen.hide(), []);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <SystemThemeProvider>
      <MissingSettingsNotice names={names} />
    </SystemThemeProvider>
  );
}

function MissingSettingsNotice({ names }: MissingSettingsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.canvas }}>
      <EmptyState
        icon="cog"
        title="Verbena isn't set up"
        message="Add these settings and build the app again."
      >
        {names.map((name) => (
          <Text key={name} variant="caption" isCentered selectable>
            {name}
          </Text>
        ))}
      </EmptyState>
    </View>
  );
}
