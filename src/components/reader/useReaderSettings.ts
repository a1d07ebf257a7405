import { startTransition, useEffect, useEffectEvent, useMemo, useOptimistic } from "react";

import { getReaderSettings, hasOwnSettings, type ReaderSettings } from "@/core/reader/settings";
import type { LibraryItem } from "@/core/records/types";
import { useRecords } from "@/src/hooks/useRecords";
import { useWrite } from "@/src/hooks/useWrite";
import { useTheme } from "@/src/theme/ThemeProvider";

export type ReaderSettingsControls = {
  settings: ReaderSettings;
  changeSettings: (changes: Partial<ReaderSettings>) => void;
};

/** Keeps its identity while the values are equal, so saving a position does not redraw the page. */
function useStoredSettings(item: LibraryItem): ReaderSettings {
  const defaultTheme = useTheme().isSystemDark ? "dark" : "light";
  const settings = getReaderSettings(item, useRecords("libraryItems"), defaultTheme);
  const { theme, font_size, vertical, show_readings, mark_saved_words } = settings;
  return useMemo(
    () => ({ theme, font_size, vertical, show_readings, mark_saved_words }),
    [theme, font_size, vertical, show_readings, mark_saved_words],
  );
}

export function useReaderSettings(item: LibraryItem): ReaderSettingsControls {
  const write = useWrite();
  const storedSettings = useStoredSettings(item);
  const [settings, setOptimisticSettings] = useOptimistic(storedSettings);

  const saveSettings = (changes: Partial<ReaderSettings>): Promise<boolean> =>
    write((transaction) => transaction.update("libraryItems", item.id, changes));

  // Inherited settings become the item's own, so later changes to other items do not affect it.
  const adoptInheritedSettings = useEffectEvent(() => {
    if (!hasOwnSettings(item)) void saveSettings(storedSettings);
  });
  useEffect(() => adoptInheritedSettings(), []);

  const changeSettings = (changes: Partial<ReaderSettings>): void =>
    startTransition(async () => {
      setOptimisticSettings({ ...settings, ...changes });
      await saveSettings(changes);
    });

  return { settings, changeSettings };
}
