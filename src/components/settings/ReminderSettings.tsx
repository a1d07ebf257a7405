import type { ReactElement } from "react";
import { Linking } from "react-native";

import { DEFAULT_REMINDER_TIME } from "@/core/account/reminderTime";
import { Banner } from "@/src/components/ui/Banner";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { SwitchRow } from "@/src/components/ui/SwitchRow";
import { useProfile } from "@/src/hooks/useRecords";

import { ReminderTimeRow } from "./ReminderTimeRow";
import { useProfileUpdate } from "./useProfileUpdate";
import { useReminderPermission } from "./useReminderPermission";

export function ReminderSettings(): ReactElement {
  const { reminder_time } = useProfile();
  const updateProfile = useProfileUpdate();
  const { permission, requestPermission } = useReminderPermission();
  const isEnabled = reminder_time !== null;
  const lacksPermission = permission === "requestable" || permission === "denied";

  const setEnabled = async (shouldEnable: boolean): Promise<void> => {
    if (shouldEnable) await requestPermission();
    await updateProfile({ reminder_time: shouldEnable ? DEFAULT_REMINDER_TIME : null });
  };

  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Daily reminder"
          subtitle={
            permission === "unsupported"
              ? "It rings on your phone, not in the browser"
              : "One notification a day to review your words"
          }
          value={isEnabled}
          onValueChange={setEnabled}
        />
        {isEnabled && (
          <ReminderTimeRow
            time={reminder_time}
            onChange={(time) => updateProfile({ reminder_time: time })}
          />
        )}
      </RowGroup>
      {isEnabled && lacksPermission && (
        <Banner
          tone="warning"
          icon="bell-slash"
          message="Notifications are off for Verbena, so the reminder can't ring on this phone."
          action={
            permission === "requestable"
              ? { label: "Allow notifications", onPress: requestPermission }
              : { label: "Open phone settings", onPress: () => Linking.openSettings() }
          }
        />
      )}
    </>
  );
}
