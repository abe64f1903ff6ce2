export interface Haptics {
  playFeedback(kind: "selection" | "impact" | "success" | "error"): void;
}
