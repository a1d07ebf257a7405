import { useState, type ReactElement } from "react";

import { ListRow } from "@/src/components/ui/ListRow";
import { CARD_RADIUS, MIN_TOUCH_SIZE } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/ThemeProvider";
import { FONTS } from "@/src/theme/typography";

import type { ReminderTimeRowProps } from "./ReminderTimeRow";

export function ReminderTimeRow({ time, onChange }: ReminderTimeRowProps): ReactElement {
  const { colors, isDark } = useTheme();
  // The input is empty while it is half typed, and saving is asynchronous.
  const [draftTime, setDraftTime] = useState<string>();

  const input = (
    <input
      type="time"
      aria-label="Reminder time"
      value={draftTime ?? time}
      onChange={({ target }) => {
        setDraftTime(target.value);
        if (target.value) onChange(target.value);
      }}
      onBlur={() => setDraftTime(undefined)}
      style={{
        height: MIN_TOUCH_SIZE,
        padding: "0 12px",
        border: "none",
        borderRadius: CARD_RADIUS,
        backgroundColor: colors.tint,
        color: colors.ink,
        colorScheme: isDark ? "dark" : "light",
        fontFamily: FONTS.semibold.fontFamily,
        fontSize: 16,
      }}
    />
  );
  return <ListRow title="Time" trailing={input} />;
}
