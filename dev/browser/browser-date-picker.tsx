import { format, parseISO } from "date-fns";
import type { ReactNode } from "react";
import type { DatePickerProps } from "@/platform/platform-views";

export function BrowserDatePicker({ label, value, onChange }: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      defaultValue={format(value, "yyyy-MM-dd")}
      style={{ margin: 16, padding: 10, font: "17px system-ui", color: "var(--color-foreground)" }}
      onChange={(event) => event.target.value && onChange(parseISO(event.target.value))}
    />
  );
}
