import { startTransition, useEffect, useEffectEvent, useOptimistic } from "react";

import { getReaderSettings, hasOwnSettings, type ReaderSettings } from "@/core/reader/settings";
import type { LibraryItem } from "@/core/records/types";
import { useRecords } from "@/src/hooks/useRecords";
import { useWrite } from "@/src/hooks/useWrite";
import { useTheme } from "@/src/theme/ThemeProvider";

export type ReaderSettingsControls = {
  settings: ReaderSettings;
  changeSettings: (changes: Partial<ReaderSettings>) => void;
};

export function useReaderSettings(item: LibraryItem): ReaderSettingsControls {
  const write = useWrite();
  const { isSystemDark } = useTheme();
  const libraryItems = useRecords("libraryItems");
  const storedSettings = getReaderSettings(item, libraryItems, isSystemDark ? "dark" : "light");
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
