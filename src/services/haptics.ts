import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

export function playAnswerHaptic(isCorrect: boolean): void {
  const { Success, Warning } = NotificationFeedbackType;
  void notificationAsync(isCorrect ? Success : Warning);
}
