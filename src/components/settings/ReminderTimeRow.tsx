import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { set } from "date-fns/set";
import { useCalendars } from "expo-localization";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { parseReminderTime } from "@/core/account/reminderTime";
import { ListRow } from "@/src/components/ui/ListRow";
import { NavigationRow } from "@/src/components/ui/NavigationRow";
import { useNow } from "@/src/hooks/useNow";
import { useTheme } from "@/src/theme/ThemeProvider";

export type ReminderTimeRowProps = {
  /** Local time as HH:mm. */
  time: string;
  onChange: (time: string) => void;
};

/** The system's time picker: a dialog on Android, and an inline control on iOS. */
export function ReminderTimeRow({ time, onChange }: ReminderTimeRowProps): ReactElement {
  const { colors } = useTheme();
  const is24Hour = useCalendars()[0].uses24hourClock ?? true;
  const value = set(useNow(), parseReminderTime(time));
  const onValueChange = (_event: unknown, date: Date): void => onChange(format(date, "HH:mm"));

  if (Platform.OS === "android") {
    return (
      <NavigationRow
        title="Time"
        value={format(value, is24Hour ? "H:mm" : "h:mm a")}
        onPress={() => DateTimePickerAndroid.open({ mode: "time", is24Hour, value, onValueChange })}
      />
    );
  }
  return (
    <ListRow
      title="Time"
      trailing={
        <DateTimePicker
          mode="time"
          display="compact"
          accessibilityLabel="Reminder time"
          accentColor={colors.ink}
          value={value}
          onValueChange={onValueChange}
        />
      }
    />
  );
}
