import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorBoundary } from "@/src/components/startup/ErrorBoundary";
import { ToastProvider } from "@/src/components/ui/Toast";
import { ServicesContext } from "@/src/hooks/useServices";
import type { AppServices } from "@/src/services/AppServices";
import { SystemThemeProvider } from "@/src/theme/ThemeProvider";

import { AuthGate } from "./AuthGate";
import { configureListScheduling } from "./listScheduling";
import { NetworkProvider } from "./NetworkProvider";

// This must precede the first render, and `AuthGate`'s module is evaluated only during it.
void SplashScreen.preventAutoHideAsync();

configureListScheduling();

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <SystemThemeProvider>
            <ServicesContext value={services}>
              <NetworkProvider>
                <StatusBar style="auto" />
                <ToastProvider>
                  <ErrorBoundary>
                    <AuthGate />
                  </ErrorBoundary>
                </ToastProvider>
              </NetworkProvider>
            </ServicesContext>
          </SystemThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
