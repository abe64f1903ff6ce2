import type { ComponentType, Ref } from "react";
import type { FlashMode } from "@/models/settings";
import type { FileRef } from "./file-system";
import type { Position } from "./location-tracker";

export interface Camera {
  /** Writes a JPEG to the cache, with `position` in its EXIF. Rejects while another capture runs. */
  captureImage(position: Position | null): Promise<FileRef>;
}

export interface CameraPreviewProps {
  ref: Ref<Camera>;
  flashMode: FlashMode;
  onReady: () => void;
  onError: () => void;
}

/** Mounting the view requests one banner. */
export type AdSlot = ComponentType<{ onLoad: () => void; onError: () => void }>;

export interface DatePickerProps {
  label: string;
  value: Date;
  languageTag: string;
  onChange: (date: Date) => void;
  onClose: () => void;
}

/** The views that differ between the entries. */
export interface PlatformViews {
  CameraPreview: ComponentType<CameraPreviewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  AdSlot: AdSlot | null;
}
