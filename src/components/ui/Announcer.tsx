import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

/** Tells screen readers each new `message`, without showing it. */
export function Announcer({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text aria-live="polite" style={styles.invisible}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  invisible: { position: "absolute", width: 1, height: 1, overflow: "hidden" },
});
