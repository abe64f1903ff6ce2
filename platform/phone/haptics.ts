import { impactAsync, notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import type { Haptics } from "@/platform/haptics";
import { runInBackground } from "@/utils/run-in-background";

const FEEDBACK_METHODS = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  playFeedback: (kind) => runInBackground("playFeedback", FEEDBACK_METHODS[kind]()),
};
