import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactElement } from "react";

import type { LanguageCode } from "@/core/languages";
import type { ReaderTheme } from "@/core/records/library";
import { Screen } from "@/src/components/ui/Screen";
import { ToastOutlet } from "@/src/components/ui/Toast";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

type ReaderThemeScreenProps = PropsWithChildren<{ lang: LanguageCode; theme: ReaderTheme }>;

/** A screen whose content, sheets, toasts and status bar use a reader theme. */
export function ReaderThemeScreen({ lang, theme, children }: ReaderThemeScreenProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider lang={lang} readerTheme={theme}>
      <Screen>{children}</Screen>
      {/* It stays mounted under the screens that it opens, which follow the system theme. */}
      {isFocused && (
        <>
          <StatusBar style={theme === "dark" ? "light" : "dark"} />
          <ToastOutlet />
        </>
      )}
    </ThemeProvider>
  );
}
