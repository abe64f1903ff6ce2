import { AccessibilityInfo } from "react-native";
import { createStore } from "zustand/vanilla";

interface Toast {
  message: string;
  onUndo?: () => void;
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, onUndo?: () => void): void {
  toastStore.setState({ toast: { message, onUndo } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  toastStore.setState({ toast: null });
}
