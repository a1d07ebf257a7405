import { InteractionManager, Platform } from "react-native";

const TASK_DEADLINE_MS = 8;

/**
 * By default react-native-web's `FlatList` adds rows in an idle callback, which Chromium withholds
 * for as long as scroll gestures continue. With a deadline it uses a timer instead.
 */
export function configureListScheduling(): void {
  if (Platform.OS === "web") InteractionManager.setDeadline(TASK_DEADLINE_MS);
}
