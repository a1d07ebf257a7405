import FontAwesome5 from "@expo/vector-icons/FontAwesome5";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";

import { DeviceCleanupTask } from "@/src/components/account/DeviceCleanupTask";
import { usePendingLink } from "@/src/hooks/usePendingLink";
import { useSignedInUserId } from "@/src/hooks/useSignedInUserId";
import { FONT_ASSETS } from "@/src/theme/typography";

import { QueryProvider } from "./QueryProvider";
import { SIGNED_OUT_ROUTES } from "./routes";
import { SessionProvider } from "./SessionProvider";
import { SignedInApp } from "./SignedInApp";
import { StackNavigator } from "./StackNavigator";

/** Hides the splash screen once fonts and the stored sign-in are loaded, and picks the flow. */
export function AuthGate(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...FontAwesome5.font });
  const userId = useSignedInUserId();
  const pendingLink = usePendingLink(Boolean(userId));
  const isReady = (areFontsLoaded || fontError !== null) && userId !== undefined;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <QueryProvider key={userId}>
      <DeviceCleanupTask userId={userId} />
      {userId ? (
        <SessionProvider userId={userId}>
          <SignedInApp initialUrl={pendingLink} />
        </SessionProvider>
      ) : (
        <StackNavigator routes={SIGNED_OUT_ROUTES} />
      )}
    </QueryProvider>
  );
}
