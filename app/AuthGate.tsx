import FontAwesome5 from "@expo/vector-icons/FontAwesome5";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { onAuthStateChanged, type User } from "firebase/auth";
import { useEffect, useState, type ReactElement } from "react";

import { useServices } from "@/src/hooks/useServices";
import { FONT_ASSETS } from "@/src/theme/typography";

import { QueryProvider } from "./QueryProvider";
import { SIGNED_OUT_ROUTES } from "./routes/accountRoutes";
import { SessionProvider } from "./SessionProvider";
import { SignedInApp } from "./SignedInApp";
import { StackNavigator } from "./StackNavigator";

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until fonts and the stored sign-in are loaded, then picks the flow. */
export function AuthGate(): ReactElement | null {
  const { auth } = useServices();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...FontAwesome5.font });
  const [user, setUser] = useState<User | null>();
  const isReady = (areFontsLoaded || fontError !== null) && user !== undefined;

  useEffect(() => onAuthStateChanged(auth, setUser), [auth]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <QueryProvider key={user?.uid}>
      {user ? (
        <SessionProvider user={user}>
          <SignedInApp />
        </SessionProvider>
      ) : (
        <StackNavigator routes={SIGNED_OUT_ROUTES} />
      )}
    </QueryProvider>
  );
}
