import { createContext, use, type PropsWithChildren, type ReactElement } from "react";
import { useColorScheme } from "react-native";

import { createTheme, type Theme, type ThemeOptions } from "./theme";

const ThemeContext = createContext<Theme>(createTheme({ isSystemDark: false }));

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function SystemThemeProvider({ children }: PropsWithChildren): ReactElement {
  const isSystemDark = useColorScheme() === "dark";
  return <ThemeContext value={createTheme({ isSystemDark })}>{children}</ThemeContext>;
}

type ThemeProviderProps = PropsWithChildren<Pick<ThemeOptions, "lang" | "readerTheme">>;

/** Gives a screen or a row its language's colour, or a reader theme. Omitted props are inherited. */
export function ThemeProvider({ lang, readerTheme, children }: ThemeProviderProps): ReactElement {
  const parent = useTheme();
  const theme = createTheme({
    isSystemDark: parent.isSystemDark,
    lang: lang ?? parent.lang,
    readerTheme: readerTheme ?? parent.readerTheme,
  });
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
