import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import type { DatePickerProps } from "@/platform/platform-views";

/** A calendar in the page on iOS, and a dialog on Android. */
export function DatePicker({ label, value, languageTag, onChange, onClose }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      value={value}
      mode="date"
      display={Platform.OS === "ios" ? "inline" : "default"}
      locale={languageTag}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        onClose();
        onChange(date);
      }}
    />
  );
}
